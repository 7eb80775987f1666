import type { RecordWriter } from '../../sync/recordWriter';
import { cancelUpload } from '../uploads/uploadStore';

/** Deletes a material whether it is still an upload, already a synced record, or both. */
export async function deleteMaterial(writer: RecordWriter, materialId: string): Promise<void> {
  await cancelUpload(writer.executor, materialId);
  await writer.deleteRecords('materials', [materialId]);
}

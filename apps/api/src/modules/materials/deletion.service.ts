import { inArray } from 'drizzle-orm';
import { materialParts, materialSegments } from '../../db/schema/materials';
import type { AccountWriter } from '../sync/accountWriter';
import { deletePassages } from './passages.service';

export async function deleteMaterialContent(
  writer: AccountWriter,
  materialIds: string[],
): Promise<void> {
  await deletePassages(writer.transaction, materialIds);
  for (const table of [materialSegments, materialParts]) {
    await writer.transaction.delete(table).where(inArray(table.materialId, materialIds));
  }
  for (const materialId of materialIds) {
    await writer.enqueueJob('delete_files', { keyPrefix: `${writer.user.id}/${materialId}` });
  }
}

import { inArray } from 'drizzle-orm';
import { passages } from '../../db/schema/passages';
import type { AccountWriter } from '../sync/accountWriter';

export async function deleteMaterialContent(
  writer: AccountWriter,
  materialIds: string[],
): Promise<void> {
  await writer.transaction.delete(passages).where(inArray(passages.materialId, materialIds));
  for (const materialId of materialIds) {
    await writer.enqueueJob('delete_files', { keyPrefix: `${writer.user.id}/${materialId}` });
  }
}

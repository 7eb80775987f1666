import { eq } from 'drizzle-orm';
import { studyBlocks } from '../../../db/schema/planner';
import type { RecordWriter } from '../../../sync/recordWriter';
import type { ItemFields } from './itemForm.rules';

/** An item that moves to another class takes its study blocks along, and loses the old class's materials. */
export async function updateItem(
  writer: RecordWriter,
  itemId: string,
  changes: Partial<ItemFields>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const { classId } = changes;
  if (classId === undefined) return writer.updateRecord('items', itemId, changes);

  await writer.updateRecord('items', itemId, { ...changes, materialIds: null });
  const blocks = await writer.executor
    .select()
    .from(studyBlocks)
    .where(eq(studyBlocks.itemId, itemId));
  await writer.saveRecords(
    'studyBlocks',
    blocks.map((block) => ({ ...block, classId, topicIds: [] })),
  );
}

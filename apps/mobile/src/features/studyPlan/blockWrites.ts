import type { StudyBlock } from '../../db/records';
import { addMinutes } from '../../lib/time';
import type { RecordWriter } from '../../sync/recordWriter';
import { vacatedDaysValue } from './studyPlan.endpoints';
import { getBlockMinutes, type PlanBlock } from './studyPlan.rules';

/** A block that the planner placed gets its record id when it is first stored. */
export function assignRecordId(block: PlanBlock, createId: () => string): PlanBlock {
  return block.isStored ? block : { ...block, id: createId() };
}

/** `block` must have a record id. */
export function storeBlock(
  writer: RecordWriter,
  { id, classId, itemId, start, end, topicIds, status }: PlanBlock,
  changes: Partial<Pick<StudyBlock, 'start' | 'end' | 'status'>> = {},
): Promise<void> {
  return writer.saveRecords('studyBlocks', [
    { id, classId, itemId, start, end, topicIds, status, ...changes },
  ]);
}

export async function storeMovedBlock(
  writer: RecordWriter,
  block: PlanBlock,
  start: string,
): Promise<void> {
  await storeBlock(writer, block, { start, end: addMinutes(start, getBlockMinutes(block)) });
  await vacatedDaysValue.write(writer.executor, [
    ...(await vacatedDaysValue.read(writer.executor)),
    { itemId: block.itemId, date: block.date },
  ]);
}

/** Deletes a stored block, so that the planner places its minutes again. */
export async function releaseBlock(writer: RecordWriter, block: PlanBlock): Promise<void> {
  await writer.deleteRecords('studyBlocks', [block.id]);
  if (block.status !== 'planned') return;
  const vacatedDays = await vacatedDaysValue.read(writer.executor);
  await vacatedDaysValue.write(
    writer.executor,
    vacatedDays.filter(({ itemId }) => itemId !== block.itemId),
  );
}

import type { StudyBlock } from '../../db/records';
import { addMinutes, getLocalDate } from '../../lib/time';
import type { Clock } from '../../store/ClockContext';
import type { RecordWriter } from '../../sync/recordWriter';
import type { VacatedDay } from './planner/plannerTypes';
import { vacatedDaysValue } from './studyPlan.endpoints';
import { getBlockMinutes, type PlanBlock } from './studyPlan.rules';

async function updateVacatedDays(
  { executor }: RecordWriter,
  change: (days: VacatedDay[]) => VacatedDay[],
): Promise<void> {
  await vacatedDaysValue.write(executor, change(await vacatedDaysValue.read(executor)));
}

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
  { today, timeZone }: Pick<Clock, 'today' | 'timeZone'>,
): Promise<void> {
  await storeBlock(writer, block, { start, end: addMinutes(start, getBlockMinutes(block)) });
  if (getLocalDate(start, timeZone) === block.date) return;
  await updateVacatedDays(writer, (days) => [
    ...days.filter(({ date }) => date >= today),
    { itemId: block.itemId, date: block.date },
  ]);
}

/** Undoes a change to `block`, which is the block as it was before, with its record id. */
export async function restoreBlock(writer: RecordWriter, block: PlanBlock): Promise<void> {
  if (block.isStored) await storeBlock(writer, block);
  else await writer.deleteRecords('studyBlocks', [block.id]);
  await updateVacatedDays(writer, (days) =>
    days.filter(({ itemId, date }) => itemId !== block.itemId || date !== block.date),
  );
}

/** Deletes a stored block, so that the planner places its minutes again. */
export async function releaseBlock(writer: RecordWriter, block: PlanBlock): Promise<void> {
  await writer.deleteRecords('studyBlocks', [block.id]);
  if (block.status === 'planned')
    await updateVacatedDays(writer, (days) => days.filter(({ itemId }) => itemId !== block.itemId));
}

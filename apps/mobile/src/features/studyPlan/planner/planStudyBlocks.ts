import { groupBy } from '../../../lib/collections';
import { addDays, countDaysBetween, countMinutesBetween, getLocalDate } from '../../../lib/time';
import { allocateItem } from './allocateItem';
import { DaySchedule } from './DaySchedule';
import { formatEpochMinute } from './intervals';
import type { PlannerInput, PlannerItem, PlannerOutput, QueuedItem } from './plannerTypes';

/** Bounds the work for an item with a mistyped year. */
export const MAX_DAY_COUNT = 366;

function comparePriority(left: QueuedItem, right: QueuedItem): number {
  return (
    left.daysUntilDue - right.daysUntilDue ||
    Number(right.item.type === 'exam') - Number(left.item.type === 'exam') ||
    (right.item.weightPct ?? 0) - (left.item.weightPct ?? 0) ||
    // The id makes the order the same on every device.
    (left.item.dueAt + left.item.id < right.item.dueAt + right.item.id ? -1 : 1)
  );
}

/** Plans each item's remaining minutes around the stored blocks and the class meetings. */
export function planStudyBlocks<ItemInput extends PlannerItem>(
  input: PlannerInput<ItemInput>,
): PlannerOutput<ItemInput> {
  const { now, timeZone } = input;
  const today = getLocalDate(now, timeZone);
  const queue = input.items
    .filter(({ dueAt }) => dueAt > now)
    .map((item) => ({
      item,
      daysUntilDue: countDaysBetween(today, getLocalDate(item.dueAt, timeZone)),
    }))
    .sort(comparePriority);
  const storedBlocks = input.storedBlocks.map((block) => ({
    ...block,
    date: getLocalDate(block.start, timeZone),
    minutes: countMinutesBetween(block.start, block.end),
  }));
  const blocksByDate = groupBy(storedBlocks, ({ date }) => date);
  const blocksByItemId = groupBy(storedBlocks, ({ itemId }) => itemId);
  const dayCount = Math.min(MAX_DAY_COUNT, Math.max(1, queue.at(-1)?.daysUntilDue ?? 0));
  const days = Array.from(
    { length: dayCount },
    (_, index) => new DaySchedule(addDays(today, index), blocksByDate, input),
  );

  const output: PlannerOutput<ItemInput> = { blocks: [], overloads: [] };
  for (const queuedItem of queue) {
    const { item } = queuedItem;
    const allocation = allocateItem(
      queuedItem,
      days,
      blocksByItemId.get(item.id) ?? [],
      input.vacatedDays.filter(({ itemId }) => itemId === item.id),
    );
    for (const { date, start, end } of allocation.blocks)
      output.blocks.push({
        item,
        date,
        start: formatEpochMinute(start),
        end: formatEpochMinute(end),
      });
    if (allocation.remainingMinutes > 0)
      output.overloads.push({ item, minutes: allocation.remainingMinutes });
  }
  return output;
}

import { groupBy, sumBy } from '../../../lib/collections';
import {
  addDays,
  countDaysBetween,
  countMinutesBetween,
  getLocalDate,
  HOUR_MINUTES,
} from '../../../lib/time';
import { DaySchedule } from './DaySchedule';
import { formatEpochMinute, parseEpochMinute } from './intervals';
import { canFitBlock, ItemAllocation, MIN_BLOCK_MINUTES } from './ItemAllocation';
import type {
  PlannerInput,
  PlannerItem,
  PlannerOutput,
  StoredBlock,
  VacatedDay,
} from './plannerTypes';

/** An item gets one study day for each of these, as far as its window allows. */
const TARGET_DAILY_MINUTES = 60;
/** Bounds the work for an item with a mistyped year. */
const MAX_DAY_COUNT = 366;

interface DatedBlock extends StoredBlock {
  date: string;
  minutes: number;
}

interface QueuedItem<ItemInput extends PlannerItem = PlannerItem> {
  item: ItemInput;
  daysUntilDue: number;
}

function comparePriority(left: QueuedItem, right: QueuedItem): number {
  return (
    left.daysUntilDue - right.daysUntilDue ||
    Number(right.item.type === 'exam') - Number(left.item.type === 'exam') ||
    (right.item.weightPct ?? 0) - (left.item.weightPct ?? 0) ||
    // The id makes the order the same on every device.
    (left.item.dueAt + left.item.id < right.item.dueAt + right.item.id ? -1 : 1)
  );
}

function calculateNeed(item: PlannerItem, countedBlocks: DatedBlock[]): number {
  const minutes = Math.round(
    item.estHours * HOUR_MINUTES - sumBy(countedBlocks, (block) => block.minutes),
  );
  return minutes > 0 ? Math.max(MIN_BLOCK_MINUTES, minutes) : 0;
}

/**
 * Cuts `windowDays` into equal periods, and picks the least loaded day of each. A period in which
 * the item has a done or moved block is complete, so storing a block leaves the others in place.
 */
function selectStudyDays(
  windowDays: DaySchedule[],
  needMinutes: number,
  currentBlocks: DatedBlock[],
  isCandidate: (day: DaySchedule) => boolean,
): DaySchedule[] {
  const totalMinutes = needMinutes + sumBy(currentBlocks, (block) => block.minutes);
  const periodCount = Math.min(windowDays.length, Math.ceil(totalMinutes / TARGET_DAILY_MINUTES));
  const getBoundary = (index: number): number =>
    Math.floor((index * windowDays.length) / periodCount);
  return Array.from({ length: periodCount }, (_, index) =>
    windowDays.slice(getBoundary(index), getBoundary(index + 1)),
  )
    .filter((period) => !currentBlocks.some(({ date }) => period.some((day) => day.date === date)))
    .map((period) => period.filter(isCandidate))
    .filter((period) => period.length > 0)
    .map((period) =>
      period.reduce((best, day) => (day.loadMinutes < best.loadMinutes ? day : best)),
    );
}

function allocateItem(
  { item, daysUntilDue }: QueuedItem,
  days: DaySchedule[],
  itemBlocks: DatedBlock[],
  vacatedDays: VacatedDay[],
): ItemAllocation {
  const countedBlocks = itemBlocks.filter(({ status }) => status !== 'skipped');
  const needMinutes = calculateNeed(item, countedBlocks);
  const windowDays = days.slice(0, daysUntilDue);
  const allocation = new ItemAllocation(needMinutes, windowDays);

  // A stored block adds to the load only in its item's turn, as it did before it was stored.
  const currentBlocks: DatedBlock[] = [];
  for (const block of countedBlocks) {
    const day = days.find(({ date }) => date === block.date);
    if (!day) continue;
    day.loadMinutes += block.minutes;
    currentBlocks.push(block);
  }

  const [today] = days;
  if (today && daysUntilDue === 0) {
    today.planBeforeDeadline(parseEpochMinute(item.dueAt), () => allocation.fillDay(today));
    return allocation;
  }
  // The item returns to a day that the student has already decided on only if nothing else fits.
  const usedDates = new Set([...itemBlocks, ...vacatedDays].map(({ date }) => date));
  const isCandidate = (day: DaySchedule): boolean => !usedDates.has(day.date) && canFitBlock(day);
  allocation.spreadOverDays(selectStudyDays(windowDays, needMinutes, currentBlocks, isCandidate));
  if (allocation.remainingMinutes > 0)
    for (const day of [...windowDays.filter(isCandidate), ...windowDays]) allocation.fillDay(day);
  return allocation;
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

import { sumBy } from '../../../lib/collections';
import { HOUR_MINUTES } from '../../../lib/time';
import type { DaySchedule } from './DaySchedule';
import { parseEpochMinute } from './intervals';
import { ItemAllocation, MIN_BLOCK_MINUTES, type StudyDay } from './ItemAllocation';
import type { PlannerItem, QueuedItem, StoredBlock, VacatedDay } from './plannerTypes';

/** An item gets one study day for each of these, as far as its window allows. */
const TARGET_DAILY_MINUTES = 60;

interface DatedBlock extends StoredBlock {
  date: string;
  minutes: number;
}

function sumMinutes(blocks: DatedBlock[]): number {
  return sumBy(blocks, ({ minutes }) => minutes);
}

function canFitBlock(day: DaySchedule): boolean {
  return day.maxBlockMinutes >= MIN_BLOCK_MINUTES;
}

function calculateNeed(item: PlannerItem, countedBlocks: DatedBlock[]): number {
  const minutes = Math.round(item.estHours * HOUR_MINUTES - sumMinutes(countedBlocks));
  return minutes > 0 ? Math.max(MIN_BLOCK_MINUTES, minutes) : 0;
}

function listStoredDays(days: DaySchedule[], countedBlocks: DatedBlock[]): StudyDay[] {
  if (countedBlocks.length === 0) return [];
  return days
    .map((day) => ({
      day,
      storedMinutes: sumMinutes(countedBlocks.filter(({ date }) => date === day.date)),
    }))
    .filter(({ storedMinutes }) => storedMinutes > 0);
}

/**
 * Cuts `windowDays` into equal periods, and picks the least loaded day of each. A period in which
 * the item has a done or moved block keeps that day, so storing a block leaves the others in place.
 */
function selectStudyDays(
  windowDays: DaySchedule[],
  needMinutes: number,
  storedDays: StudyDay[],
  isCandidate: (day: DaySchedule) => boolean,
): StudyDay[] {
  const totalMinutes = needMinutes + sumBy(storedDays, ({ storedMinutes }) => storedMinutes);
  const periodCount = Math.min(windowDays.length, Math.ceil(totalMinutes / TARGET_DAILY_MINUTES));
  const getBoundary = (index: number): number =>
    Math.floor((index * windowDays.length) / periodCount);
  const periods = Array.from({ length: periodCount }, (_, index) =>
    windowDays.slice(getBoundary(index), getBoundary(index + 1)),
  );
  return periods.flatMap((period) => {
    const storedDay = storedDays.find(({ day }) => period.includes(day));
    if (storedDay) return isCandidate(storedDay.day) ? [storedDay] : [];
    const candidates = period.filter(isCandidate);
    if (candidates.length === 0) return [];
    const day = candidates.reduce((best, other) =>
      other.loadMinutes < best.loadMinutes ? other : best,
    );
    return [{ day, storedMinutes: 0 }];
  });
}

/** Reserves the item's blocks in `days`, which start today. */
export function allocateItem(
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
  const storedDays = listStoredDays(days, countedBlocks);
  for (const { day, storedMinutes } of storedDays) day.loadMinutes += storedMinutes;

  const [today] = days;
  if (today && daysUntilDue === 0) {
    today.planBeforeDeadline(parseEpochMinute(item.dueAt), () => allocation.fillDay(today));
    return allocation;
  }

  // The item returns to a day that the student skipped or vacated only if nothing else fits.
  const skippedBlocks = itemBlocks.filter(({ status }) => status === 'skipped');
  const avoidedDates = [...skippedBlocks, ...vacatedDays].map(({ date }) => date);
  const isCandidate = (day: DaySchedule): boolean =>
    canFitBlock(day) && !avoidedDates.includes(day.date);
  allocation.spreadOverDays(selectStudyDays(windowDays, needMinutes, storedDays, isCandidate));
  if (allocation.remainingMinutes <= 0) return allocation;

  const freeDays = windowDays.filter(canFitBlock);
  for (const day of [...freeDays.filter(isCandidate), ...freeDays]) allocation.fillDay(day);
  return allocation;
}

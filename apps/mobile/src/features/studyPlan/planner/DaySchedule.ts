import { addDays, getWeekday } from '../../../lib/time';
import {
  getEpochMinute,
  getLength,
  intersectIntervals,
  parseEpochMinute,
  subtractInterval,
  type Interval,
} from './intervals';
import { listMeetingTimes } from './meetings';
import type { PlannerInput, StoredBlock } from './plannerTypes';

/** Start times and lengths are multiples of this wherever the need and the capacity allow. */
export const STEP_MINUTES = 15;
const BREAK_MINUTES = 15;

export function roundUpToStep(minutes: number): number {
  return Math.ceil(minutes / STEP_MINUTES) * STEP_MINUTES;
}

function parseInterval({ start, end }: { start: string; end: string }): Interval {
  return { start: parseEpochMinute(start), end: parseEpochMinute(end) };
}

/** Tracks one local day's free time and remaining capacity while the planner fills it. */
export class DaySchedule {
  /** The part of the weekday's available minutes that no block uses. */
  capacityMinutes: number;
  /** The minutes of the items that have been planned so far. */
  loadMinutes = 0;
  /** The length of the longest block that still fits. */
  maxBlockMinutes = 0;
  private freeIntervals: Interval[];
  private usableRange: Interval;

  constructor(
    readonly date: string,
    blocksByDate: Map<string, StoredBlock[]>,
    { now, timeZone, preferences, classes }: PlannerInput,
  ) {
    const start = getEpochMinute(date, '00:00', timeZone);
    const end = getEpochMinute(addDays(date, 1), '00:00', timeZone);
    this.capacityMinutes = preferences.availableMinutes[getWeekday(date)] ?? 0;
    this.usableRange = {
      start: getEpochMinute(date, preferences.preferredStartTime, timeZone),
      end,
    };
    const meetings = listMeetingTimes(classes, date).map((meeting) => ({
      start: getEpochMinute(date, meeting.start, timeZone),
      end: getEpochMinute(date, meeting.end, timeZone),
    }));
    // A block of the previous day can run past midnight.
    const previousBlocks = blocksByDate.get(addDays(date, -1)) ?? [];
    this.freeIntervals = [...meetings, ...previousBlocks.map(parseInterval)].reduce(
      subtractInterval,
      [{ start: Math.max(start, roundUpToStep(parseEpochMinute(now) + 1)), end }],
    );
    for (const block of blocksByDate.get(date) ?? []) this.reserveInterval(parseInterval(block));
    this.updateMaxBlockMinutes();
  }

  /** Reserves the earliest free interval of `minutes`, which must not exceed `maxBlockMinutes`. */
  reserveBlock(minutes: number): Interval {
    const gap = this.listUsableGaps().find((interval) => getLength(interval) >= minutes);
    if (!gap) throw new RangeError(`minutes ${minutes} exceeds every gap on ${this.date}`);
    const interval = { start: gap.start, end: gap.start + minutes };
    this.reserveInterval(interval);
    this.loadMinutes += minutes;
    return interval;
  }

  /**
   * Calls `planBlocks` with the usable time ending at `deadline`: first from the preferred start
   * time, and then from now, for what did not fit.
   */
  planBeforeDeadline(deadline: number, planBlocks: () => void): void {
    const defaultRange = this.usableRange;
    for (const start of [defaultRange.start, -Infinity]) {
      this.usableRange = { start, end: deadline };
      this.updateMaxBlockMinutes();
      planBlocks();
    }
    this.usableRange = defaultRange;
    this.updateMaxBlockMinutes();
  }

  private reserveInterval(interval: Interval): void {
    this.capacityMinutes -= getLength(interval);
    this.freeIntervals = subtractInterval(this.freeIntervals, {
      start: interval.start - BREAK_MINUTES,
      end: interval.end + BREAK_MINUTES,
    });
    this.updateMaxBlockMinutes();
  }

  private listUsableGaps(): Interval[] {
    return intersectIntervals(this.freeIntervals, this.usableRange);
  }

  private updateMaxBlockMinutes(): void {
    const longestGapMinutes = Math.max(0, ...this.listUsableGaps().map(getLength));
    this.maxBlockMinutes = Math.min(Math.max(0, this.capacityMinutes), longestGapMinutes);
  }
}

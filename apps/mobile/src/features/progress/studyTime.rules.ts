import { sumBy } from '../../lib/collections';
import { addDays, getStartOfDay, MINUTE_MS, WEEK_DAYS } from '../../lib/time';

export interface Interval {
  startMs: number;
  endMs: number;
}

export interface WeekMinutes {
  startDate: string;
  minutes: number;
}

function mergeIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMs <= previous.endMs)
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    else mergedIntervals.push({ ...interval });
  }
  return mergedIntervals;
}

/** Time that several intervals cover counts once. An interval that crosses into a new week is split. */
export function sumMinutesByWeek(
  intervals: Interval[],
  weekStartDates: string[],
  timeZone: string,
): WeekMinutes[] {
  const mergedIntervals = mergeIntervals(intervals);
  return weekStartDates.map((startDate) => {
    const weekStartMs = Date.parse(getStartOfDay(startDate, timeZone));
    const weekEndMs = Date.parse(getStartOfDay(addDays(startDate, WEEK_DAYS), timeZone));
    const totalMs = sumBy(mergedIntervals, ({ startMs, endMs }) =>
      Math.max(0, Math.min(endMs, weekEndMs) - Math.max(startMs, weekStartMs)),
    );
    return { startDate, minutes: Math.ceil(totalMs / MINUTE_MS) };
  });
}

import { MINUTE_MS } from '../../../lib/time';

/** Minutes since the Unix epoch. `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export function parseEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function formatEpochMinute(epochMinute: number): string {
  return new Date(epochMinute * MINUTE_MS).toISOString();
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function intersectIntervals(intervals: Interval[], range: Interval): Interval[] {
  return intervals
    .map(({ start, end }) => ({
      start: Math.max(start, range.start),
      end: Math.min(end, range.end),
    }))
    .filter((interval) => getLength(interval) > 0);
}

/** Keeps the chronological order of `intervals`. */
export function subtractInterval(intervals: Interval[], { start, end }: Interval): Interval[] {
  return [
    ...intersectIntervals(intervals, { start: -Infinity, end: start }),
    ...intersectIntervals(intervals, { start: end, end: Infinity }),
  ];
}

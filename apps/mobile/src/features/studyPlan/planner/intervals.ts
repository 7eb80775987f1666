import { getEpochMs, MINUTE_MS } from '../../../lib/time';

/** Minutes since the Unix epoch. `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export function parseEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function getEpochMinute(date: string, time: string, timeZone: string): number {
  return Math.floor(getEpochMs({ date, time }, timeZone) / MINUTE_MS);
}

export function formatEpochMinute(epochMinute: number): string {
  return new Date(epochMinute * MINUTE_MS).toISOString();
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function intersectIntervals(intervals: Interval[], range: Interval): Interval[] {
  const intersections: Interval[] = [];
  for (const interval of intervals) {
    const start = Math.max(interval.start, range.start);
    const end = Math.min(interval.end, range.end);
    if (start < end) intersections.push({ start, end });
  }
  return intersections;
}

/** Keeps the chronological order of `intervals`. */
export function subtractInterval(intervals: Interval[], removed: Interval): Interval[] {
  const remainders: Interval[] = [];
  for (const { start, end } of intervals) {
    if (start < removed.start) remainders.push({ start, end: Math.min(end, removed.start) });
    if (end > removed.end) remainders.push({ start: Math.max(start, removed.end), end });
  }
  return remainders;
}

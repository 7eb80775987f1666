import { DAY_MINUTES, getMinuteOfDay, HOUR_MINUTES } from '../../lib/time';
import { getBlockMinutes } from '../studyPlan/studyPlan.rules';
import type { CalendarEntry } from './calendar.rules';

const LATEST_START_MINUTE = 10 * HOUR_MINUTES;
const EARLIEST_END_MINUTE = 16 * HOUR_MINUTES;
const GRID_STEP_MINUTES = 2 * HOUR_MINUTES;
const MAX_LABEL_LENGTH = 4;

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** Returns null for a deadline, which has no length. */
export function getEntryRange(entry: CalendarEntry): MinuteRange | null {
  if (entry.kind === 'item') return null;
  const startMinute = getMinuteOfDay(entry.time);
  const endMinute =
    entry.kind === 'block'
      ? startMinute + getBlockMinutes(entry.block)
      : getMinuteOfDay(entry.endTime);
  return { startMinute, endMinute: Math.min(endMinute, DAY_MINUTES) };
}

/** The part of the day that holds every meeting and block among `entries`, in whole grid steps. */
export function getGridRange(entries: CalendarEntry[]): MinuteRange {
  const ranges = entries.flatMap((entry) => getEntryRange(entry) ?? []);
  const startMinute = Math.min(LATEST_START_MINUTE, ...ranges.map((range) => range.startMinute));
  const endMinute = Math.max(EARLIEST_END_MINUTE, ...ranges.map((range) => range.endMinute));
  return {
    startMinute: Math.floor(startMinute / GRID_STEP_MINUTES) * GRID_STEP_MINUTES,
    endMinute: Math.ceil(endMinute / GRID_STEP_MINUTES) * GRID_STEP_MINUTES,
  };
}

export function listGridLineMinutes({ startMinute, endMinute }: MinuteRange): number[] {
  const length = (endMinute - startMinute) / GRID_STEP_MINUTES;
  return Array.from({ length }, (_, index) => startMinute + index * GRID_STEP_MINUTES);
}

/** "BIOL" for "BIOL 110", and "Stat" for "Statistics". */
export function abbreviateClassLabel(label: string): string {
  return Array.from(label.replace(/ .*/, '')).slice(0, MAX_LABEL_LENGTH).join('');
}

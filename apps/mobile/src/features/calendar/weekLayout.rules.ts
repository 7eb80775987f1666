import { countMinutesBetween, DAY_MINUTES, getMinuteOfDay } from '../../lib/time';
import type { CalendarEntry } from './calendar.rules';

/** A deadline has no length, so its tile has the height of a touch target. */
const DEADLINE_MINUTES = 45;
/** A shorter tile has no room for a line of text. */
const MIN_TILE_MINUTES = 20;
/** A day's column is too narrow for more tiles side by side. */
const MAX_COLUMN_COUNT = 2;

interface Interval {
  startMinute: number;
  endMinute: number;
}

interface EntryInterval extends Interval {
  entry: CalendarEntry;
}

export interface GridTile extends Interval {
  /** More than one if they did not fit side by side. */
  entries: CalendarEntry[];
  columnIndex: number;
  columnCount: number;
}

export interface DayLayout {
  /** Deadlines at the end of the day, which are shown above the grid. */
  endOfDayEntries: CalendarEntry[];
  tiles: GridTile[];
}

function isDueAtEndOfDay({ kind, time }: CalendarEntry): boolean {
  return kind === 'item' && getMinuteOfDay(time) + DEADLINE_MINUTES > DAY_MINUTES;
}

function isDueAtStartOf(entry: CalendarEntry, meeting: CalendarEntry): boolean {
  return (
    entry.kind === 'item' &&
    meeting.kind === 'meeting' &&
    meeting.classRecord.id === entry.classRecord.id &&
    meeting.time === entry.time
  );
}

function getLengthMinutes(entry: CalendarEntry): number {
  if (entry.kind === 'item') return DEADLINE_MINUTES;
  if (entry.kind === 'block') return countMinutesBetween(entry.block.start, entry.block.end);
  return getMinuteOfDay(entry.endTime) - getMinuteOfDay(entry.time);
}

/** The top part of a meeting's time that goes to a deadline at its start. */
function getSharedMinutes(meeting: CalendarEntry): number {
  const availableMinutes = getLengthMinutes(meeting) - MIN_TILE_MINUTES;
  return Math.max(MIN_TILE_MINUTES, Math.min(DEADLINE_MINUTES, availableMinutes));
}

/** A deadline at the start of its class's meeting is common, so the two are stacked at full width. */
function getInterval(entry: CalendarEntry, dayEntries: CalendarEntry[]): EntryInterval {
  const minute = getMinuteOfDay(entry.time);
  const meeting = dayEntries.find((other) => isDueAtStartOf(entry, other));
  const startsWithDeadline = dayEntries.some((other) => isDueAtStartOf(other, entry));
  const startMinute = startsWithDeadline ? minute + getSharedMinutes(entry) : minute;
  const endMinute = minute + (meeting ? getSharedMinutes(meeting) : getLengthMinutes(entry));
  return {
    entry,
    startMinute: Math.min(startMinute, DAY_MINUTES - MIN_TILE_MINUTES),
    endMinute: Math.min(Math.max(endMinute, startMinute + MIN_TILE_MINUTES), DAY_MINUTES),
  };
}

function getLatestEnd(intervals: Interval[]): number {
  return Math.max(...intervals.map(({ endMinute }) => endMinute));
}

/** Splits `intervals`, which are sorted by start, into groups that are connected by overlaps. */
function groupOverlaps(intervals: EntryInterval[]): EntryInterval[][] {
  const groups: EntryInterval[][] = [];
  for (const interval of intervals) {
    const group = groups.at(-1);
    if (group && interval.startMinute < getLatestEnd(group)) group.push(interval);
    else groups.push([interval]);
  }
  return groups;
}

function createTile(
  intervals: EntryInterval[],
  columnIndex: number,
  columnCount: number,
): GridTile {
  return {
    entries: intervals.map(({ entry }) => entry),
    startMinute: Math.min(...intervals.map(({ startMinute }) => startMinute)),
    endMinute: getLatestEnd(intervals),
    columnIndex,
    columnCount,
  };
}

function layOutGroup(group: EntryInterval[]): GridTile[] {
  const columns: EntryInterval[][] = [];
  for (const interval of group) {
    const freeColumn = columns.find((column) => getLatestEnd(column) <= interval.startMinute);
    if (freeColumn) freeColumn.push(interval);
    else columns.push([interval]);
  }
  const columnCount = Math.min(columns.length, MAX_COLUMN_COUNT);
  const overflow = columns.length > columnCount ? columns.splice(columnCount - 1).flat() : null;
  const tiles = columns.flatMap((column, columnIndex) =>
    column.map((interval) => createTile([interval], columnIndex, columnCount)),
  );
  return overflow ? [...tiles, createTile(overflow, columnCount - 1, columnCount)] : tiles;
}

export function layOutDay(entries: CalendarEntry[]): DayLayout {
  const timedEntries = entries.filter((entry) => !isDueAtEndOfDay(entry));
  const intervals = timedEntries
    .map((entry) => getInterval(entry, timedEntries))
    .sort((first, second) => first.startMinute - second.startMinute);
  return {
    endOfDayEntries: entries.filter(isDueAtEndOfDay),
    tiles: groupOverlaps(intervals).flatMap(layOutGroup),
  };
}

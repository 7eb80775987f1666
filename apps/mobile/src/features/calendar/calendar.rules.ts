import type { ClassRecord, Item, Term } from '../../db/records';
import { groupBy } from '../../lib/collections';
import {
  addDays,
  countDaysBetween,
  getLocalDateTime,
  getStartOfWeek,
  getWeekday,
  WEEK_DAYS,
} from '../../lib/time';
import type { PlanBlock } from '../studyPlan/studyPlan.rules';

export const CALENDAR_VIEWS = ['month', 'week', 'agenda'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** -1 is the previous month or week, and 1 is the next. */
export type PageDirection = -1 | 1;

/** Includes both dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface CalendarRecords extends DateRange {
  items: Item[];
  classes: ClassRecord[];
  terms: Term[];
}

export type CalendarEntry = {
  id: string;
  classRecord: ClassRecord;
  date: string;
  time: string;
} & (
  | { kind: 'item'; item: Item }
  | { kind: 'meeting'; endTime: string }
  | { kind: 'block'; block: PlanBlock }
);

export function listDates({ startDate, endDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

function getStartOfMonth(date: string, monthOffset = 0): string {
  const start = new Date(date);
  start.setUTCMonth(start.getUTCMonth() + monthOffset, 1);
  return start.toISOString().slice(0, 10);
}

export function getMonthRange(date: string): DateRange {
  return { startDate: getStartOfMonth(date), endDate: addDays(getStartOfMonth(date, 1), -1) };
}

export function getWeekRange(date: string, firstWeekday: number): DateRange {
  const startDate = getStartOfWeek(date, firstWeekday);
  return { startDate, endDate: addDays(startDate, WEEK_DAYS - 1) };
}

/** The date to select after paging. Another month opens on its first day, or on `today` if it holds it. */
export function getAdjacentDate(
  view: CalendarView,
  date: string,
  direction: PageDirection,
  today: string,
): string {
  if (view !== 'month') return addDays(date, direction * WEEK_DAYS);
  const startDate = getStartOfMonth(date, direction);
  return startDate === getStartOfMonth(today) ? today : startDate;
}

function listMeetingEntries(classRecord: ClassRecord, records: CalendarRecords): CalendarEntry[] {
  const term = records.terms.find(({ id }) => id === classRecord.termId);
  if (!term || !classRecord.isActive) return [];
  const dates = listDates({
    startDate: term.startDate > records.startDate ? term.startDate : records.startDate,
    endDate: term.endDate < records.endDate ? term.endDate : records.endDate,
  });
  return dates.flatMap((date) =>
    classRecord.meetings
      .filter(({ weekday }) => weekday === getWeekday(date))
      .map(({ start, end }) => ({
        kind: 'meeting' as const,
        id: `${classRecord.id} ${date} ${start} ${end}`,
        classRecord,
        date,
        time: start,
        endTime: end,
      })),
  );
}

function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.time !== second.time) return first.time < second.time ? -1 : 1;
  return 0;
}

/** Returns the entries of `records.classes` by local date. Dates and entries are in chronological order. */
export function groupEntriesByDate(
  records: CalendarRecords,
  blocks: PlanBlock[],
  timeZone: string,
): Map<string, CalendarEntry[]> {
  const classesById = new Map(records.classes.map((classRecord) => [classRecord.id, classRecord]));
  const meetingEntries = records.classes.flatMap((classRecord) =>
    listMeetingEntries(classRecord, records),
  );
  const itemEntries = records.items.flatMap((item): CalendarEntry[] => {
    const classRecord = classesById.get(item.classId);
    if (!classRecord || item.dueAt === null) return [];
    return [
      { kind: 'item', id: item.id, classRecord, item, ...getLocalDateTime(item.dueAt, timeZone) },
    ];
  });
  const blockEntries = blocks.flatMap((block): CalendarEntry[] => {
    const classRecord = classesById.get(block.classId);
    const isInRange = block.date >= records.startDate && block.date <= records.endDate;
    if (!classRecord || !isInRange || block.status === 'skipped') return [];
    return [
      {
        kind: 'block',
        id: block.id,
        classRecord,
        block,
        ...getLocalDateTime(block.start, timeZone),
      },
    ];
  });
  const entries = [...meetingEntries, ...itemEntries, ...blockEntries].sort(compareEntries);
  return groupBy(entries, ({ date }) => date);
}

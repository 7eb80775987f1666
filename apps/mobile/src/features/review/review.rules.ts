import type { ClassRecord, Item, Term } from '../../db/records';
import { groupBy } from '../../lib/collections';
import { countDaysBetween, getInstant, getLocalDateTime } from '../../lib/time';
import { getDefaultDueTime } from '../items/itemDefaults';
import { getSeriesTitle } from '../items/seriesTitle';
import type { Deadline } from './deadline';
import { matchDeadlines } from './matching.rules';

const MIN_SERIES_LENGTH = 3;
/** Covers a finals period. A later date is more likely misread. */
const MAX_TERM_EXTENSION_DAYS = 21;

type DeadlineFlag = Deadline['flags'][number];

export interface ReviewContext {
  classes: ClassRecord[];
  terms: Term[];
  timeZone: string;
}

export interface ReviewRow extends Deadline {
  /** The id of the existing item, or the one that a new item will have. */
  id: string;
  change: 'new' | 'changed' | 'unchanged' | 'removed';
  existingItem: Item | null;
  /** The title in the source, or null for a row that the student added. */
  sourceTitle: string | null;
  isChecked: boolean;
}

function findClass(deadline: Deadline, { classes }: ReviewContext): ClassRecord | undefined {
  return classes.find(({ id }) => id === deadline.classId);
}

function findTerm(deadline: Deadline, context: ReviewContext): Term | undefined {
  return context.terms.find(({ id }) => id === findClass(deadline, context)?.termId);
}

/** Where the date picker opens for a deadline without a date. */
export function suggestDueDate(deadline: Deadline, context: ReviewContext, today: string): string {
  const term = findTerm(deadline, context);
  return term && /\bfinal\b/i.test(deadline.title) ? term.endDate : today;
}

export function getDueTime(deadline: Deadline, context: ReviewContext): string | null {
  if (!deadline.dueDate) return deadline.dueTime;
  return (
    deadline.dueTime ??
    getDefaultDueTime(deadline.type, deadline.dueDate, findClass(deadline, context)?.meetings ?? [])
  );
}

export function getDueAt(deadline: Deadline, context: ReviewContext): string | null {
  const time = getDueTime(deadline, context);
  return deadline.dueDate && time && getInstant({ date: deadline.dueDate, time }, context.timeZone);
}

/** The most important flag, given the row's current date and the class's current term. */
export function getFlag(deadline: Deadline, context: ReviewContext): DeadlineFlag | null {
  const { dueDate, flags } = deadline;
  if (!dueDate) return 'needs_date';
  const term = findTerm(deadline, context);
  if (term && (dueDate < term.startDate || dueDate > term.endDate)) return 'outside_term';
  return flags.find((flag) => flag === 'weekday_mismatch' || flag === 'inferred') ?? null;
}

export function isDateDoubtful(flag: DeadlineFlag | null): boolean {
  return flag === 'outside_term' || flag === 'weekday_mismatch';
}

function convertToDeadline(item: Item, timeZone: string): Deadline {
  const { classId, title, type, weightPct, calendarUid, dueAt } = item;
  const due = dueAt ? getLocalDateTime(dueAt, timeZone) : null;
  return {
    classId,
    title,
    type,
    weightPct,
    calendarUid,
    dueDate: due?.date ?? null,
    dueTime: due?.time ?? null,
    flags: [],
    sourceLine: null,
  };
}

/** What the source leaves out keeps the item's value, and so do the student's title and type. */
function compareWithItem(deadline: Deadline, item: Item, context: ReviewContext): ReviewRow {
  const current = convertToDeadline(item, context.timeZone);
  const dueDate = deadline.dueDate ?? current.dueDate;
  const hasDefaultTime = current.dueTime === getDueTime({ ...current, dueTime: null }, context);
  const keptTime = hasDefaultTime && dueDate !== current.dueDate ? null : current.dueTime;
  const revised = {
    ...deadline,
    title: item.title,
    type: item.type,
    dueDate,
    dueTime: deadline.dueTime ?? keptTime,
    weightPct: deadline.weightPct ?? item.weightPct,
  };
  const isChanged =
    dueDate !== current.dueDate ||
    (dueDate !== null && revised.dueTime !== current.dueTime) ||
    revised.weightPct !== item.weightPct;
  return {
    ...revised,
    id: item.id,
    change: isChanged ? 'changed' : 'unchanged',
    existingItem: item,
    sourceTitle: deadline.title,
    isChecked: isChanged,
  };
}

/** Numbers each new series of one title, such as a weekly quiz. `sourceTitle` stays, for later matching. */
function numberSeries(rows: ReviewRow[]): ReviewRow[] {
  const getSeriesKey = ({ classId, title }: ReviewRow): string => `${classId} ${title}`;
  const unnumberedRows = rows
    .filter(
      ({ type, title, dueDate }) => type !== 'reading' && dueDate !== null && !/\d/.test(title),
    )
    .sort((left, right) => String(left.dueDate).localeCompare(String(right.dueDate)));
  const seriesByKey = groupBy(unnumberedRows, getSeriesKey);
  return rows.map((row) => {
    const series = seriesByKey.get(getSeriesKey(row)) ?? [];
    const isNewSeries =
      series.length >= MIN_SERIES_LENGTH && series.every(({ change }) => change === 'new');
    return isNewSeries && series.includes(row)
      ? { ...row, title: getSeriesTitle(row.title, series.indexOf(row)) }
      : row;
  });
}

interface ReviewInput {
  deadlines: Deadline[];
  /** The existing items of the deadlines' classes. */
  items: Item[];
  /** Whether an item that matches no deadline is offered for removal. */
  isRemovable: (item: Item) => boolean;
  createId: () => string;
}

export function buildReviewRows(
  { deadlines, items, isRemovable, createId }: ReviewInput,
  context: ReviewContext,
): ReviewRow[] {
  const itemsByDeadline = matchDeadlines(deadlines, items, context.timeZone);
  const matchedItems = new Set(itemsByDeadline.values());
  const deadlineRows = deadlines.map((deadline): ReviewRow => {
    const item = itemsByDeadline.get(deadline);
    if (item) return compareWithItem(deadline, item, context);
    return {
      ...deadline,
      id: createId(),
      change: 'new',
      existingItem: null,
      sourceTitle: deadline.title,
      isChecked: true,
    };
  });
  const removedRows = items
    .filter((item) => !matchedItems.has(item) && isRemovable(item))
    .map((item): ReviewRow => ({
      ...convertToDeadline(item, context.timeZone),
      id: item.id,
      change: 'removed',
      existingItem: item,
      sourceTitle: item.sourceTitle,
      isChecked: false,
    }));
  return [...numberSeries(deadlineRows), ...removedRows];
}

/** In a source that was reviewed before, a difference from an item is the student's own correction. */
export function uncheckChanges(rows: ReviewRow[]): ReviewRow[] {
  return rows.map((row) => (row.change === 'changed' ? { ...row, isChecked: false } : row));
}

export function createBlankRow(id: string, classId: string): ReviewRow {
  return {
    id,
    classId,
    title: '',
    type: 'assignment',
    dueDate: null,
    dueTime: null,
    weightPct: null,
    flags: [],
    sourceLine: null,
    calendarUid: null,
    change: 'new',
    existingItem: null,
    sourceTitle: null,
    isChecked: true,
  };
}

export function setRowsChecked(
  rows: ReviewRow[],
  targetRows: ReviewRow[],
  isChecked: boolean,
): ReviewRow[] {
  return rows.map((row) => (targetRows.includes(row) ? { ...row, isChecked } : row));
}

export function listBlockingRows(rows: ReviewRow[]): ReviewRow[] {
  return rows.filter((row) => row.isChecked && row.change !== 'removed' && row.dueDate === null);
}

export function listPastRows(rows: ReviewRow[], context: ReviewContext, now: string): ReviewRow[] {
  return rows.filter(
    (row) => row.isChecked && row.change === 'new' && (getDueAt(row, context) ?? now) < now,
  );
}

/** The term as it would be if it included the checked rows that are due shortly after its end. */
export function findExtendedTerm(rows: ReviewRow[], context: ReviewContext): Term | null {
  let extendedTerm: Term | null = null;
  for (const row of rows) {
    const term = findTerm(row, context);
    if (!term || !row.isChecked || row.dueDate === null) continue;
    const isNearEnd = countDaysBetween(term.endDate, row.dueDate) <= MAX_TERM_EXTENSION_DAYS;
    if (isNearEnd && row.dueDate > (extendedTerm ?? term).endDate)
      extendedTerm = { ...term, endDate: row.dueDate };
  }
  return extendedTerm;
}

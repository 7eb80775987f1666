import type { DateContext } from '../tokens/dates';
import { findToken, hasKind, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { ENTRY_TYPE_PREFIX, SUMMARY_TITLE_LABEL } from '../vocabulary/courseSites';
import {
  DATE_LABEL,
  DUE_LABEL,
  READING_LABEL,
  RECORD_LABEL,
  ROW_LABEL,
  WEEK_LABEL,
  WEIGHT_LABEL,
} from '../vocabulary/phrases';
import { isColumnLabel } from './labels';

const MAX_HEADER_LENGTH = 80;
const LEADING_DIGIT = /^\d/;
const PLAIN_NUMBER = /^\d\d?(?:[.,]\d\d?)?$/;
/** "9-14" or "Mon 14.9.". */
const DATE_WITHOUT_SLASH = /^(\p{L}{1,9}[.,]? )?(\d\d?)[-.](\d\d?)\.?$/u;
/** "#2", "II", "2: Arrays" or "2 due". */
const LEADING_ITEM_NUMBER = /^(?:#\d|(?:\d\d?|[IV]{1,3})(?:$|:| \(| [Dd]ue))/;
/** "Ch. 2: #4, 9" or "2.1: 4, 9". */
const PROBLEM_LIST =
  /^(?:(?:ch|chapter|sec|section|pp?|page|§)\.? ?\d{1,3}|\d\d?\.\d\d?)[\d.]{0,3}(?::|,? #)[ #]{0,3}\d/i;

export interface Column {
  label: string;
  /** Set in a calendar grid, and under a header such as "Due Friday". */
  weekday: number | null;
  /** Set under a header such as "Due at 5 pm". */
  dueTime: string | null;
  /** The item that the column's numbers count, as in "Homework". */
  itemNoun: string | null;
  /** True if the table gives due dates, in this column or in another. */
  hasDueDates: boolean;
}

export function createColumn(label: string): Column {
  return { label, weekday: null, dueTime: null, itemNoun: null, hasDueDates: false };
}

/** Returns the first cell of "Due | Essay 1", a row that continues the dated row above it. */
export function findRowLabel([firstCell = '', ...otherCells]: string[]): string | null {
  return ROW_LABEL.test(firstCell) && otherCells.filter(Boolean).length === 1 ? firstCell : null;
}

function hasValue(tokens: Token[]): boolean {
  const hasNumberedItem = tokens.some((token) => token.kind === 'noun' && token.number !== null);
  return hasNumberedItem || hasKind(tokens, 'date', 'week', 'percent', 'undated');
}

/** Returns null if `row` is not a header row. */
export function parseHeader(row: string[], context: DateContext): Column[] | null {
  if (row.some((text) => text.length > MAX_HEADER_LENGTH || LEADING_DIGIT.test(text))) return null;
  const cells = row
    .map((text) => text.replaceAll('\n', ' '))
    .map((label) => ({ label, tokens: tokenize(label, context) }));
  if (cells.some((cell) => hasValue(cell.tokens))) return null;

  const hasDueDates = cells.some(({ label }) => DUE_LABEL.test(label));
  const columns = cells.map(({ label, tokens }) => ({
    label,
    hasDueDates,
    weekday: findToken(tokens, 'weekday')?.weekday ?? null,
    dueTime: DUE_LABEL.test(label) ? (findToken(tokens, 'time')?.time ?? null) : null,
    itemNoun: findToken(tokens, 'noun')?.singular ?? null,
  }));
  const isCalendarGrid = columns.filter((column) => column.weekday !== null).length > 1;
  if (isCalendarGrid) return columns;
  if (cells[0]?.tokens[0]?.kind === 'weekday') return null;
  const isLabelled = ({ label }: Column): boolean => isColumnLabel(label);
  const knownColumns = columns.filter((column) => isLabelled(column) || column.itemNoun !== null);
  return knownColumns.length > 1 && columns.some(isLabelled) ? columns : null;
}

/** Rewrites a bare value as its header explains it: "3" under "Week" becomes "Week 3". */
export function applyHeader(text: string, { label, itemNoun, hasDueDates }: Column): string {
  if (RECORD_LABEL.test(label)) return '';
  if (label === SUMMARY_TITLE_LABEL && hasDueDates) return text.replace(ENTRY_TYPE_PREFIX, '');
  if (DATE_LABEL.test(label)) return text.replace(DATE_WITHOUT_SLASH, '$1$2/$3');
  if (WEEK_LABEL.test(label) && PLAIN_NUMBER.test(text)) return `Week ${text}`;
  if (WEIGHT_LABEL.test(label) && PLAIN_NUMBER.test(text)) return `${text}%`;
  if (itemNoun === null || READING_LABEL.test(label)) return text;
  if (hasDueDates && PROBLEM_LIST.test(text)) return itemNoun;
  const isInitialAndNumber = text[0] === itemNoun[0] && LEADING_ITEM_NUMBER.test(text.slice(1));
  if (isInitialAndNumber) return `${itemNoun} ${text.slice(1)}`;
  return LEADING_ITEM_NUMBER.test(text) ? `${itemNoun} ${text}` : text;
}

/** True for a table with one item a column: the names in its first row, and their dates below. */
export function isTransposed(
  [names = [], ...otherRows]: string[][],
  context: DateContext,
): boolean {
  const hasKindInEveryCell = (row: string[], kind: Token['kind']): boolean =>
    row.slice(1).every((text) => hasKind(tokenize(text, context), kind));
  const isDated = names.some((text) => hasKind(tokenize(text, context), 'date', 'weekday'));
  return (
    names.length > 2 &&
    otherRows.length < names.length &&
    !isDated &&
    hasKindInEveryCell(names, 'noun') &&
    otherRows.some((row) => hasKindInEveryCell(row, 'date'))
  );
}

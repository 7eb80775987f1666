import { getWeekday } from '../../../syllabusDates';
import { findToken, hasKind, type Token, type TokenOfKind } from '../tokens/token';
import { DATE_LABEL, RELEASE_LABEL } from '../vocabulary/phrases';
import type { Period } from './line';
import { countDays, createDayPeriod, getEntryPrefix, omitEntryPrefix } from './periods';
import { getCellTokens, type Cell, type CellParagraph } from './tableCells';

const DATE_HEADER = /^date$/i;
const WEEKDAY_HEADER = /^day$/i;

export interface DatedCell extends Cell {
  /** The period that each paragraph starts with. */
  periods: (Period | null)[];
}

export function isOnlyPeriod({ tokens }: CellParagraph): boolean {
  return omitEntryPrefix(tokens).length === 0;
}

/** Two dates on separate lines of a cell cover the days from the first to the second. */
export function getCellPeriod(cell: DatedCell): Period | null {
  const periods = cell.periods.filter((period) => period !== null);
  const days = periods.filter((period) => countDays(period) === 1);
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  return firstDay && lastDay ? { ...firstDay, last: lastDay.last } : (periods.at(-1) ?? null);
}

/** The row's date is in the last of its leading date cells, as in "Week 2 | Sep 7-11 | Tue". */
export function findDateCell(cells: DatedCell[]): DatedCell | undefined {
  const isDated = (cell: DatedCell): boolean =>
    cell.weekday === null && getCellPeriod(cell) !== null;
  const hasDate = (cell: DatedCell): boolean =>
    DATE_LABEL.test(cell.label) || hasKind(getCellTokens(cell), 'date');

  let dateCell = cells.filter(isDated).find(hasDate) ?? cells.find(isDated);
  if (!dateCell) return undefined;
  for (const cell of cells.slice(cells.indexOf(dateCell) + 1)) {
    if (!isDated(cell) || !cell.paragraphs.every(isOnlyPeriod)) break;
    dateCell = cell;
  }
  return dateCell;
}

/** Returns the flagged date of "Sep 5 | Fri" under "Date | Day", if September 5 is not a Friday. */
export function findMismatchedDay(cells: DatedCell[]): Period | null {
  const findOnlyToken = <Kind extends Token['kind']>(
    kind: Kind,
    label: RegExp,
  ): TokenOfKind<Kind> | undefined => {
    const tokens = cells.filter((cell) => label.test(cell.label)).flatMap(getCellTokens);
    return tokens.length === 1 ? findToken(tokens, kind) : undefined;
  };
  const [date, ...otherDates] = findOnlyToken('date', DATE_HEADER)?.dates ?? [];
  const weekday = findOnlyToken('weekday', WEEKDAY_HEADER)?.weekday;
  if (!date || otherDates.length > 0 || weekday === undefined) return null;
  return weekday === getWeekday(date.day)
    ? null
    : createDayPeriod({ ...date, flags: ['weekday_mismatch'] });
}

/** True for a row whose dates apply to the cells below them, as in a calendar grid. */
export function isGridDateRow(cells: DatedCell[]): boolean {
  const dayCells = cells.filter((cell) =>
    cell.periods.some((period) => period && countDays(period) === 1),
  );
  if (dayCells.filter((cell) => cell.weekday !== null).length > 1) return true;
  const dateCells = dayCells.filter(
    (cell) => cell.label === '' && hasKind(getCellTokens(cell), 'date'),
  );
  return dateCells.length > 1 && cells.every((cell) => cell.paragraphs.every(isOnlyPeriod));
}

/** In "Date | Topic | Date | Topic", the second date applies to the cells after it. */
export function findSideBySidePeriod(cellsAfterRowDate: DatedCell[]): Period | null {
  const dateCell = cellsAfterRowDate.findLast(
    (cell) =>
      cell.weekday === null &&
      !RELEASE_LABEL.test(cell.label) &&
      hasKind(getCellTokens(cell), 'date') &&
      cell.paragraphs.every(isOnlyPeriod),
  );
  return dateCell ? getCellPeriod(dateCell) : null;
}

/** Returns the days of a cell such as "Sep 1, 3", for a row that has one paragraph for each. */
export function listMeetingDays(cell: Cell | undefined): Period[] {
  return (cell?.paragraphs ?? [])
    .map((paragraph) => findToken(getEntryPrefix(paragraph.tokens), 'date'))
    .flatMap((token) => (token && !token.isRange ? token.dates.map(createDayPeriod) : []));
}

/** True for "Week 5 Discussion", which names an item and not the period of its row. */
export function isWeekTitle({ tokens: [first, second] }: CellParagraph): boolean {
  return first?.kind === 'week' && second?.kind === 'noun';
}

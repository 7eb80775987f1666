import { getRowText, type TableBlock } from '../../../../documents/blocks';
import type { Passage } from '../../../studyEngine';
import type { DateContext } from '../tokens/dates';
import { findToken, hasKind, isTitleWord } from '../tokens/token';
import { DATE_LABEL, DUE_LABEL, NOTE_LABEL, RELEASE_LABEL } from '../vocabulary/phrases';
import { MAX_LINE_SNIPPET_LENGTH, type Line, type Period } from './line';
import {
  countDays,
  createDayPeriod,
  getEntryPrefix,
  omitEntryPrefix,
  selectWeekday,
} from './periods';
import type { ScheduleCursor } from './scheduleCursor';
import { isTransposed, parseHeader, type Column } from './tableHeaders';
import {
  getCellTokens,
  omitExcessCells,
  parseRow,
  type Cell,
  type CellParagraph,
} from './tableRows';

const MAX_HEADER_ROW_INDEX = 2;

interface DatedCell extends Cell {
  /** The period that each paragraph starts with. */
  periods: (Period | null)[];
}

function isOnlyPeriod({ tokens }: CellParagraph): boolean {
  return omitEntryPrefix(tokens).length === 0;
}

/** Two dates on separate lines of a cell cover the days from the first to the second. */
function getCellPeriod(cell: DatedCell): Period | null {
  const periods = cell.periods.filter((period) => period !== null);
  const days = periods.filter((period) => countDays(period) === 1);
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  return firstDay && lastDay ? { ...firstDay, last: lastDay.last } : (periods.at(-1) ?? null);
}

/** The row's date is in the last of its leading date cells, as in "Week 2 | Sep 7-11 | Tue". */
function findDateCell(cells: DatedCell[]): DatedCell | undefined {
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

/** True for a row whose dates apply to the cells below them, as in a calendar grid. */
function isGridDateRow(cells: DatedCell[]): boolean {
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
function findSideBySidePeriod(cellsAfterRowDate: DatedCell[]): Period | null {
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
function listMeetingDays(cell: Cell | undefined): Period[] {
  return (cell?.paragraphs ?? [])
    .map((paragraph) => findToken(getEntryPrefix(paragraph.tokens), 'date'))
    .flatMap((token) => (token && !token.isRange ? token.dates.map(createDayPeriod) : []));
}

function countTitles(cells: Cell[]): number {
  return cells
    .flatMap((cell) => (NOTE_LABEL.test(cell.label) ? [] : cell.paragraphs))
    .filter(({ tokens }) => tokens.some(isTitleWord)).length;
}

/** Converts tables to lines. It keeps the header and the dates of a table that spans pages. */
export class TableReader {
  private columns: Column[] = [];
  private rowPeriod: Period | null = null;
  private dateColumnIndex = -1;
  /** In a calendar grid, the date that each column last showed. */
  private gridPeriods: (Period | null)[] = [];

  constructor(
    private readonly cursor: ScheduleCursor,
    private readonly context: DateContext,
  ) {}

  /** `headingPeriod` is the period of the dated heading that the table is under. */
  readTable(table: TableBlock, passage: Passage, headingPeriod: Period | null): Line[] {
    const rows = table.rows.map((row) => omitExcessCells(row, this.context));
    if (isTransposed(rows, this.context)) return this.readColumns(rows, passage);
    const isContinuation = rows[0]?.length === this.columns.length;
    if (!isContinuation) this.startTable([]);
    this.rowPeriod = headingPeriod ?? this.rowPeriod;

    return rows.flatMap((row, rowIndex) => {
      const canBeHeader =
        rowIndex === 0 || (rowIndex <= MAX_HEADER_ROW_INDEX && this.dateColumnIndex < 0);
      const header = canBeHeader ? parseHeader(row, this.context) : null;
      if (!header) return this.readRow(row, passage, getRowText(row));
      this.startTable(header);
      this.rowPeriod = headingPeriod;
      return [];
    });
  }

  startTable(columns: Column[]): void {
    this.columns = columns;
    this.rowPeriod = null;
    this.dateColumnIndex = -1;
    this.gridPeriods = [];
  }

  private readColumns(rows: string[][], passage: Passage): Line[] {
    return (rows[0] ?? []).flatMap((name, index) => {
      this.startTable([]);
      return this.readRow(
        rows.map((row) => row[index] ?? ''),
        passage,
        name,
      );
    });
  }

  private readCellPeriods(cell: Cell, columnIndex: number): DatedCell {
    const { label, weekday } = cell;
    const isDateColumn =
      DATE_LABEL.test(label) || weekday !== null || columnIndex === this.dateColumnIndex;
    const periods = cell.paragraphs.map((paragraph) => {
      // "Week 5 Discussion" beside a date is a title.
      if (
        columnIndex > 0 &&
        paragraph.tokens[0]?.kind === 'week' &&
        paragraph.tokens[1]?.kind === 'noun'
      )
        return null;
      const isInDateColumn = isDateColumn && isOnlyPeriod(paragraph);
      return this.cursor.readPeriod({ ...paragraph, kind: 'cell', label, weekday, isInDateColumn });
    });
    return { ...cell, periods };
  }

  private updateRowPeriod(cells: DatedCell[], dateCell: DatedCell | undefined): void {
    if (dateCell) {
      this.rowPeriod = getCellPeriod(dateCell);
      this.dateColumnIndex = cells.indexOf(dateCell);
      return;
    }
    const keyCells = cells.slice(0, this.dateColumnIndex + 1);
    const isMergedWithRowAbove = keyCells.every((cell) => cell.paragraphs.length === 0);
    if (!isMergedWithRowAbove) this.rowPeriod = null;
  }

  private updateGridPeriods(cells: DatedCell[], dateCell: DatedCell | undefined): void {
    if (isGridDateRow(cells)) this.gridPeriods = cells.map(getCellPeriod);
    else if (dateCell && hasKind(getCellTokens(dateCell), 'date')) this.gridPeriods = [];
  }

  private getColumnPeriod(
    cells: DatedCell[],
    { weekday }: Cell,
    columnIndex: number,
  ): Period | null {
    const { rowPeriod } = this;
    return (
      this.gridPeriods[columnIndex] ??
      findSideBySidePeriod(cells.slice(this.dateColumnIndex + 1, columnIndex)) ??
      (rowPeriod && weekday !== null ? selectWeekday(rowPeriod, weekday) : rowPeriod)
    );
  }

  private readRow(row: string[], passage: Passage, rowText: string): Line[] {
    const cells = parseRow(row, this.columns, this.context).map((cell, columnIndex) =>
      this.readCellPeriods(cell, columnIndex),
    );
    const dateCell = findDateCell(cells);
    this.updateRowPeriod(cells, dateCell);
    this.updateGridPeriods(cells, dateCell);
    const meetingDays = listMeetingDays(dateCell);
    const titleCount = countTitles(cells);
    const rowFields = {
      passage,
      isPeriodInherited: !dateCell,
      isDatePending: cells.some((cell) => getCellTokens(cell)[0]?.kind === 'undated'),
    };
    // In "Due date | Assignment", the first header describes the items too.
    const dueLabel = dateCell && DUE_LABEL.test(dateCell.label) ? ' due' : '';

    return cells.flatMap((cell, columnIndex) => {
      const isPaired = meetingDays.length > 1 && meetingDays.length === cell.paragraphs.length;
      let period = this.getColumnPeriod(cells, cell, columnIndex);
      return cell.paragraphs.map(({ source, text, tokens }, index): Line => {
        period = cell.periods[index] ?? (isPaired ? meetingDays[index] : null) ?? period;
        const snippet =
          rowText.length <= MAX_LINE_SNIPPET_LENGTH || !rowText.includes(source) ? rowText : source;
        return {
          ...rowFields,
          kind: 'cell',
          text,
          tokens,
          label: cell.label + dueLabel,
          sharesRow: titleCount > 1 || NOTE_LABEL.test(cell.label),
          period: period && { ...period, time: cell.dueTime ?? period.time },
          snippet,
        };
      });
    });
  }
}

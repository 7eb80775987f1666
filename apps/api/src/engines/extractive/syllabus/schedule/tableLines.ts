import { getRowText, type TableBlock } from '../../../../documents/blocks';
import type { Passage } from '../../../studyEngine';
import type { DateContext } from '../tokens/dates';
import { hasKind } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { DATE_LABEL, DUE_LABEL, NOTE_LABEL } from '../vocabulary/phrases';
import { MAX_LINE_SNIPPET_LENGTH, type Line, type Period } from './line';
import { selectWeekday } from './periods';
import {
  findDateCell,
  findMismatchedDay,
  findSideBySidePeriod,
  getCellPeriod,
  isGridDateRow,
  isOnlyPeriod,
  isWeekTitle,
  listMeetingDays,
  type DatedCell,
} from './rowPeriods';
import type { ScheduleCursor } from './scheduleCursor';
import { countTitles, getCellTokens, isFullWidth, type Cell } from './tableCells';
import { createColumn, findRowLabel, isTransposed, parseHeader, type Column } from './tableHeaders';
import { omitExcessCells, parseRow } from './tableRows';

const MAX_HEADER_ROW_INDEX = 2;

/** Converts tables to lines. It keeps the header and the dates of a table that spans pages. */
export class TableReader {
  private columns: Column[] = [];
  private latestHeader: Column[] = [];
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
    if (!isContinuation) this.startTable(this.resumesSchedule(rows) ? this.latestHeader : []);
    this.rowPeriod = headingPeriod ?? this.rowPeriod;

    return rows.flatMap((row, rowIndex) => {
      const canBeHeader =
        rowIndex === 0 || (rowIndex <= MAX_HEADER_ROW_INDEX && this.dateColumnIndex < 0);
      const header = canBeHeader ? parseHeader(row, this.context) : null;
      if (!header) return this.readRow(row, passage, getRowText(row));
      this.startTable(header);
      this.latestHeader = header;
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

  /** True if `rows` fit the latest header, although other content has interrupted its table. */
  private resumesSchedule(rows: string[][]): boolean {
    const dateIndex = this.latestHeader.findIndex(({ label }) => DATE_LABEL.test(label));
    return (
      rows[0]?.length === this.latestHeader.length &&
      rows.some((row) => hasKind(tokenize(row[dateIndex] ?? '', this.context), 'date'))
    );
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
      if (columnIndex > 0 && isWeekTitle(paragraph)) return null;
      const isInDateColumn = isDateColumn && isOnlyPeriod(paragraph);
      return this.cursor.readPeriod({ ...paragraph, kind: 'cell', label, weekday, isInDateColumn });
    });
    return { ...cell, periods };
  }

  private updateRowPeriod(cells: DatedCell[], dateCell: DatedCell | undefined): void {
    if (dateCell) {
      this.rowPeriod = findMismatchedDay(cells) ?? getCellPeriod(dateCell);
      this.dateColumnIndex = cells.indexOf(dateCell);
      return;
    }
    const keyCells = cells.slice(0, this.dateColumnIndex + 1);
    const isMergedWithRowAbove = keyCells.every((cell) => cell.paragraphs.length === 0);
    if (!isMergedWithRowAbove && !isFullWidth(cells)) this.rowPeriod = null;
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
    // A full-width row is a section's title, unless it says that something is due.
    const isSectionTitle = isFullWidth(cells) && !hasKind(cells.flatMap(getCellTokens), 'due');
    const rowPeriod = isSectionTitle ? null : this.rowPeriod;
    return (
      this.gridPeriods[columnIndex] ??
      findSideBySidePeriod(cells.slice(this.dateColumnIndex + 1, columnIndex)) ??
      (rowPeriod && weekday !== null ? selectWeekday(rowPeriod, weekday) : rowPeriod)
    );
  }

  private readRow(row: string[], passage: Passage, rowText: string): Line[] {
    const rowLabel = this.rowPeriod && findRowLabel(row);
    const parsedCells = rowLabel
      ? parseRow(
          row.with(0, ''),
          row.map(() => createColumn(rowLabel)),
          this.context,
        )
      : parseRow(row, this.columns, this.context);
    const cells = parsedCells.map((cell, columnIndex) => this.readCellPeriods(cell, columnIndex));
    const dateCell = findDateCell(cells);
    if (!rowLabel) this.updateRowPeriod(cells, dateCell);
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
          sharesRow: titleCount > (NOTE_LABEL.test(cell.label) ? 0 : 1),
          period: period && { ...period, time: cell.dueTime ?? period.time },
          snippet,
        };
      });
    });
  }
}

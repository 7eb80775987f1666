import { getRowText, type TableBlock } from '../../../../documents/blocks';
import type { Passage } from '../../../studyEngine';
import type { DateContext } from '../tokens/dates';
import { findToken, hasKind } from '../tokens/token';
import { DATE_LABEL } from '../vocabulary/phrases';
import type { Line, Period } from './line';
import { createDayPeriod, getEntryPrefix, selectWeekday, type ScheduleCursor } from './periods';
import { parseHeader, parseRow, type Cell, type CellParagraph, type Column } from './tableCells';

const MAX_ROW_SNIPPET_LENGTH = 120;
/** A wider table is a spreadsheet of data. The bound keeps the work for each row small. */
const MAX_COLUMN_COUNT = 20;
const LEADING_DAY_OF_MONTH = /^(?:\p{L}{1,9}[.,]? )?(\d\d?)(?:st|nd|rd|th)?(?: |$)/u;

interface DatedCell extends Cell {
  /** The period that each paragraph starts with. */
  periods: (Period | null)[];
}

function isOnlyPeriod({ tokens }: CellParagraph): boolean {
  return getEntryPrefix(tokens).length === tokens.length;
}

/** Two dates on separate lines of a cell cover the days from the first to the second. */
function getCellPeriod({ periods }: DatedCell): Period | null {
  const days = periods.filter((period) => period !== null && period.first === period.last);
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (firstDay && lastDay) return { ...firstDay, last: lastDay.last };
  return periods.findLast((period) => period !== null) ?? null;
}

/** Returns the days of a cell such as "Sep 1, 3", for a row that has one paragraph for each. */
function listMeetingDays(cell: Cell | undefined): Period[] {
  return (cell?.paragraphs ?? [])
    .map((paragraph) => findToken(getEntryPrefix(paragraph.tokens), 'date'))
    .flatMap((token) => (token && !token.isRange ? token.dates.map(createDayPeriod) : []));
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
    const rows = table.rows.map((row) => row.slice(0, MAX_COLUMN_COUNT));
    const isContinuation = rows[0]?.length === this.columns.length;
    if (!isContinuation) this.startTable([]);
    this.rowPeriod = headingPeriod ?? this.rowPeriod;

    return rows.flatMap((row, rowIndex) => {
      const canBeHeader = rowIndex === 0 || this.dateColumnIndex < 0;
      const header = canBeHeader && rowIndex < 3 ? parseHeader(row, this.context) : null;
      if (!header) return this.readRow(row, passage);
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

  private readParagraphPeriod(paragraph: CellParagraph, cell: Cell): Period | null {
    const dayOfMonth = LEADING_DAY_OF_MONTH.exec(paragraph.text)?.[1];
    const isDayOfMonth =
      dayOfMonth !== undefined &&
      !hasKind(paragraph.tokens, 'date', 'week') &&
      (cell.weekday === null
        ? DATE_LABEL.test(cell.label) && isOnlyPeriod(paragraph)
        : paragraph === cell.paragraphs[0] && paragraph.text.startsWith(dayOfMonth));
    return isDayOfMonth
      ? this.cursor.readDayOfMonth(Number(dayOfMonth), cell.weekday)
      : this.cursor.readPeriod({ ...paragraph, kind: 'cell', label: cell.label });
  }

  /** The row's date is in the last of its leading date cells, as in "Week 2 | Tue | Sep 8". */
  private findDateCell(cells: DatedCell[]): DatedCell | undefined {
    const isDated = (cell: DatedCell): boolean =>
      cell.weekday === null && getCellPeriod(cell) !== null;
    const hasDate = (cell: DatedCell): boolean =>
      isDated(cell) &&
      (DATE_LABEL.test(cell.label) ||
        cell.paragraphs.some(({ tokens }) => hasKind(tokens, 'date')));
    let dateCell = cells.find(hasDate) ?? cells.find(isDated);
    for (const cell of dateCell ? cells.slice(cells.indexOf(dateCell) + 1) : []) {
      if (!isDated(cell) || !cell.paragraphs.every(isOnlyPeriod)) break;
      dateCell = cell;
    }
    return dateCell;
  }

  private updateRowPeriod(cells: DatedCell[], dateCell: DatedCell | undefined): void {
    if (dateCell) {
      this.rowPeriod = getCellPeriod(dateCell);
      this.dateColumnIndex = cells.indexOf(dateCell);
      this.gridPeriods = [];
    } else if (
      cells.slice(0, this.dateColumnIndex + 1).some((cell) => cell.paragraphs.length > 0)
    ) {
      // Only an empty date cell is merged with the one above it.
      this.rowPeriod = null;
    }
  }

  private getDefaultPeriod(cell: DatedCell, columnIndex: number): Period | null {
    if (cell.weekday === null) return this.rowPeriod;
    const periodAbove = this.gridPeriods[columnIndex];
    this.gridPeriods[columnIndex] = getCellPeriod(cell) ?? periodAbove ?? null;
    return periodAbove ?? (this.rowPeriod && selectWeekday(this.rowPeriod, cell.weekday));
  }

  private readRow(row: string[], passage: Passage): Line[] {
    const cells = parseRow(row, this.columns, this.context).map((cell) => ({
      ...cell,
      periods: cell.paragraphs.map((paragraph) => this.readParagraphPeriod(paragraph, cell)),
    }));
    const dateCell = this.findDateCell(cells);
    this.updateRowPeriod(cells, dateCell);
    const meetingDays = listMeetingDays(dateCell);
    const rowText = getRowText(row);

    return cells.flatMap((cell, columnIndex) => {
      const { label, paragraphs, periods } = cell;
      const isPaired = meetingDays.length > 1 && meetingDays.length === paragraphs.length;
      let period = this.getDefaultPeriod(cell, columnIndex);
      return paragraphs.map(({ source, text, tokens }, index): Line => {
        period = periods[index] ?? (isPaired ? meetingDays[index] : null) ?? period;
        const snippet = rowText.length <= MAX_ROW_SNIPPET_LENGTH ? rowText : source;
        return { kind: 'cell', text, tokens, label, period, passage, snippet };
      });
    });
  }
}

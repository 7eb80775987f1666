import type { Block, Passage, SourceLocation } from '../../../api/generatedApi';

/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type TextBlock = Exclude<Block, { type: 'table' }>;

export interface TableLine {
  type: 'tableLine';
  location: SourceLocation | null;
  cells: string[];
  /** The width of each of the table's columns, in characters. */
  columnWidths: number[];
  isFirst: boolean;
  isLast: boolean;
}

/** One cell of the reader's list. Its range is its text's in the document's text. */
export interface ReaderRow extends TextRange {
  content: TextBlock | TableLine;
  passageId: string;
  /** True for the first row of a page, a slide or a transcript's time. */
  startsLocation: boolean;
}

export interface ReaderDocument {
  rows: ReaderRow[];
  /** The text of all rows and table cells, with one separator character after each. */
  text: string;
}

const MAX_COLUMN_WIDTH = 16;
/** The number of lines over which a column's longest cell is expected to wrap. */
const CELL_LINE_COUNT = 2;

function measureCell(cell: string): number {
  const wordLength = cell.split(/\s/).reduce((longest, word) => Math.max(longest, word.length), 0);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(wordLength, cell.length / CELL_LINE_COUNT));
}

/** Splits a table into its lines, so that a long one is virtualized too. */
function splitBlock(block: Block): ReaderRow['content'][] {
  if (block.type !== 'table') return [block];
  const columnWidths = block.rows.reduce<number[]>(
    (widths, cells) => cells.map((cell, index) => Math.max(widths[index] ?? 0, measureCell(cell))),
    [],
  );
  return block.rows.map((cells, index) => ({
    type: 'tableLine',
    location: block.location,
    cells,
    columnWidths,
    isFirst: index === 0,
    isLast: index === block.rows.length - 1,
  }));
}

export function buildReaderDocument(passages: Passage[]): ReaderDocument {
  const rows: ReaderRow[] = [];
  const rowTexts: string[] = [];
  for (const { id: passageId, blocks } of passages) {
    for (const content of blocks.flatMap(splitBlock)) {
      const text = content.type === 'tableLine' ? content.cells.join('\n') : content.text;
      const previousRow = rows.at(-1);
      const start = previousRow ? previousRow.end + 1 : 0;
      const startsLocation = content.location?.value !== previousRow?.content.location?.value;
      rows.push({ content, passageId, startsLocation, start, end: start + text.length });
      rowTexts.push(text);
    }
  }
  return { rows, text: rowTexts.join('\n') };
}

/** Finds the transcript line that is spoken at `positionSec`. A player can land just before a seek's target. */
export function findRowAtTime(rows: ReaderRow[], positionSec: number): ReaderRow | undefined {
  return rows.findLast(({ content }) => (content.location?.value ?? 0) <= Math.round(positionSec));
}

import type { Block, Passage, SourceLocation } from '../../../api/generatedApi';

/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type TextBlock = Exclude<Block, { type: 'table' }>;

export interface TableColumn {
  index: number;
  /** Null in a table without a header. */
  label: string | null;
  /** The lengths of the column's longest word and longest cell. */
  wordLength: number;
  textLength: number;
}

export interface TableLine {
  type: 'tableLine';
  location: SourceLocation | null;
  cells: string[];
  /** The table's columns, without the empty ones. */
  columns: TableColumn[];
  /** Whether the table's first line is a header. */
  hasHeader: boolean;
  lineIndex: number;
  isLast: boolean;
}

/** One cell of the reader's list. Its range is its text's in the document's text. */
export interface ReaderRow extends TextRange {
  content: TextBlock | TableLine;
  passageId: string;
  /** True for the first row of a page, a slide or a transcript's time. */
  startsLocation: boolean;
  startsSpeakerNotes: boolean;
}

export interface ReaderDocument {
  rows: ReaderRow[];
  /** The text of all rows and table cells, with one separator character after each. */
  text: string;
}

/** A longer word, such as a URL, breaks across lines. */
const MAX_WORD_LENGTH = 14;
/** Blocks do not mark a header, so a first line of short cells without numbers counts as one. */
const HEADER_CELL = /^\D{0,40}$/;

function getMaxLength(texts: string[]): number {
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}

function measureColumn(
  rows: string[][],
  index: number,
): Pick<TableColumn, 'wordLength' | 'textLength'> {
  const cells = rows.map((row) => row[index] ?? '');
  const words = cells.flatMap((cell) => cell.split(/[\s-]/));
  return {
    wordLength: Math.min(MAX_WORD_LENGTH, getMaxLength(words)),
    textLength: getMaxLength(cells),
  };
}

/** Splits a table into its lines, so that a long one is virtualized too. */
function splitBlock(block: Block): ReaderRow['content'][] {
  if (block.type !== 'table') return [block];
  const [firstCells = []] = block.rows;
  const hasHeader = block.rows.length > 1 && firstCells.every((cell) => HEADER_CELL.test(cell));
  const columns = firstCells
    .map((cell, index) => ({
      index,
      label: hasHeader ? cell : null,
      ...measureColumn(block.rows, index),
    }))
    .filter((column) => column.textLength > 0);
  return block.rows.map((cells, index) => ({
    type: 'tableLine',
    location: block.location,
    cells,
    columns,
    hasHeader,
    lineIndex: index,
    isLast: index === block.rows.length - 1,
  }));
}

function isSpeakerNote(content: ReaderRow['content'] | undefined): boolean {
  return content?.type === 'paragraph' && content.isSpeakerNote === true;
}

export function buildReaderDocument(passages: Pick<Passage, 'id' | 'blocks'>[]): ReaderDocument {
  const rows: ReaderRow[] = [];
  const rowTexts: string[] = [];
  for (const { id: passageId, blocks } of passages) {
    for (const content of blocks.flatMap(splitBlock)) {
      const text = content.type === 'tableLine' ? content.cells.join('\n') : content.text;
      const previousRow = rows.at(-1);
      const start = previousRow ? previousRow.end + 1 : 0;
      const startsLocation = content.location?.value !== previousRow?.content.location?.value;
      const startsSpeakerNotes =
        isSpeakerNote(content) && (startsLocation || !isSpeakerNote(previousRow?.content));
      rows.push({
        content,
        passageId,
        startsLocation,
        startsSpeakerNotes,
        start,
        end: start + text.length,
      });
      rowTexts.push(text);
    }
  }
  return { rows, text: rowTexts.join('\n') };
}

/** Finds the transcript line that is spoken at `positionSec`. A player can land just before a seek's target. */
export function findRowAtTime(rows: ReaderRow[], positionSec: number): ReaderRow | undefined {
  return rows.findLast(({ content }) => (content.location?.value ?? 0) <= Math.round(positionSec));
}

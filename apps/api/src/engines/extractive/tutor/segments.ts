import { getRowText, type Block, type TableBlock } from '../../../documents/blocks';
import { FACT_HEADING } from '../../retrieval/syllabusPatterns';
import { nlp } from '../nlp';

/** Keeps the "D." of "Ph. D." in its sentence. */
const MIN_SENTENCE_LENGTH = 3;
const MAX_SEGMENT_LENGTH = 450;
const MAX_HEADER_LENGTH = 40;

/** Cuts speech without sentence ends after a clause, or else between words. */
const SEGMENT = new RegExp(
  [
    `\\S.{0,${MAX_SEGMENT_LENGTH}}$`,
    `\\S.{${MAX_SEGMENT_LENGTH / 3},${MAX_SEGMENT_LENGTH}}[,;](?= )`,
    `\\S.{0,${MAX_SEGMENT_LENGTH}}(?= )`,
    `\\S{1,${MAX_SEGMENT_LENGTH}}`,
  ].join('|'),
  'gu',
);
/** A line break, or a sentence end that lacks its space. */
const HARD_BOUNDARY = /\n|(?<=\p{Ll}{2}[.?!])(?=\p{Lu}[\p{Ll} ’'])/u;

/** A sentence of a paragraph or list item, or a table row. */
export interface Segment {
  /** A verbatim part of the block's text. */
  text: string;
  /** For a table row: its non-empty cells, with their column headers if the table has them. */
  cells?: { header: string | null; text: string }[];
}

function splitSentences(text: string): string[] {
  // The tagger also ends a sentence at each period of "9 am.-10 am. daily".
  const sentenceStart = /^\p{Ll}/u.test(text) ? /^ / : /^ \P{Ll}/u;
  const startIndexes = [0];
  let endIndex = 0;
  for (const sentence of nlp.readDoc(text).sentences().out()) {
    const startIndex = text.indexOf(sentence, endIndex);
    if (startIndex < 0 || sentence.length < MIN_SENTENCE_LENGTH) continue;
    if (sentenceStart.test(text.substring(startIndex - 1, startIndex + 1)))
      startIndexes.push(startIndex);
    endIndex = startIndex + sentence.length;
  }
  return startIndexes.map((startIndex, position) =>
    text.slice(startIndex, startIndexes[position + 1]).trim(),
  );
}

function splitText(text: string): Segment[] {
  return text
    .split(HARD_BOUNDARY)
    .flatMap(splitSentences)
    .flatMap((sentence) => sentence.match(SEGMENT) ?? [])
    .map((part) => ({ text: part }));
}

/** Returns null unless the first row names the columns. */
function findHeaders([firstRow = [], ...otherRows]: string[][]): string[] | null {
  const isShortText = firstRow.every(
    (cell) => cell.length <= MAX_HEADER_LENGTH && !/[\d@]/.test(cell),
  );
  const hasOwnLabels = otherRows.some((row) => row.every((cell) => /^[\p{L} ]+: /u.test(cell)));
  // A table of two columns reads as "name: value" without headers, and often has none.
  return firstRow.length > 2 && otherRows.length > 0 && isShortText && !hasOwnLabels
    ? firstRow
    : null;
}

function splitTable({ rows }: TableBlock): Segment[] {
  const headers = findHeaders(rows);
  return rows.slice(headers ? 1 : 0).flatMap((row) => {
    const text = getRowText(row);
    // A table that only lays out the page has whole paragraphs in its cells.
    if (text.length > MAX_SEGMENT_LENGTH) return row.flatMap(splitText);
    const cells = row.map((cell, index) => ({ header: headers?.[index] || null, text: cell }));
    return { text, cells: cells.filter((cell) => /[^\s–—-]/.test(cell.text)) };
  });
}

export function splitBlock(block: Block): Segment[] {
  if (block.type === 'heading') return FACT_HEADING.test(block.text) ? [{ text: block.text }] : [];
  return block.type === 'table' ? splitTable(block) : splitText(block.text);
}

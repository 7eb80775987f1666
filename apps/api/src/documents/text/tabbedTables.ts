import type { Block, ParagraphBlock } from '../blocks';
import { hasDate, isOnlyDate } from './datePatterns';

function isTabbedParagraph(block: Block | undefined): block is ParagraphBlock {
  return block?.type === 'paragraph' && /\S *\t/.test(block.text);
}

/** A copied web table has no field for a date cell that is merged with the one above it. */
export function restoreMergedCells(rows: string[][]): string[][] {
  const datedRow = rows.find(([firstCell = '']) => isOnlyDate(firstCell)) ?? [];
  const lacksDateCell = (row: string[]): boolean =>
    row.length > 1 && row.length === datedRow.length - 1 && row[0] !== '' && !row.some(hasDate);
  return rows.map((row, index) => (index > 0 && lacksDateCell(row) ? ['', ...row] : row));
}

function createTable(paragraphs: ParagraphBlock[]): Block {
  const rows = paragraphs.map(({ text }) => text.split('\t').map((cell) => cell.trim()));
  const [header = []] = rows;
  // A spreadsheet writes one tab a column. A person types as many as it takes to align the text.
  const hasOneTabPerColumn =
    !header.slice(1).includes('') && rows.every((row) => row.length <= header.length);
  return {
    type: 'table',
    location: paragraphs[0]?.location ?? null,
    rows: hasOneTabPerColumn
      ? restoreMergedCells(rows)
      : rows.map((row) => row.filter((cell) => cell !== '')),
  };
}

/** Replaces each run of two or more tab-separated paragraphs with a table. */
export function convertTabbedParagraphs(blocks: Block[]): Block[] {
  const convertedBlocks: Block[] = [];
  let run: ParagraphBlock[] = [];
  for (const [index, block] of blocks.entries()) {
    if (isTabbedParagraph(block)) run.push(block);
    if (run.length > 0 && isTabbedParagraph(blocks[index + 1])) continue;
    convertedBlocks.push(run.length > 1 ? createTable(run) : block);
    run = [];
  }
  return convertedBlocks;
}

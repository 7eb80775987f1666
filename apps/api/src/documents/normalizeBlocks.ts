import { countCharacters, getBlockText, type Block, type TableBlock } from './blocks';
import { assertWithinLimit } from './limits';

/** Control characters and unpaired surrogates, which PostgreSQL rejects, and invisible marks. */
const UNPRINTABLE_CHARACTERS = /[\u00ad\u200b\ufeff\p{Surrogate}]|(?!\s)\p{Cc}/gu;

/** Keeps one tab for each tabbed gap, since it separates a schedule's columns. */
function normalizeText(text: string): string {
  return text
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/\s{2,}|[^\S ]/g, (gap) => (gap.includes('\t') ? '\t' : ' '))
    .trim()
    .normalize();
}

function normalizeCell(cell = ''): string {
  return cell.split('\n').map(normalizeText).filter(Boolean).join('\n');
}

function normalizeTable(table: TableBlock): TableBlock {
  const columnCount = table.rows.reduce((count, row) => Math.max(count, row.length), 0);
  assertWithinLimit('tableCellCount', columnCount * table.rows.length);
  const rows = table.rows
    .map((row) => Array.from({ length: columnCount }, (_, index) => normalizeCell(row[index])))
    .filter((row) => row.some((cell) => cell !== ''));
  return { ...table, rows };
}

function normalizeBlock(block: Block): Block {
  if (block.type === 'table') return normalizeTable(block);
  const text = normalizeText(block.text);
  if (block.type === 'heading') return { ...block, text };
  const boldTerms = block.boldTerms
    .map(normalizeText)
    .filter((term) => term !== '' && text.includes(term));
  return { ...block, text, boldTerms };
}

/** Makes text storable, collapses white space, pads table rows and drops empty blocks. */
export function normalizeBlocks(blocks: Block[]): Block[] {
  const normalizedBlocks = blocks.map(normalizeBlock).filter((block) => getBlockText(block) !== '');
  assertWithinLimit('blockCount', normalizedBlocks.length);
  assertWithinLimit('characterCount', countCharacters(normalizedBlocks));
  return normalizedBlocks;
}

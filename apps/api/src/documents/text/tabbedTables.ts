import type { Block, ParagraphBlock } from '../blocks';

function isTabbedParagraph(block: Block | undefined): block is ParagraphBlock {
  return block?.type === 'paragraph' && /\S *\t/.test(block.text);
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
    rows: hasOneTabPerColumn ? rows : rows.map((row) => row.filter((cell) => cell !== '')),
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

import { getBlockText, type Block, type SourceLocation } from './blocks';

const TARGET_PASSAGE_LENGTH = 1000;

/** Consecutive blocks under one heading and at one location: the unit of search and citation. */
export interface PassageContent {
  /** The nearest heading at or before the passage. */
  heading: string | null;
  location: SourceLocation | null;
  /** One line a block or table row, without the block that `heading` repeats. */
  text: string;
  /** Concatenating the blocks of all passages gives the whole document, headings included. */
  blocks: Block[];
}

function canAppendBlock(passage: PassageContent, block: Block): boolean {
  if (block.type === 'heading' || block.location?.value !== passage.location?.value) return false;
  return (
    passage.text === '' || passage.text.length + getBlockText(block).length <= TARGET_PASSAGE_LENGTH
  );
}

export function splitIntoPassages(blocks: Block[]): PassageContent[] {
  const passages: PassageContent[] = [];
  for (const block of blocks) {
    const previous = passages.at(-1);
    const { location } = block;
    if (block.type === 'heading') {
      passages.push({ heading: block.text, location, text: '', blocks: [block] });
    } else if (previous && canAppendBlock(previous, block)) {
      previous.text += (previous.text === '' ? '' : '\n') + getBlockText(block);
      previous.blocks.push(block);
    } else {
      passages.push({
        heading: previous?.heading ?? null,
        location,
        text: getBlockText(block),
        blocks: [block],
      });
    }
  }
  return passages;
}

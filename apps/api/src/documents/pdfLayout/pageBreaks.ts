import type { Block, ListItemBlock, ParagraphBlock } from '../blocks';
import { joinWrappedText, LOWERCASE_START } from './lineWrapping';

/** A shorter block without final punctuation is a label or a bullet point. */
const MIN_INTERRUPTED_LENGTH = 40;
const UNFINISHED_END = /[\p{L}\d,-]$/u;
const SENTENCE_BOUNDARY = /(?<=[.!?]["”’)]?) (?=\p{Lu})/u;

function isInterrupted(block: Block | undefined): block is ParagraphBlock | ListItemBlock {
  if (block?.type !== 'paragraph' && block?.type !== 'listItem') return false;
  return block.text.length >= MIN_INTERRUPTED_LENGTH && UNFINISHED_END.test(block.text);
}

function isContinuation(block: Block | undefined): block is ParagraphBlock {
  return block?.type === 'paragraph' && LOWERCASE_START.test(block.text);
}

function moveSentenceEnd(
  interrupted: ParagraphBlock | ListItemBlock,
  continuation: ParagraphBlock,
  compoundWords: Set<string>,
): Block[] {
  const [sentenceEnd = ''] = continuation.text.split(SENTENCE_BOUNDARY, 1);
  const boldTerms = [...new Set([...interrupted.boldTerms, ...continuation.boldTerms])];
  return [
    { ...interrupted, text: joinWrappedText([interrupted.text, sentenceEnd], compoundWords) },
    { ...continuation, text: continuation.text.slice(sentenceEnd.length).trim() },
  ]
    .filter((block) => block.text !== '')
    .map((block) => ({
      ...block,
      boldTerms: boldTerms.filter((term) => block.text.includes(term)),
    }));
}

/**
 * Concatenates the columns of all pages, and completes each sentence that a break interrupts. The
 * rest of the paragraph stays on its own page, so that a citation names the right one.
 */
export function joinColumns(columns: Block[][], compoundWords: Set<string>): Block[] {
  const blocks: Block[] = [];
  for (const column of columns) {
    const lastBlock = blocks.at(-1);
    const [firstBlock, ...otherBlocks] = column;
    // A page keeps at least one block, because a page without any is treated as a scan.
    if (isInterrupted(lastBlock) && isContinuation(firstBlock)) {
      const rejoined = [...moveSentenceEnd(lastBlock, firstBlock, compoundWords), ...otherBlocks];
      blocks.splice(-1, 1, ...(rejoined.length > 1 ? rejoined : [lastBlock, firstBlock]));
    } else {
      blocks.push(...column);
    }
  }
  return blocks;
}

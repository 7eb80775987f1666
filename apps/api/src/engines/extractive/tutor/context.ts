import { sumBy } from '../../retrieval/matching';
import type { Sentence } from './sentences';

const BACK_REFERENCE =
  /^((and|but|so|well|when|if|in|after|during|because of|for),? )?(this|that|these|those|it|its|they|their|he|she|his|her|such|thus|therefore|however|instead|then|as a result|in other words|for example|for instance)\b/i;
const LEAD_IN = /[?:]$/;
const MAX_OUTLINE_LENGTH = 400;

/** A paragraph is one level above the list or table that follows it. */
export function getDepth({ block }: Sentence): number {
  if (block.type === 'paragraph' || block.type === 'heading') return -1;
  return block.type === 'listItem' ? block.depth : Infinity;
}

export function isListed({ block, cells }: Sentence): boolean {
  return block.type === 'listItem' || cells !== undefined;
}

export function isProse(sentence: Sentence): boolean {
  return !isListed(sentence) && /(?<![ap]\.m)[.!?]\W*$/.test(sentence.text);
}

/** False for a table row or a line such as "Email: ...", which starts a record of its own. */
export function continuesPrevious(sentence: Sentence): boolean {
  const previous = sentence.siblings[sentence.index - 1];
  if (!previous || sentence.cells) return false;
  return (
    sentence.label === null ||
    sentence.block === previous.block ||
    getDepth(sentence) > getDepth(previous)
  );
}

function findParent(sentence: Sentence): Sentence | undefined {
  const parent = sentence.siblings
    .slice(0, sentence.index)
    .findLast((other) => getDepth(other) < getDepth(sentence));
  return parent && (parent.block.type === 'listItem' || LEAD_IN.test(parent.text))
    ? parent
    : undefined;
}

function listChildren(sentence: Sentence): Sentence[] {
  const following = sentence.siblings.slice(sentence.index + 1);
  const endIndex = following.findIndex((other) => getDepth(other) <= getDepth(sentence));
  return endIndex < 0 ? following : following.slice(0, endIndex);
}

/** Returns the sentences without which `sentence` is incomplete, most needed first. */
export function listContext(sentence: Sentence): Sentence[] {
  const { siblings, index, text, cells } = sentence;
  if (cells) return [];
  return [
    BACK_REFERENCE.test(text) ? siblings[index - 1] : undefined,
    findParent(sentence),
    LEAD_IN.test(text) ? siblings[index + 1] : undefined,
    ...listChildren(sentence),
  ].filter((other) => other !== undefined);
}

/** Returns the whole passage if it is a short list, such as a slide, which reads as one statement. */
export function listShortOutline({ siblings, label }: Sentence): Sentence[] {
  if (label !== null) return [];
  const outline = siblings.filter(
    ({ block }) => !(block.type === 'paragraph' && block.isSpeakerNote),
  );
  const listItemCount = outline.filter(({ block }) => block.type === 'listItem').length;
  const isShort = sumBy(outline, ({ text }) => text.length) <= MAX_OUTLINE_LENGTH;
  return isShort && listItemCount > outline.length / 2 ? outline : [];
}

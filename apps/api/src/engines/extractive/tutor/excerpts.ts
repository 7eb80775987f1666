import { removeDuplicates } from '../../collections';
import type { Passage } from '../../studyEngine';
import type { Sentence } from './sentences';

/** The selected sentences of one passage, in reading order. */
export interface Excerpt {
  passage: Passage;
  sentences: Sentence[];
  /** The sentence that was selected first. */
  bestSentence: Sentence;
}

/** Keeps the order in which the passages were selected. */
export function groupIntoExcerpts(selection: Sentence[]): Excerpt[] {
  return removeDuplicates(selection, ({ passage }) => passage.id).map((bestSentence) => ({
    passage: bestSentence.passage,
    sentences: bestSentence.siblings.filter((sibling) => selection.includes(sibling)),
    bestSentence,
  }));
}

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
  const excerpts = new Map<Passage, Excerpt>();
  for (const sentence of selection) {
    const { passage, siblings } = sentence;
    if (excerpts.has(passage)) continue;
    const sentences = siblings.filter((sibling) => selection.includes(sibling));
    excerpts.set(passage, { passage, sentences, bestSentence: sentence });
  }
  return [...excerpts.values()];
}

import type { Line } from '../schedule/line';
import type { Token } from '../tokens/token';
import type { ItemName } from './itemName';

/** An item's name in a sentence. */
export interface Mention {
  name: ItemName;
  /** The tokens between the previous name, or the start of the sentence, and this name. */
  before: Token[];
  /** The tokens between this name and the next name, or the end of the sentence. */
  after: Token[];
  indexInSentence: number;
  isLastInSentence: boolean;
  sentence: Token[];
  line: Line;
}

/** True if the name is not in the sentence, but in a heading or a sentence before it. */
export function isImplied({ after, sentence }: Mention): boolean {
  return after === sentence;
}

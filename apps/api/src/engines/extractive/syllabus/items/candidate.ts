import { createCitation } from '../../../citations';
import type { Citation } from '../../../studyEngine';
import type { ResolvedDate } from '../../../syllabusDates';
import type { ItemName } from '../mentions/itemName';
import type { Mention } from '../mentions/mention';
import { MAX_LINE_SNIPPET_LENGTH } from '../schedule/line';

/** One statement of a deadline. Several candidates can describe the same item. */
export interface Candidate {
  name: ItemName;
  subtitle?: string | null;
  date: ResolvedDate | null;
  dueTime: string | null;
  /** True if the text says "due" or gives the item its own date, and does not only list it. */
  isExplicit: boolean;
  mention: Mention;
}

/** Cites the row or the line if it is short, and otherwise the sentence. */
export function citeMention({ line, sentence }: Pick<Mention, 'line' | 'sentence'>): Citation {
  const isShort = line.text.length <= MAX_LINE_SNIPPET_LENGTH;
  const text = isShort ? line.text : line.text.slice(sentence[0]?.start, sentence.at(-1)?.end);
  return createCitation(line.passage, line.snippet ?? text);
}

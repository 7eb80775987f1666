import { countInformativeWords } from '../analysis/informativeness';
import type { QuizTerm } from './quizTerms';

const MIN_CLUE_WORDS = 3;

const VAGUE_CLUE_PATTERNS = Object.values({
  appraisal: /^(?:\S+ ){0,3}(?:best|first|last|main|most|only|important|key|next|other|same) /i,
  earlyPronoun: /^(?:\S+ ){0,4}(?:it|they|them|he|she)\b/i,
  shorthand: /[\\[\]{}<>→$`|?…]|\.\.\./,
});
/** A name or a figure in the clue of a general term makes it an example, and no definition. */
const PARTICULAR_DETAIL = /\p{Ll},? \p{Lu}\p{Ll}|\d{2}|\d\.\d/u;

/** Stands in for the question model in a short note or a word list, whose questions it underrates. */
export function hasPlainClue({ term, termKind, clue }: QuizTerm): boolean {
  if (!clue || clue.wording === 'remark') return false;
  const namesThing = termKind === 'noun' || termKind === 'adjective';
  return (
    !(namesThing && (clue.wording === 'clause' || PARTICULAR_DETAIL.test(clue.text))) &&
    countInformativeWords({ term, text: clue.text }) >= MIN_CLUE_WORDS &&
    !VAGUE_CLUE_PATTERNS.some((pattern) => pattern.test(clue.text))
  );
}

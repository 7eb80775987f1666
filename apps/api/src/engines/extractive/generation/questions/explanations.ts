import { formatStatement } from '../cards';
import { isAssertion } from '../text/filters';
import { formatSentence } from '../text/sentences';
import { getWordOverlap } from '../text/words';
import { findNextSentence } from './clues';
import type { ChoiceTerm, QuizTerm } from './quizTerms';

/** The app shows an explanation in a panel over the choices. */
const MAX_LENGTH = 260;
const MIN_CONTRAST_OVERLAP = 0.14;
const MIN_CONTRAST_QUALITY = 0.6;
const EXAMPLE_OPENING = /^For (?:example|instance), /;
const BACK_REFERENCE = /\b(?:former|latter|above)\b|^[“"]/;

function findExample(answer: QuizTerm): string | undefined {
  const text = findNextSentence(answer);
  return EXAMPLE_OPENING.test(text) ? text : undefined;
}

function areCounterparts(answer: QuizTerm, distractor: ChoiceTerm): boolean {
  const getWords = ({ term, text }: ChoiceTerm): string => `${term} ${text}`;
  return getWordOverlap(getWords(answer), getWords(distractor)) >= MIN_CONTRAST_OVERLAP;
}

function writeContrast(answer: QuizTerm, distractor: ChoiceTerm | undefined): string | undefined {
  if (!distractor?.clue || distractor.clue.wording === 'cloze') return undefined;
  if (distractor.quality < MIN_CONTRAST_QUALITY || !areCounterparts(answer, distractor))
    return undefined;
  return `Don’t confuse it with “${distractor.term}”: ${distractor.clue.text}`;
}

/** States the definition, and adds a further fact, an example or the term that is easiest to mix up. */
export function explainTerm(answer: QuizTerm, distractors: ChoiceTerm[]): string {
  const statement = formatSentence(formatStatement(answer), 1);
  const facts = [findExample(answer), answer.elaboration].filter(
    (text) => text && isAssertion(text) && !BACK_REFERENCE.test(text),
  );
  const addition = [...facts, writeContrast(answer, distractors[0])].find(
    (text) => text && statement.length + text.length <= MAX_LENGTH,
  );
  return addition ? `${statement} ${formatSentence(addition, 1)}` : statement;
}

import { formatStatement } from '../cards';
import { isAssertion } from '../text/filters';
import { formatSentence } from '../text/sentences';
import { isConfusable } from './distractors';
import { MIN_RATING } from './draft';
import type { ChoiceTerm, QuizTerm } from './quizTerms';

/** The app shows an explanation in a panel over the choices. */
const MAX_LENGTH = 260;
const EXAMPLE_OPENING = /^For (?:example|instance), /;
const BACK_REFERENCE = /\b(?:former|latter|above)\b|^[“"]/;

function findExample({ line, source }: QuizTerm): string | undefined {
  const index = line.sentences.findIndex((sentence) => sentence.source === source);
  const text = line.sentences[index + 1]?.text ?? '';
  return EXAMPLE_OPENING.test(text) ? text : undefined;
}

function writeContrast(answer: QuizTerm, distractor: ChoiceTerm | undefined): string | undefined {
  if (!distractor?.clue || distractor.clue.wording === 'cloze') return undefined;
  if (distractor.rating < MIN_RATING || !isConfusable(answer, distractor)) return undefined;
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

import { isWeakEvidence } from '../analysis/definition';
import { countInformativeWords } from '../analysis/informativeness';
import { spellsOutAcronym } from '../analysis/terms';
import { formatTerm } from '../cards';
import { formatSentence } from '../text/sentences';
import { countWords, getFirstWord } from '../text/words';
import { formatChoice, formatPlural, formatSingular, isPlural } from './choiceForms';
import { extendDescription, type Clue } from './clues';
import { isConfusable, rankDistractors } from './distractors';
import {
  buildMultipleChoice,
  buildShortAnswer,
  DISTRACTOR_COUNT,
  formatClozePrompt,
  MIN_RATING,
  type ExplainedContent,
  MAX_CHOICE_LENGTH,
  type QuestionContent,
  type QuestionDraft,
} from './draft';
import { explainTerm } from './explanations';
import { revealsTerm } from './giveaways';
import type { ChoiceTerm, QuizTerm } from './quizTerms';

/** Wrong choices come from this many terms on each side of the one that is asked. */
const NEIGHBOR_DISTANCE = 25;
/** Terms beyond this rank are too unlike the answer to be plausible. */
const CANDIDATE_COUNT = 6;
const MAX_CHOICE_LENGTH_RATIO = 2;
const MIN_TYPED_CLUE_WORDS = 4;
const MAX_TYPED_WORDS = 3;
/** "Testing soil samples" and "Site B" are labels that a student would word differently. */
const FREELY_WORDED_TERM = /^\w+ing \w+ \w+s$|^(?!vitamin)\w+ [a-d]$/i;

type QuestionFormat = (
  answer: QuizTerm,
  clue: Clue,
  distractors: ChoiceTerm[],
) => QuestionContent | null;

function writeTermPrompt(answer: QuizTerm, { text, wording }: Clue): string {
  const { context, termKind } = answer;
  if (wording === 'cloze') return formatClozePrompt(text);
  const instructions: Partial<Record<typeof termKind, string>> = {
    year: 'In which year did this happen?',
    person: 'Who is this?',
  };
  const subject = context ? `term from “${context}”` : 'term';
  const instruction = instructions[termKind] ?? `Which ${subject} matches this description?`;
  return `${instruction}\n${formatSentence(extendDescription(answer, text))}`;
}

/** A choice that differs in number from the others, or from the sentence around a blank, stands out. */
const askToChooseTerm: QuestionFormat = (answer, clue, distractors) => {
  const formatNumber =
    clue.wording === 'cloze' && isPlural(answer.term) ? formatPlural : formatSingular;
  const choices = [answer, ...distractors.slice(0, CANDIDATE_COUNT)];
  const arePlural = choices.slice(0, DISTRACTOR_COUNT + 1).every(({ term }) => isPlural(term));
  const [answerChoice = '', ...wrongChoices] = choices.flatMap(
    (choice) => (arePlural ? formatChoice(choice) : formatNumber(choice)) ?? [],
  );
  return buildMultipleChoice(writeTermPrompt(answer, clue), answerChoice, wrongChoices);
};

const askToTypeTerm: QuestionFormat = (answer, clue) => {
  const { term, alias, context, evidence, termKind, rating } = answer;
  // A synonym would be graded as wrong, and a loose description fits many answers.
  const hasOneAnswer =
    !alias &&
    !context &&
    !isWeakEvidence(evidence) &&
    rating >= MIN_RATING &&
    !revealsTerm(clue.text, getFirstWord(term)) &&
    termKind !== 'acronym' &&
    (termKind !== 'name' || answer.line.boldTerms.includes(term)) &&
    !['fragment', 'clause'].includes(clue.wording) &&
    countWords(term) <= MAX_TYPED_WORDS &&
    !FREELY_WORDED_TERM.test(term) &&
    countInformativeWords({ term, text: clue.text }) >= MIN_TYPED_CLUE_WORDS;
  return hasOneAnswer
    ? buildShortAnswer(writeTermPrompt(answer, clue), formatChoice(answer))
    : null;
};

function isParallel(answerClue: Clue, clue: Clue): boolean {
  const lengths = [answerClue.text.length, clue.text.length];
  return (
    clue.wording === answerClue.wording &&
    Math.max(...lengths) <=
      Math.min(MAX_CHOICE_LENGTH, MAX_CHOICE_LENGTH_RATIO * Math.min(...lengths))
  );
}

const askToChooseDefinition: QuestionFormat = (answer, answerClue, distractors) => {
  if (answerClue.wording === 'cloze') return null;
  const definitions = distractors
    .slice(0, CANDIDATE_COUNT)
    .flatMap(({ clue, rating }) =>
      clue && rating >= MIN_RATING && isParallel(answerClue, clue) ? clue.text : [],
    );
  if (definitions.length < DISTRACTOR_COUNT) return null;
  const prompt =
    answer.termKind === 'year'
      ? `What happened in ${answer.term}?`
      : `Which of these best describes “${formatTerm(answer)}”?`;
  return buildMultipleChoice(prompt, answerClue.text, definitions);
};

/** Questions take these formats in turn. */
const FORMAT_CYCLE = [askToChooseTerm, askToChooseDefinition, askToChooseTerm, askToTypeTerm];

function askAboutTerm(
  answer: QuizTerm,
  distractors: ChoiceTerm[],
  cycleIndex: number,
): QuestionContent | null {
  if (!answer.clue) return null;
  const hasCloseChoice = distractors
    .slice(0, DISTRACTOR_COUNT)
    .some((distractor) => isConfusable(answer, distractor));
  const preferredFormat = hasCloseChoice
    ? (FORMAT_CYCLE[cycleIndex] ?? askToTypeTerm)
    : askToTypeTerm;
  for (const askQuestion of new Set([preferredFormat, ...FORMAT_CYCLE])) {
    const content = askQuestion(answer, answer.clue, distractors);
    if (content) return content;
  }
  return null;
}

/**
 * `classTerms` supply the wrong choices that `terms` lack. `keyTerms` have no definition that shows
 * them to be wrong, so they are the last resort.
 */
export function draftTermQuestions(
  terms: QuizTerm[],
  classTerms: ChoiceTerm[],
  keyTerms: ChoiceTerm[],
): QuestionDraft[] {
  return terms.map((answer, index) => {
    const { term, text, source, line, topicName } = answer;
    const isSpelledOut = spellsOutAcronym(text, term);
    const writeContent = (cycleIndex: number): ExplainedContent | null => {
      const neighbors = terms.slice(
        Math.max(0, index - NEIGHBOR_DISTANCE),
        index + NEIGHBOR_DISTANCE,
      );
      const distractors = rankDistractors(answer, neighbors, classTerms);
      // Among choices, the initials would give the answer away.
      const content = isSpelledOut
        ? buildShortAnswer(`What does “${term}” stand for?`, text.replace(/\.$/, ''))
        : (askAboutTerm(answer, distractors, cycleIndex) ??
          askAboutTerm(answer, rankDistractors(answer, distractors, keyTerms), cycleIndex));
      return content && { ...content, explanation: explainTerm(answer, distractors) };
    };
    return {
      source,
      line,
      topicName,
      rating: isSpelledOut ? MIN_RATING : answer.rating,
      writeContent,
    };
  });
}

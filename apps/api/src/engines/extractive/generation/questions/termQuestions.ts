import { rankBy } from '../../../collections';
import { isWeakEvidence } from '../analysis/definition';
import { countInformativeWords } from '../analysis/informativeness';
import { spellsOutAcronym } from '../analysis/terms';
import { formatTerm } from '../cards';
import {
  getClueFeatures,
  getDistractorFeatures,
  listQualityLevels,
} from '../scoring/questionFeatures';
import { formatSentence } from '../text/sentences';
import { countWords, getFirstWord, getTermKey } from '../text/words';
import { formatChoice, formatPlural, formatSingular, isPlural } from './choiceForms';
import { convertToDescription, extendDescription, type Clue } from './clues';
import { isConfusable, rankDistractors } from './distractors';
import {
  buildMultipleChoice,
  buildShortAnswer,
  DISTRACTOR_COUNT,
  formatClozePrompt,
  MAX_CHOICE_LENGTH,
  type QuestionContent,
  type QuestionDraft,
  type QuestionVariant,
} from './draft';
import { explainTerm } from './explanations';
import { revealsTerm, showsInitials } from './giveaways';
import { hasPlainClue } from './plainClues';
import type { ChoiceTerm, QuizTerm } from './quizTerms';

/** Wrong choices come from this many terms on each side of the one that is asked. */
const NEIGHBOR_DISTANCE = 25;
/** Terms beyond this rank are too unlike the answer to be plausible. */
const CANDIDATE_COUNT = 10;
const MAX_CHOICE_LENGTH_RATIO = 2;
const MIN_TYPED_CLUE_WORDS = 4;
const MAX_TYPED_WORDS = 3;
/** "Testing soil samples" and "Site B" are labels that a student would word differently. */
const FREELY_WORDED_TERM = /^\w+ing \w+ \w+s$|^(?!vitamin)\w+ [a-d]$/i;

interface TermQuestion {
  format: string;
  content: QuestionContent | null;
  /** The terms that the wrong choices stand for. */
  distractors: ChoiceTerm[];
}

type QuestionFormat = (answer: QuizTerm, clue: Clue, candidates: ChoiceTerm[]) => TermQuestion;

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
const askToChooseTerm: QuestionFormat = (answer, clue, candidates) => {
  const arePlural = [answer, ...candidates.slice(0, DISTRACTOR_COUNT)].every(({ term }) =>
    isPlural(term),
  );
  const needsPlural = clue.wording === 'cloze' && isPlural(answer.term);
  const formatNumber = needsPlural ? formatPlural : formatSingular;
  const writeChoice = (choice: ChoiceTerm): string =>
    (arePlural ? formatChoice(choice) : formatNumber(choice)) ?? '';
  const distractors = candidates
    .filter((candidate) => writeChoice(candidate) !== '')
    .slice(0, DISTRACTOR_COUNT);
  const prompt = writeTermPrompt(answer, clue);
  const content = buildMultipleChoice(prompt, writeChoice(answer), distractors.map(writeChoice));
  return { format: 'chooseTerm', content, distractors };
};

const askToTypeTerm: QuestionFormat = (answer, clue) => {
  const { term, alias, context, evidence, termKind, line } = answer;
  // A synonym would be graded as wrong, and a loose description fits many answers.
  const hasOneAnswer =
    !alias &&
    !context &&
    !isWeakEvidence(evidence) &&
    !revealsTerm(clue.text, getFirstWord(term)) &&
    termKind !== 'acronym' &&
    (termKind !== 'name' || line.boldTerms.includes(term)) &&
    !['fragment', 'clause'].includes(clue.wording) &&
    countWords(term) <= MAX_TYPED_WORDS &&
    !FREELY_WORDED_TERM.test(term) &&
    countInformativeWords({ term, text: clue.text }) >= MIN_TYPED_CLUE_WORDS;
  const content = hasOneAnswer
    ? buildShortAnswer(writeTermPrompt(answer, clue), formatChoice(answer))
    : null;
  return { format: 'typeTerm', content, distractors: [] };
};

/** A choice that is much longer or shorter than the others stands out. */
function isParallel(description: Clue, other: Clue): boolean {
  const lengths = [description.text.length, other.text.length];
  return (
    (description.wording === 'clause') === (other.wording === 'clause') &&
    Math.max(...lengths) <=
      Math.min(MAX_CHOICE_LENGTH, MAX_CHOICE_LENGTH_RATIO * Math.min(...lengths))
  );
}

const askToChooseDefinition: QuestionFormat = (answer, clue, candidates) => {
  const description = convertToDescription(clue);
  const parallels = candidates.flatMap((candidate) => {
    // A sentence that only uses its term may be true of the answer too.
    const other = candidate.hasCard ? convertToDescription(candidate.clue) : null;
    return description && other && isParallel(description, other)
      ? { ...candidate, clue: other }
      : [];
  });
  const distractors = rankBy(parallels, (candidate) =>
    Number(candidate.clue.wording === description?.wording),
  ).slice(0, DISTRACTOR_COUNT);
  const prompt =
    answer.termKind === 'year'
      ? `What happened in ${answer.term}?`
      : `Which of these best describes “${formatTerm(answer)}”?`;
  const wrongChoices = distractors.map((distractor) => distractor.clue.text);
  const content =
    description && wrongChoices.length === DISTRACTOR_COUNT
      ? buildMultipleChoice(prompt, description.text, wrongChoices)
      : null;
  return { format: 'chooseDefinition', content, distractors };
};

/** Questions take these formats in turn. */
const FORMAT_CYCLE = [askToChooseTerm, askToChooseDefinition, askToChooseTerm, askToTypeTerm];

function listQuestions(
  answer: QuizTerm,
  clue: Clue,
  candidates: ChoiceTerm[],
  cycleIndex: number,
): TermQuestion[] {
  const { term, text } = answer;
  // Among choices, the initials would give the answer away.
  if (spellsOutAcronym(text, term)) {
    const content = buildShortAnswer(`What does “${term}” stand for?`, text.replace(/\.$/, ''));
    return [{ format: 'spellOut', content, distractors: [] }];
  }
  if (answer.termKind === 'acronym' && showsInitials(clue.text, term)) return [];
  const hasCloseChoice = candidates
    .slice(0, DISTRACTOR_COUNT)
    .some((candidate) => isConfusable(answer, candidate));
  const preferredFormat = hasCloseChoice
    ? (FORMAT_CYCLE[cycleIndex] ?? askToTypeTerm)
    : askToTypeTerm;
  return [...new Set([preferredFormat, ...FORMAT_CYCLE])].map((askQuestion) =>
    askQuestion(answer, clue, candidates.slice(0, CANDIDATE_COUNT)),
  );
}

function listVariants(
  answer: QuizTerm,
  clue: Clue,
  candidates: ChoiceTerm[],
  cycleIndex: number,
): QuestionVariant[] {
  const clueFeatures = getClueFeatures(answer, clue);
  const explanation = explainTerm(answer, candidates);
  return listQuestions(answer, clue, candidates, cycleIndex).flatMap(
    ({ format, content, distractors }) => {
      if (!content) return [];
      const features = {
        format: [format, `${format} ${clue.wording}`, `${format} ${answer.termKind}`],
        qualityByFormat: listQualityLevels(answer.quality).map((level) => `${format} ${level}`),
        ...clueFeatures,
        ...(distractors.length > 0 && getDistractorFeatures(answer, distractors, format)),
      };
      return { content: { ...content, explanation }, features };
    },
  );
}

/** A term without a card is sure only if there is nothing else to ask. */
function isSureByRule(answer: QuizTerm, hasCards: boolean): boolean | undefined {
  const { isVocabulary, isTerse } = answer.material.style;
  if (!isTerse) return undefined;
  return (answer.hasCard || !hasCards) && (isVocabulary || hasPlainClue(answer));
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
  const hasCards = terms.some(({ hasCard }) => hasCard);
  return terms.map((answer, index) => {
    const { source, line, topicName, quality } = answer;
    return {
      source,
      line,
      topicName,
      subjectKey: getTermKey(`${answer.term} ${answer.context ?? ''}`),
      isSure: isSureByRule(answer, hasCards),
      quality,
      listVariants: (cycleIndex) => {
        if (!answer.clue) return [];
        const neighbors = terms.slice(
          Math.max(0, index - NEIGHBOR_DISTANCE),
          index + NEIGHBOR_DISTANCE,
        );
        const candidates = rankDistractors(answer, [neighbors, classTerms, keyTerms]);
        return listVariants(answer, answer.clue, candidates, cycleIndex);
      },
    };
  });
}

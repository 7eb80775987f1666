import { randomInt } from 'node:crypto';
import { createCitationValidator } from '../citations';
import { removeDuplicates } from '../collections';
import type {
  Citation,
  ContentSection,
  GeneratedCard,
  GeneratedStudySet,
  StudySetQuestion,
  StudySetRequest,
} from '../studyEngine';
import { containsPhrase, normalizeText } from '../textMatching';

// The limits of the synced records, which the app pushes back after a review.
const MAX_FRONT_LENGTH = 1000;
const MAX_BACK_LENGTH = 4000;
const MAX_TOPIC_NAME_LENGTH = 120;

const MIN_CHOICE_COUNT = 3;
const MAX_CHOICE_COUNT = 5;
const ORDER_DEPENDENT_CHOICE =
  /^(?:all|none|both|neither) (?:of the above|of these|[a-d] (?:and|nor) [a-d])\b/i;
/** The phone grades a short answer by near-exact match. */
export const MAX_SHORT_ANSWER_WORDS = 4;

function isWithinLength(text: string, maxLength: number): boolean {
  return text.trim() !== '' && text.length <= maxLength;
}

function isValidPair(prompt: string, answer: string): boolean {
  return (
    isWithinLength(prompt, MAX_FRONT_LENGTH) &&
    isWithinLength(answer, MAX_BACK_LENGTH) &&
    !containsPhrase(prompt, answer)
  );
}

function isValidCard({ front, back, topicName }: GeneratedCard): boolean {
  return isValidPair(front, back) && isWithinLength(topicName, MAX_TOPIC_NAME_LENGTH);
}

function hasOneCorrectChoice(choices: string[], answer: string): boolean {
  // Symbols count here, so that "2" and "-2" are different choices.
  const distinctChoices = new Set(
    choices.map((choice) => choice.toLowerCase().replace(/^(?:an?|the) |\.$|\s/g, '')),
  );
  return (
    choices.length >= MIN_CHOICE_COUNT &&
    choices.length <= MAX_CHOICE_COUNT &&
    distinctChoices.size === choices.length &&
    !distinctChoices.has('') &&
    !choices.some((choice) => ORDER_DEPENDENT_CHOICE.test(choice)) &&
    choices.includes(answer)
  );
}

function isValidQuestion(question: StudySetQuestion): boolean {
  const { kind, prompt, choices, answer, explanation, topicName } = question;
  const isGradable =
    kind === 'mcq'
      ? hasOneCorrectChoice(choices ?? [], answer)
      : normalizeText(answer) !== '' && answer.split(' ').length <= MAX_SHORT_ANSWER_WORDS;
  return (
    isGradable &&
    isValidPair(prompt, answer) &&
    isWithinLength(explanation, MAX_BACK_LENGTH) &&
    isWithinLength(topicName, MAX_TOPIC_NAME_LENGTH)
  );
}

/** Inserts each choice at a uniformly random index, which makes all orders equally likely. */
function shuffleChoices(question: StudySetQuestion): StudySetQuestion {
  if (question.kind === 'short') return { ...question, choices: null };
  const choices: string[] = [];
  for (const choice of question.choices ?? []) {
    choices.splice(randomInt(choices.length + 1), 0, choice);
  }
  return { ...question, choices };
}

function hasEntries({ points, keyTerms, selfChecks }: ContentSection): boolean {
  return points.length + keyTerms.length + selfChecks.length > 0;
}

export function isEmptyStudySet({ cards, questions, content }: GeneratedStudySet): boolean {
  return cards.length === 0 && questions.length === 0 && !content?.some(hasEntries);
}

/** Drops every entry that is uncited, ungradable, a duplicate, or gives away its answer. */
export function validateStudySet(
  { cards, questions, content }: GeneratedStudySet,
  { materials }: Pick<StudySetRequest, 'materials'>,
): GeneratedStudySet {
  const isValidCitation = createCitationValidator(materials.flatMap(({ passages }) => passages));
  const isCited = (entry: { citation: Citation }): boolean => isValidCitation(entry.citation);

  const validateSection = (section: ContentSection): ContentSection => ({
    heading: section.heading,
    points: removeDuplicates(section.points.filter(isCited), ({ text }) => normalizeText(text)),
    keyTerms: removeDuplicates(section.keyTerms.filter(isCited), ({ term }) => normalizeText(term)),
    selfChecks: section.selfChecks.filter(
      (check) => isCited(check) && isValidPair(check.question, check.answer),
    ),
  });

  return {
    cards: removeDuplicates(cards.filter(isCited).filter(isValidCard), ({ front }) =>
      normalizeText(front),
    ),
    questions: removeDuplicates(questions.filter(isCited).filter(isValidQuestion), ({ prompt }) =>
      normalizeText(prompt),
    ).map(shuffleChoices),
    content: content?.map(validateSection).filter(hasEntries) ?? null,
  };
}

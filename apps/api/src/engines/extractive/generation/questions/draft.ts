import type { StudySetQuestion } from '../../../studyEngine';
import { capitalize } from '../../../titles';
import { MAX_SHORT_ANSWER_WORDS } from '../../../validation/validateStudySet';
import type { Finding } from '../analysis/lines';
import type { Features } from '../scoring/linearModel';
import { formatSentence } from '../text/sentences';
import { countWords } from '../text/words';
import { isGivenAway } from './giveaways';

export const MAX_CHOICE_LENGTH = 150;
export const DISTRACTOR_COUNT = 3;
const MIN_DISTRACTOR_COUNT = 2;

export type QuestionContent = Pick<StudySetQuestion, 'kind' | 'prompt' | 'choices' | 'answer'>;

/** One way to ask, with what the question model needs to judge it. */
export interface QuestionVariant {
  content: QuestionContent & Pick<StudySetQuestion, 'explanation'>;
  features: Features;
}

/** Something that a question could be about. */
export interface QuestionDraft extends Finding {
  topicName: string;
  /** Equal for drafts about the same term or fact, of which a set asks one. */
  subjectKey: string;
  /** Set where a rule decides in place of the question model. False leaves it as a filler. */
  isSure?: boolean;
  /** That of its card, from 0 to 1. Better drafts are tried first. */
  quality: number;
  /**
   * Returns the fair variants, in the order of preference. `cycleIndex` counts the questions since
   * the last short answer, and varies that order.
   */
  listVariants: (cycleIndex: number) => QuestionVariant[];
}

/** The app shows the first line of a prompt as an instruction. */
export function formatClozePrompt(sentence: string): string {
  return `Fill in the blank.\n${formatSentence(sentence)}`;
}

/** The answer is the first choice until the validator shuffles them. */
export function buildMultipleChoice(
  prompt: string,
  answer: string,
  candidates: string[],
): QuestionContent | null {
  const distractors = [...new Set(candidates)].slice(0, DISTRACTOR_COUNT);
  const clue = prompt.slice(prompt.indexOf('\n') + 1);
  if (distractors.length < MIN_DISTRACTOR_COUNT || isGivenAway(clue, answer, distractors))
    return null;
  const choices = [answer, ...distractors].map(capitalize);
  return { kind: 'mcq', prompt, choices, answer: capitalize(answer) };
}

export function buildShortAnswer(prompt: string, answer: string): QuestionContent | null {
  const isTypable =
    countWords(answer) <= MAX_SHORT_ANSWER_WORDS && !/[/,;(]| (?:vs|and|or)\b/.test(answer);
  return isTypable ? { kind: 'short', prompt, choices: null, answer: capitalize(answer) } : null;
}

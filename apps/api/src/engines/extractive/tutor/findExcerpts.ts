import { changesSubject, findEarlierQuestion } from '../../retrieval/followUp';
import type { Keyword, TutorRequest, TutorTurn } from '../../studyEngine';
import { hasEvidence, isDirectAnswer } from './evidence';
import { groupIntoExcerpts, type Excerpt } from './excerpts';
import { isQuotedIn } from './formatExcerpts';
import { getQuestionType, type QuestionType } from './questionTypes';
import { rankSentences } from './rankSentences';
import { selectExplanation, selectFacts } from './selectSentences';
import { splitIntoSentences, type Sentence } from './sentences';

const MAX_ANSWER_LENGTH = 780;
const FOLLOW_UP_FACT_COUNT = 2;

type ExcerptRequest = Omit<TutorRequest, 'onDelta'>;

export interface Findings {
  excerpts: Excerpt[];
  /** False if the excerpts are about the subject, but may not answer the question. */
  isDirectAnswer: boolean;
}

/** True for "why is that" and "tell me more", which add no keyword to the earlier question. */
function asksForMore({ subjects }: ExcerptRequest): boolean {
  return subjects.flat().every(({ role }) => role !== 'own');
}

function getRequestType(request: ExcerptRequest): QuestionType | undefined {
  const { question, history } = request;
  const type = getQuestionType(changesSubject(question) ? findEarlierQuestion(history) : question);
  // "Why is that" asks for a reason and nothing else.
  const asksForTypeOnly = type && !type.prefersDefinition && asksForMore(request);
  return asksForTypeOnly ? { ...type, maxFactCount: FOLLOW_UP_FACT_COUNT } : type;
}

function removeQuotedSentences(sentences: Sentence[], history: TutorTurn[]): Sentence[] {
  const answers = history
    .filter(({ role }) => role === 'assistant')
    .map(({ text }) => text)
    .join('\n');
  const newSentences = sentences.filter((sentence) => !isQuotedIn(answers, sentence));
  return newSentences.length > 0 ? newSentences : sentences;
}

function selectSentences(
  sentences: Sentence[],
  keywords: Keyword[],
  maxLength: number,
  type?: QuestionType,
): Sentence[] {
  const ranking = rankSentences(sentences, keywords, type);
  return type?.maxFactCount
    ? selectFacts(ranking.slice(0, type.maxFactCount), keywords, maxLength)
    : selectExplanation(ranking, keywords, maxLength);
}

/** Selects the sentences that answer a question, or returns null if the passages do not cover it. */
export function findExcerpts(request: ExcerptRequest): Findings | null {
  const { question, history, passages, subjects } = request;
  const sentences = passages.flatMap(splitIntoSentences);
  if (!subjects.every((keywords) => hasEvidence(sentences, keywords, question))) return null;

  const type = getRequestType(request);
  const candidates =
    asksForMore(request) && !type?.maxFactCount
      ? removeQuotedSentences(sentences, history)
      : sentences;
  const selection: Sentence[] = [];
  for (const keywords of subjects) {
    const unselected = candidates.filter((sentence) => !selection.includes(sentence));
    selection.push(
      ...selectSentences(unselected, keywords, MAX_ANSWER_LENGTH / subjects.length, type),
    );
  }
  return {
    excerpts: groupIntoExcerpts(selection),
    isDirectAnswer: subjects.every((keywords) =>
      selection.some((sentence) => isDirectAnswer(sentence, keywords, type)),
    ),
  };
}

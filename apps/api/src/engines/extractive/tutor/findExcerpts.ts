import { findCoursePolicy, type CoursePolicy } from '../../retrieval/coursePolicies';
import { changesSubject, findEarlierQuestion } from '../../retrieval/followUp';
import type { Keyword, TutorRequest, TutorTurn } from '../../studyEngine';
import { findCourseFact } from './courseFacts';
import { hasEvidence, isDirectAnswer } from './evidence';
import { emphasizeSubject, groupIntoExcerpts, type Excerpt } from './excerpts';
import { isQuotedIn } from './formatExcerpts';
import { getQuestionType, type QuestionType } from './questionTypes';
import { rankSentences } from './rankSentences';
import { selectComparison } from './selectComparison';
import { selectClosestLines, selectStatements, type CourseFact } from './selectCourseFact';
import { selectPolicy } from './selectPolicy';
import { selectExplanation, selectFacts } from './selectSentences';
import { splitIntoSentences, type Sentence } from './sentences';

const MAX_ANSWER_LENGTH = 850;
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

function selectExcerpts(
  sentences: Sentence[],
  keywords: Keyword[],
  type?: QuestionType,
): Excerpt[] {
  const ranking = rankSentences(sentences, keywords, type);
  if (type?.maxFactCount)
    return groupIntoExcerpts(selectFacts(ranking, keywords, MAX_ANSWER_LENGTH, type));

  const excerpts = groupIntoExcerpts(selectExplanation(ranking, keywords, MAX_ANSWER_LENGTH, type));
  const asksForTerm = type?.prefersDefinition && keywords.every(({ role }) => role === 'own');
  return asksForTerm ? emphasizeSubject(excerpts, keywords) : excerpts;
}

function findPolicyExcerpts(sentences: Sentence[], policy: CoursePolicy): Findings | null {
  const selection = selectPolicy(sentences, policy);
  return selection.length > 0
    ? { excerpts: groupIntoExcerpts(selection), isDirectAnswer: true }
    : null;
}

function findCourseFactExcerpts(sentences: Sentence[], fact: CourseFact): Findings | null {
  const statements = selectStatements(sentences, fact);
  if (statements.length > 0)
    return { excerpts: groupIntoExcerpts(statements), isDirectAnswer: true };

  const closestLines = selectClosestLines(sentences, fact);
  return closestLines.length > 0
    ? { excerpts: groupIntoExcerpts(closestLines), isDirectAnswer: false }
    : null;
}

/** Selects the sentences that answer a question, or returns null if the passages do not cover it. */
export function findExcerpts(request: ExcerptRequest): Findings | null {
  const { question, history, passages, subjects } = request;
  const sentences = passages.flatMap(splitIntoSentences);
  const type = getRequestType(request);
  const keywords = subjects.flat();
  const listBestFirst = (): Sentence[] =>
    rankSentences(sentences, keywords, type).map(({ sentence }) => sentence);
  const policy = findCoursePolicy(question);
  if (policy) return findPolicyExcerpts(listBestFirst(), policy);
  const courseFact = findCourseFact(keywords, type);
  if (courseFact) return findCourseFactExcerpts(listBestFirst(), courseFact);
  if (!subjects.every((subject) => hasEvidence(sentences, subject, question))) return null;

  const candidates =
    asksForMore(request) && !type?.maxFactCount
      ? removeQuotedSentences(sentences, history)
      : sentences;
  const excerpts =
    subjects.length > 1
      ? selectComparison(candidates, subjects, type)
      : selectExcerpts(candidates, keywords, type);
  const selection = excerpts.flatMap((excerpt) => excerpt.sentences);
  return {
    excerpts,
    isDirectAnswer: subjects.every((subject) =>
      selection.some((sentence) => isDirectAnswer(sentence, subject, question, type)),
    ),
  };
}

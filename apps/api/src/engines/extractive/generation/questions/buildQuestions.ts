import { setImmediate } from 'node:timers/promises';
import { flatMapYielding, rankBy } from '../../../collections';
import { findRequestedTopic, getMaxEntryCount, interleaveTopics } from '../../../selection';
import type { GeneratedQuestion, StudySetRequest } from '../../../studyEngine';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import { citeFinding } from '../analysis/lines';
import type { StudyItem } from '../studyItems';
import { MIN_RATING, type QuestionDraft } from './draft';
import { draftFactQuestions } from './factQuestions';
import { rateConcepts, readCardTerms, type QuizTerm } from './quizTerms';
import { draftTermQuestions } from './termQuestions';
import { draftTrendQuestions } from './trendQuestions';

/** Random variation of the rating, so that a second quiz on the same material differs. */
const RATING_JITTER = 1.5;
const MIN_FALLBACK_RATING = 1;

async function listDrafts(
  analyses: MaterialAnalysis[],
  items: StudyItem[],
  { classCards = [] }: StudySetRequest,
): Promise<QuestionDraft[]> {
  const terms: QuizTerm[][] = [];
  const trendDrafts: QuestionDraft[][] = [];
  for (const analysis of analyses) {
    const conceptLines = new Set(analysis.concepts.map(({ line }) => line));
    terms.push(
      await rateConcepts(
        items.filter(({ line }) => conceptLines.has(line)),
        analysis,
      ),
    );
    for (const { name, lines } of analysis.topics)
      trendDrafts.push(await flatMapYielding(lines, (line) => draftTrendQuestions(line, name)));
  }
  return [
    ...draftTermQuestions(terms.flat(), await flatMapYielding(classCards, readCardTerms)),
    ...draftFactQuestions(items.filter((item) => item.kind !== 'concept')),
    ...trendDrafts.flat(),
  ];
}

async function writeQuestions(
  drafts: QuestionDraft[],
  maxCount: number,
): Promise<GeneratedQuestion[]> {
  const rankedDrafts = rankBy(drafts, ({ rating }) => rating + Math.random() * RATING_JITTER);
  const questions: GeneratedQuestion[] = [];
  for (const draft of interleaveTopics(rankedDrafts)) {
    if (questions.length >= maxCount) break;
    const { explanation, topicName } = draft;
    const content = draft.writeContent(questions.length);
    if (content)
      questions.push({ ...content, explanation, topicName, citation: citeFinding(draft) });
    await setImmediate();
  }
  return questions;
}

/** A set is shorter than requested rather than filled with doubtful questions. */
export async function buildQuestions(
  analyses: MaterialAnalysis[],
  items: StudyItem[],
  request: StudySetRequest,
): Promise<GeneratedQuestion[]> {
  const drafts = (await listDrafts(analyses, items, request)).flatMap((draft) => {
    const topicName = findRequestedTopic(draft.topicName, draft.line.passage.id, request);
    return topicName ? { ...draft, topicName } : [];
  });
  for (let minRating = MIN_RATING; minRating >= MIN_FALLBACK_RATING; minRating -= 1) {
    const questions = await writeQuestions(
      drafts.filter(({ rating }) => rating >= minRating),
      getMaxEntryCount(request),
    );
    if (questions.length > 0) return questions;
  }
  return [];
}

import { flatMapYielding, rankBy } from '../../../collections';
import { findRequestedTopic, getMaxEntryCount, interleaveTopics } from '../../../selection';
import type { StudySetQuestion, StudySetRequest } from '../../../studyEngine';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import { citeFinding } from '../analysis/lines';
import type { StudyItem } from '../studyItems';
import { mentionsTerm } from '../text/words';
import { MIN_FILLER_RATING, MIN_RATING, type QuestionDraft } from './draft';
import { draftFactQuestions } from './factQuestions';
import { findKeyTerms } from './keyTerms';
import { rateConcepts, readCardTerms, type QuizTerm } from './quizTerms';
import { draftTermQuestions } from './termQuestions';
import { draftTrendQuestions } from './trendQuestions';

/** Random variation of the rating, so that a second quiz on the same material differs. */
const RATING_JITTER = 1.5;
/** The less sure a question is, the shorter a set must be for it to fill in. */
const FILLER_TIERS = [
  { minRating: MIN_FILLER_RATING, maxRating: MIN_RATING, setSize: 5 },
  { minRating: 1.5, maxRating: MIN_FILLER_RATING, setSize: 2 },
];
/** With this many sure terms, a set needs no filler. */
const SUFFICIENT_TERM_COUNT = 10;
/** Bounds the work on a long glossary whose terms allow no fair question. */
const MAX_DRAFTS_PER_QUESTION = 10;

async function flatMapAnalyses<Result>(
  analyses: MaterialAnalysis[],
  listResults: (analysis: MaterialAnalysis) => Promise<Result[]>,
): Promise<Result[]> {
  return (await Promise.all(analyses.map(listResults))).flat();
}

function rateOwnConcepts(items: StudyItem[], analysis: MaterialAnalysis): Promise<QuizTerm[]> {
  const conceptLines = new Set(analysis.concepts.map(({ line }) => line));
  return rateConcepts(
    items.filter(({ line }) => conceptLines.has(line)),
    analysis,
  );
}

function selectDrafts(drafts: QuestionDraft[], request: StudySetRequest): QuestionDraft[] {
  return drafts.flatMap((draft) => {
    const topicName = findRequestedTopic(draft.topicName, draft.line.passage.id, request);
    return topicName ? { ...draft, topicName } : [];
  });
}

/** Asks once about a sentence, since a second question would show the answer to the first. */
function appendQuestions(
  questions: StudySetQuestion[],
  drafts: QuestionDraft[],
  maxCount: number,
): void {
  for (const draft of drafts.slice(0, MAX_DRAFTS_PER_QUESTION * maxCount)) {
    if (questions.length >= maxCount) return;
    const cycleIndex =
      questions.length - 1 - questions.findLastIndex(({ kind }) => kind === 'short');
    const content = draft.writeContent(cycleIndex);
    const citation = citeFinding(draft);
    const isRepeat = questions.some(
      (question) =>
        question.citation.snippet === citation.snippet &&
        (draft.rating < MIN_RATING || mentionsTerm(question.prompt, content?.answer ?? '')),
    );
    if (content && !isRepeat) questions.push({ ...content, topicName: draft.topicName, citation });
  }
}

export async function buildQuestions(
  analyses: MaterialAnalysis[],
  items: StudyItem[],
  request: StudySetRequest,
): Promise<StudySetQuestion[]> {
  const terms = await flatMapAnalyses(analyses, (analysis) => rateOwnConcepts(items, analysis));
  const classTerms = await flatMapYielding(request.classCards ?? [], readCardTerms);
  const maxCount = getMaxEntryCount(request);
  const isSparse =
    terms.filter(({ rating }) => rating >= MIN_RATING).length < SUFFICIENT_TERM_COUNT;
  const keyTerms =
    isSparse || request.type === 'drill' ? await Promise.all(analyses.map(findKeyTerms)) : [];
  const drafts = selectDrafts(
    [
      ...draftTermQuestions(
        [...terms, ...keyTerms.flatMap(({ clozes }) => clozes)],
        classTerms,
        keyTerms.flatMap(({ choices }) => choices),
      ),
      ...draftFactQuestions(items.filter((item) => item.kind !== 'concept')),
      ...(await flatMapAnalyses(analyses, draftTrendQuestions)),
    ],
    request,
  );

  const questions: StudySetQuestion[] = [];
  const sureDrafts = rankBy(
    drafts.filter(({ rating }) => rating >= MIN_RATING),
    ({ rating }) => rating + Math.random() * RATING_JITTER,
  );
  appendQuestions(questions, interleaveTopics(sureDrafts), maxCount);
  for (const { minRating, maxRating, setSize } of FILLER_TIERS) {
    const fillers = drafts.filter(({ rating }) => rating >= minRating && rating < maxRating);
    appendQuestions(
      questions,
      rankBy(fillers, ({ rating }) => rating),
      Math.min(maxCount, setSize),
    );
  }
  return questions;
}

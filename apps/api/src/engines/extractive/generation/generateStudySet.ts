import { setImmediate } from 'node:timers/promises';
import { flatMapYielding, rankBy, removeDuplicates, restoreOrder } from '../../collections';
import { getMaxEntryCount, interleaveTopics, isRequestedTopic } from '../../selection';
import type {
  GeneratedCard,
  GeneratedQuestion,
  GeneratedStudySet,
  StudySetRequest,
} from '../../studyEngine';
import { analyzeMaterial, type MaterialAnalysis } from './analysis/analyzeMaterial';
import { buildCard } from './cards';
import { buildGuide, buildSummary } from './content';
import { readCardTerms } from './distractors';
import { buildQuestion } from './questions';
import { listItemsBySection, type StudyItem } from './studyItems';
import { getTermKey } from './text/words';

/** Wrong choices come from this many items on each side of the one that is asked. */
const NEIGHBOR_DISTANCE = 25;
/** Random variation of importance, so that a second quiz on the same material differs. */
const IMPORTANCE_JITTER = 2;

function getItemKey(item: StudyItem): string {
  return getTermKey(item.kind === 'concept' ? `${item.term} ${item.context ?? ''}` : item.prompt);
}

/** A term that several materials define is kept where it is most important. */
function listStudyItems(analyses: MaterialAnalysis[]): StudyItem[] {
  const items = analyses.flatMap((analysis) =>
    listItemsBySection(analysis, analysis.topics)
      .flatMap((topic) => topic.items)
      .toSorted((left, right) => left.line.index - right.line.index),
  );
  const rankedItems = rankBy(items, (item) => item.importance);
  return restoreOrder(removeDuplicates(rankedItems, getItemKey), items);
}

function buildCards(items: StudyItem[], request: StudySetRequest): Promise<GeneratedCard[]> {
  const rankedItems = interleaveTopics(rankBy(items, (item) => item.importance));
  const selectedItems = rankedItems.slice(0, getMaxEntryCount(request));
  return flatMapYielding(restoreOrder(selectedItems, items), (item) => [buildCard(item)]);
}

async function buildQuestions(
  items: StudyItem[],
  request: StudySetRequest,
): Promise<GeneratedQuestion[]> {
  const requestedItems = items.filter((item) => isRequestedTopic(item.topicName, request));
  const rankedItems = rankBy(
    requestedItems,
    (item) => item.importance + Math.random() * IMPORTANCE_JITTER,
  );
  const classTerms = await flatMapYielding(request.classCards ?? [], readCardTerms);
  const questions: GeneratedQuestion[] = [];
  for (const item of interleaveTopics(rankedItems)) {
    if (questions.length >= getMaxEntryCount(request)) break;
    const index = items.indexOf(item);
    const neighbors = items.slice(
      Math.max(0, index - NEIGHBOR_DISTANCE),
      index + NEIGHBOR_DISTANCE,
    );
    const question = buildQuestion(item, {
      neighbors,
      classTerms,
      questionIndex: questions.length,
    });
    if (question) questions.push(question);
    await setImmediate();
  }
  return questions;
}

export async function generateStudySet(request: StudySetRequest): Promise<GeneratedStudySet> {
  const analyses: MaterialAnalysis[] = [];
  for (const material of request.materials) analyses.push(await analyzeMaterial(material));

  const studySet: GeneratedStudySet = { cards: [], questions: [], content: null };
  if (request.type === 'summary' || request.type === 'guide') {
    const buildContent = request.type === 'guide' ? buildGuide : buildSummary;
    studySet.content = [];
    for (const analysis of analyses)
      studySet.content = studySet.content.concat(await buildContent(analysis));
  } else if (request.type === 'flashcards') {
    studySet.cards = await buildCards(listStudyItems(analyses), request);
  } else {
    studySet.questions = await buildQuestions(listStudyItems(analyses), request);
  }
  return studySet;
}

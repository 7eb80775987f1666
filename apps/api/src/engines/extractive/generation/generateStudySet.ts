import { flatMapYielding, rankBy, removeDuplicates, restoreOrder } from '../../collections';
import { getMaxEntryCount, interleaveTopics } from '../../selection';
import type { GeneratedCard, GeneratedStudySet, StudySetRequest } from '../../studyEngine';
import { analyzeMaterial, type MaterialAnalysis } from './analysis/analyzeMaterial';
import { buildCard } from './cards';
import { buildGuide } from './content/guide';
import { buildSummary } from './content/summary';
import { buildQuestions } from './questions/buildQuestions';
import { listItemsBySection, type StudyItem } from './studyItems';
import { getTermKey } from './text/words';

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
    studySet.questions = await buildQuestions(analyses, listStudyItems(analyses), request);
  }
  return studySet;
}

import { flatMapYielding, rankBy, restoreOrder } from '../../collections';
import { getMaxEntryCount, interleaveTopics } from '../../selection';
import type { GeneratedCard, GeneratedStudySet, StudySetRequest } from '../../studyEngine';
import { analyzeMaterial, type MaterialAnalysis } from './analysis/analyzeMaterial';
import { buildCard } from './cards';
import { buildGuide } from './content/guide';
import { buildSummary } from './content/summary';
import { buildQuestions } from './questions/buildQuestions';
import { listDrafts } from './questions/listDrafts';
import { listStudyItems, type StudyItem } from './studyItems';

function buildCards(items: StudyItem[], request: StudySetRequest): Promise<GeneratedCard[]> {
  const rankedItems = interleaveTopics(rankBy(items, (item) => item.quality));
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
    studySet.questions = buildQuestions(
      await listDrafts(analyses, listStudyItems(analyses), request),
      request,
    );
  }
  return studySet;
}

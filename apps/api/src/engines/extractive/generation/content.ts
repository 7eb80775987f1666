import { flatMapYielding, rankBy } from '../../collections';
import type { ContentSection } from '../../studyEngine';
import type { MaterialAnalysis } from './analysis/analyzeMaterial';
import { buildCard } from './cards';
import { selectKeyPoints } from './keyPoints';
import { listItemsBySection, type StudyItem } from './studyItems';

const MAX_CONCEPT_CHECK_COUNT = 3;

function listKeyTerms(items: StudyItem[]): ContentSection['keyTerms'] {
  return items
    .filter((item) => item.kind === 'concept')
    .map(buildCard)
    .map(({ front, back, citation }) => ({ term: front, definition: back, citation }));
}

/** Asks for the most important concepts, and for every fact, since no key term covers those. */
function listSelfChecks(items: StudyItem[]): ContentSection['selfChecks'] {
  const concepts = items.filter((item) => item.kind === 'concept');
  const mainConcepts = rankBy(concepts, (concept) => concept.importance).slice(0, MAX_CONCEPT_CHECK_COUNT);
  return [...mainConcepts, ...items.filter((item) => item.kind !== 'concept')].map((item) => {
    const { front, back, citation } = buildCard(item);
    const question = item.kind === 'concept' ? `How would you explain “${front}” in your own words?` : front;
    return { question, answer: back, citation };
  });
}

/** The key points under each of the material's main headings. */
export function buildSummary(analysis: MaterialAnalysis): Promise<ContentSection[]> {
  const itemsBySection = listItemsBySection(analysis, analysis.sections);
  return flatMapYielding(analysis.sections, (section, index) => {
    const points = selectKeyPoints(section, itemsBySection[index] ?? [], analysis.style);
    return [{ heading: section.name, points, keyTerms: [], selfChecks: [] }];
  });
}

/** Key points, key terms and self-check questions for each topic. */
export function buildGuide(analysis: MaterialAnalysis): Promise<ContentSection[]> {
  const itemsByTopic = listItemsBySection(analysis, analysis.topics);
  return flatMapYielding(analysis.topics, (topic, index) => {
    const items = itemsByTopic[index] ?? [];
    const keyTerms = listKeyTerms(items);
    const termSnippets = new Set(keyTerms.map(({ citation }) => citation.snippet));
    const points = selectKeyPoints(topic, [], analysis.style).filter(({ citation }) => !termSnippets.has(citation.snippet));
    return [{ heading: topic.name, points, keyTerms, selfChecks: listSelfChecks(items) }];
  });
}

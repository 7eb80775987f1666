import { flatMapYielding, rankBy } from '../../collections';
import type { ContentSection } from '../../studyEngine';
import type { MaterialAnalysis } from './analysis/analyzeMaterial';
import { buildCard } from './cards';
import { findClaims, restateItem, selectKeyPoints } from './keyPoints';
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
  const mainConcepts = rankBy(concepts, (concept) => concept.importance).slice(
    0,
    MAX_CONCEPT_CHECK_COUNT,
  );
  return [...mainConcepts, ...items.filter((item) => item.kind !== 'concept')].map((item) => {
    const { front, back, citation } = buildCard(item);
    const question =
      item.kind === 'concept' ? `How would you explain “${front}” in your own words?` : front;
    return { question, answer: back, citation };
  });
}

/** The key points under each of the material's main headings. */
export function buildSummary(analysis: MaterialAnalysis): Promise<ContentSection[]> {
  return flatMapYielding(listItemsBySection(analysis, analysis.sections), (section) => {
    const candidates = [...section.items.map(restateItem), ...findClaims(section, analysis.style)];
    return [
      {
        heading: section.name,
        points: selectKeyPoints(candidates, section),
        keyTerms: [],
        selfChecks: [],
      },
    ];
  });
}

/** Key points, key terms and self-check questions for each topic. */
export function buildGuide(analysis: MaterialAnalysis): Promise<ContentSection[]> {
  return flatMapYielding(listItemsBySection(analysis, analysis.topics), (topic) => [
    {
      heading: topic.name,
      points: selectKeyPoints(findClaims(topic, analysis.style), topic),
      keyTerms: listKeyTerms(topic.items),
      selfChecks: listSelfChecks(topic.items),
    },
  ]);
}

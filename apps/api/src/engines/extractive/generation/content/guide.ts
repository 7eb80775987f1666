import { groupBy, rankBy } from '../../../collections';
import type { ContentSection } from '../../../studyEngine';
import type { MaterialAnalysis } from '../analysis/analyzeMaterial';
import { citeFinding } from '../analysis/lines';
import { buildCard, formatStatement } from '../cards';
import { listItemsBySection, type ConceptItem, type StudyItem } from '../studyItems';
import { getHeadStem, mentionsTerm } from '../text/words';
import { listClaimPoints, selectKeyPoints } from './keyPoints';

const MAX_COMPARISON_COUNT = 2;
const MAX_CONCEPT_CHECK_COUNT = 3;
const MAX_FACT_CHECK_COUNT = 8;

type SelfCheck = ContentSection['selfChecks'][number];

const QUESTION_WRITERS: Record<StudyItem['kind'], (front: string) => string> = {
  concept: (front) => `How would you explain “${front}” in your own words?`,
  list: (front) => `List from memory: ${front}`,
  property: (front) => `What do you recall about “${front}”?`,
  cloze: (front) => `Fill in the blank: ${front}`,
  question: (front) => front,
};

function joinParagraphs(text: string): string {
  return text.replaceAll('\n\n', ' ');
}

function askToRecall(item: StudyItem): SelfCheck {
  const { front, back, citation } = buildCard(item);
  return { question: QUESTION_WRITERS[item.kind](front), answer: joinParagraphs(back), citation };
}

/** Pairs terms that have the same main noun, as "fixed cost" and "variable cost" do. */
function listContrastingPairs(concepts: ConceptItem[]): [ConceptItem, ConceptItem][] {
  const compounds = concepts.filter(({ term }) => term.includes(' '));
  return [...groupBy(compounds, ({ term }) => getHeadStem(term)).values()].flatMap(
    ([first, ...others]): [ConceptItem, ConceptItem][] => {
      if (!first) return [];
      const [second] = rankBy(others, ({ line }) => -Math.abs(line.index - first.line.index));
      if (!second || mentionsTerm(first.term, second.term) || mentionsTerm(second.term, first.term))
        return [];
      return [[first, second]];
    },
  );
}

function askToCompare(pair: [ConceptItem, ConceptItem]): SelfCheck {
  const [first, second] = pair[0].line.index <= pair[1].line.index ? pair : [pair[1], pair[0]];
  return {
    question: `What is the difference between “${first.term}” and “${second.term}”?`,
    answer: [...new Set([first, second].map(formatStatement))].join('\n'),
    citation: citeFinding(first),
  };
}

/** Asks about the most important concepts, and about the facts, since no key term covers those. */
function listSelfChecks(items: StudyItem[]): SelfCheck[] {
  const concepts = rankBy(
    items.filter((item) => item.kind === 'concept'),
    ({ quality }) => quality,
  );
  const pairs = listContrastingPairs(concepts).slice(0, MAX_COMPARISON_COUNT);
  const otherConcepts = concepts
    .filter((concept) => !pairs.flat().includes(concept))
    .slice(0, MAX_CONCEPT_CHECK_COUNT - pairs.length);
  const facts = items.filter((item) => item.kind !== 'concept').slice(0, MAX_FACT_CHECK_COUNT);
  return [...pairs.map(askToCompare), ...[...otherConcepts, ...facts].map(askToRecall)];
}

function listKeyTerms(items: StudyItem[]): ContentSection['keyTerms'] {
  return items
    .filter((item) => item.kind === 'concept')
    .map(buildCard)
    .map(({ front, back, citation }) => ({
      term: front,
      definition: joinParagraphs(back),
      citation,
    }));
}

/** Key points, key terms and self-check questions for each topic. */
export async function buildGuide(analysis: MaterialAnalysis): Promise<ContentSection[]> {
  const content: ContentSection[] = [];
  for (const topic of listItemsBySection(analysis, analysis.topics)) {
    content.push({
      heading: topic.name,
      points: selectKeyPoints(await listClaimPoints(topic, topic.items, analysis.style), topic),
      keyTerms: listKeyTerms(topic.items),
      selfChecks: listSelfChecks(topic.items),
    });
  }
  return content;
}

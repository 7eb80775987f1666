import { groupBy, rankBy, removeDuplicates, restoreOrder } from '../../collections';
import type { MaterialAnalysis, RatedFact } from './analysis/analyzeMaterial';
import type { Concept } from './analysis/concepts';
import type { MaterialText } from './analysis/materialText';
import type { Section } from './analysis/outline';
import { getTermKey } from './text/words';

/** One thing to learn. It becomes a card, a question or an entry of a guide. */
export type StudyItem = (({ kind: 'concept' } & Concept) | RatedFact) & {
  topicName: string;
  material: MaterialText;
};
export type ConceptItem = StudyItem & { kind: 'concept' };

export interface StudySection extends Section {
  /** In reading order. */
  items: StudyItem[];
}

export function listItemsBySection(
  material: MaterialAnalysis,
  sections: Section[],
): StudySection[] {
  const { concepts, facts } = material;
  const findingsByLine = groupBy(
    [...concepts.map((concept) => ({ ...concept, kind: 'concept' as const })), ...facts],
    (finding) => finding.line,
  );
  return sections.map(({ name, lines }) => {
    const findings = lines.flatMap((line) => findingsByLine.get(line) ?? []);
    return {
      name,
      lines,
      items: findings.map((finding) => ({ ...finding, topicName: name, material })),
    };
  });
}

function getItemKey(item: StudyItem): string {
  return getTermKey(item.kind === 'concept' ? `${item.term} ${item.context ?? ''}` : item.prompt);
}

/** A term that several materials define is kept where its card is best. */
export function listStudyItems(analyses: MaterialAnalysis[]): StudyItem[] {
  const items = analyses.flatMap((analysis) =>
    listItemsBySection(analysis, analysis.topics)
      .flatMap((topic) => topic.items)
      .toSorted((left, right) => left.line.index - right.line.index),
  );
  const rankedItems = rankBy(items, (item) => item.quality);
  return restoreOrder(removeDuplicates(rankedItems, getItemKey), items);
}

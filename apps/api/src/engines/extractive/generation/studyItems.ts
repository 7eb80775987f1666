import { groupBy } from '../../collections';
import type { MaterialAnalysis } from './analysis/analyzeMaterial';
import type { Concept } from './analysis/concepts';
import type { Fact } from './analysis/facts';
import type { Section } from './analysis/outline';

const FACT_IMPORTANCE: Record<Fact['kind'], number> = {
  question: 4.5,
  list: 4,
  property: 3.5,
  cloze: 1,
};

/** One thing to learn. It becomes a card, a question or an entry of a guide. */
export type StudyItem = (({ kind: 'concept' } & Concept) | Fact) & {
  topicName: string;
  importance: number;
};
export type ConceptItem = StudyItem & { kind: 'concept' };

export interface StudySection extends Section {
  /** In reading order. */
  items: StudyItem[];
}

export function listItemsBySection(
  { concepts, facts }: MaterialAnalysis,
  sections: Section[],
): StudySection[] {
  const findingsByLine = groupBy(
    [
      ...concepts.map((concept) => ({ ...concept, kind: 'concept' as const })),
      ...facts.map((fact) => ({ ...fact, importance: FACT_IMPORTANCE[fact.kind] })),
    ],
    (finding) => finding.line,
  );
  return sections.map(({ name, lines }) => {
    const findings = lines.flatMap((line) => findingsByLine.get(line) ?? []);
    return { name, lines, items: findings.map((finding) => ({ ...finding, topicName: name })) };
  });
}

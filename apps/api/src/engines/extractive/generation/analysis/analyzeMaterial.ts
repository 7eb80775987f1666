import { flatMapYielding } from '../../../collections';
import type { StudySetRequest } from '../../../studyEngine';
import { getMaterialTitle } from '../../../titles';
import { getFactFeatures } from '../scoring/cardFeatures';
import { predictCardQuality } from '../scoring/cardQuality';
import { outlineMaterial } from '../topics/outlineMaterial';
import { findClozes } from './clozes';
import { findConcepts, type Concept } from './concepts';
import { findFacts, isMarkedQuestion, type Fact } from './facts';
import { readMaterialText, type MaterialText } from './materialText';
import type { Section } from './outline';

/** A brief material with fewer concepts and facts than this also gets fill-in-the-blank facts. */
const MIN_FINDING_COUNT = 3;
const MIN_FACT_QUALITY = 0.45;

export type RatedFact = Fact & Pick<Concept, 'quality'>;

export interface MaterialAnalysis extends MaterialText {
  concepts: Concept[];
  facts: RatedFact[];
  /** The parts of a summary. */
  sections: Section[];
  topics: Section[];
}

export async function analyzeMaterial({
  fileName,
  passages,
}: StudySetRequest['materials'][number]): Promise<MaterialAnalysis> {
  const material = await readMaterialText(passages);
  const { lines, style } = material;
  const rateFact = (fact: Fact): RatedFact => ({
    ...fact,
    quality: predictCardQuality(getFactFeatures(fact, material)),
  });
  const isWorthKeeping = (fact: RatedFact): boolean =>
    style.isTerse || isMarkedQuestion(fact) || fact.quality >= MIN_FACT_QUALITY;
  const concepts = await findConcepts(material);
  const statedFacts = await flatMapYielding(lines, (line) =>
    findFacts(line, style).map(rateFact).filter(isWorthKeeping),
  );
  const findings = [...concepts, ...statedFacts];
  const needsClozes = style.isBrief && !style.isSpoken && findings.length < MIN_FINDING_COUNT;
  const clozes = needsClozes ? await findClozes(lines, findings) : [];
  const facts = [...statedFacts, ...clozes.map(rateFact)];

  const title = getMaterialTitle(fileName, passages);
  return {
    ...material,
    concepts,
    facts,
    ...(await outlineMaterial(lines, title, { concepts, facts })),
  };
}

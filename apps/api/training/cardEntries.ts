import { findClozes } from '../src/engines/extractive/generation/analysis/clozes';
import { findConceptCandidates } from '../src/engines/extractive/generation/analysis/conceptCandidates';
import { findFacts } from '../src/engines/extractive/generation/analysis/facts';
import { readMaterialText } from '../src/engines/extractive/generation/analysis/materialText';
import {
  formatConcept,
  formatFact,
  type CardSides,
} from '../src/engines/extractive/generation/cards';
import {
  getConceptFeatures,
  getFactFeatures,
} from '../src/engines/extractive/generation/scoring/cardFeatures';
import type { Material } from '../evaluation/dataset';
import type { Entry } from './verdicts';

function joinSides({ front, back }: CardSides): string {
  return `${front} => ${back}`;
}

/** Lists every card that the rules propose, whatever the card model's present weights. */
export async function listCardEntries({ passages }: Material): Promise<Entry[]> {
  const material = await readMaterialText(passages);
  const { lines, style } = material;
  const candidates = (await findConceptCandidates(material)).flat();
  const facts = [
    ...lines.flatMap((line) => findFacts(line, style)),
    ...(await findClozes(lines, [])),
  ];
  return [
    ...candidates.map((candidate) => ({
      text: joinSides(formatConcept(candidate)),
      features: getConceptFeatures(candidate, material),
    })),
    ...facts.map((fact) => ({
      text: joinSides(formatFact(fact)),
      features: getFactFeatures(fact, material),
    })),
  ];
}

import { flatMapYielding } from '../../../collections';
import type { StudySetRequest } from '../../../studyEngine';
import { getMaterialTitle } from '../../../titles';
import { outlineMaterial } from '../topics/outlineMaterial';
import { findClozes } from './clozes';
import { selectConcepts, type Concept } from './concepts';
import type { Definition } from './definition';
import { findFacts, type Fact } from './facts';
import { findLayoutDefinition } from './layoutDefinitions';
import { isProse, readLines, type Line } from './lines';
import type { Section } from './outline';
import { findSentenceDefinitions } from './sentenceDefinitions';
import { detectStyle, type MaterialStyle } from './style';

/** A brief material with fewer concepts and facts than this also gets fill-in-the-blank facts. */
const MIN_FINDING_COUNT = 3;

export interface MaterialAnalysis {
  style: MaterialStyle;
  concepts: Concept[];
  facts: Fact[];
  /** The parts of a summary. */
  sections: Section[];
  topics: Section[];
}

function findDefinitions(line: Line, style: MaterialStyle): Definition[] {
  const layoutDefinition = findLayoutDefinition(line, style);
  if (!layoutDefinition) return findSentenceDefinitions(line);
  const isWholeLine = layoutDefinition.evidence === 'explicit' && !isProse(line);
  return isWholeLine ? [layoutDefinition] : [layoutDefinition, ...findSentenceDefinitions(line)];
}

export async function analyzeMaterial({
  fileName,
  passages,
}: StudySetRequest['materials'][number]): Promise<MaterialAnalysis> {
  const lines = await readLines(passages);
  const style = detectStyle(lines);
  const definitions = await flatMapYielding(lines, (line) => findDefinitions(line, style));
  const concepts = await selectConcepts(definitions, lines, style);
  const statedFacts = await flatMapYielding(lines, (line) => findFacts(line, style));
  const findings = [...concepts, ...statedFacts];
  const needsClozes = style.isBrief && !style.isSpoken && findings.length < MIN_FINDING_COUNT;
  const facts = needsClozes
    ? [...statedFacts, ...(await findClozes(lines, findings))]
    : statedFacts;

  const title = getMaterialTitle(fileName, passages);
  return { style, concepts, facts, ...(await outlineMaterial(lines, title, { concepts, facts })) };
}

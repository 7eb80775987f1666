import type { Block } from '../src/documents/blocks';
import { analyzeMaterial } from '../src/engines/extractive/generation/analysis/analyzeMaterial';
import { readLines } from '../src/engines/extractive/generation/analysis/lines';
import { buildPassages } from './blocks';
import { buildStudySetRequest } from './studySets';

export function buildLines(...blocks: Block[]) {
  return readLines(buildPassages(blocks));
}

export function analyzeBlocks(...blocks: Block[]) {
  return analyzeMaterial(buildStudySetRequest(blocks).materials[0]);
}

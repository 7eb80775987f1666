import { z } from 'zod';
import type { Features } from '../src/engines/extractive/generation/scoring/linearModel';
import type { Example } from './fitModel';

const TARGETS = { excellent: 1, keep: 0.75, delete: 0 };

/** For each file name, the verdict on the text of each card or question. */
export const verdictsSchema = z.record(
  z.string(),
  z.record(z.string(), z.enum(['excellent', 'keep', 'delete'])),
);
export type Verdicts = z.infer<typeof verdictsSchema>;

/** A card or a question that a material could give. */
export interface Entry {
  text: string;
  features: Features;
}

/** A file is named "SOURCE__TITLE". Entries without a verdict are left out. */
export function listJudgedExamples(
  fileName: string,
  entries: Entry[],
  verdicts: Verdicts,
): Example[] {
  const verdictsByText = new Map(Object.entries(verdicts[fileName] ?? {}));
  const sourceName = fileName.replace(/__.*/, '');
  return entries.flatMap(({ text, features }) => {
    const verdict = verdictsByText.get(text);
    return verdict ? { features, sourceName, target: TARGETS[verdict], sampleWeight: 1 } : [];
  });
}

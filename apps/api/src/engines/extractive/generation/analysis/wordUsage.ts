import { flatMapYielding } from '../../../collections';
import { getStems } from '../text/words';
import type { Line } from './lines';

/** How often a material uses its words. */
export interface WordUsage {
  stemCounts: Map<string, number>;
  /** Keyed by two adjacent stems. */
  pairCounts: Map<string, number>;
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export async function countWordUsage(lines: Line[]): Promise<WordUsage> {
  const usage: WordUsage = { stemCounts: new Map(), pairCounts: new Map() };
  await flatMapYielding(lines, ({ text }) => {
    const stems = getStems(text);
    for (const [index, stem] of stems.entries()) {
      incrementCount(usage.stemCounts, stem);
      if (index > 0) incrementCount(usage.pairCounts, `${stems[index - 1] ?? ''} ${stem}`);
    }
    return [];
  });
  return usage;
}

/** For a phrase of more than two `stems`, returns the count of its rarest pair. */
export function countUses({ stemCounts, pairCounts }: WordUsage, stems: string[]): number {
  const [firstStem = '', ...laterStems] = stems;
  if (laterStems.length === 0) return stemCounts.get(firstStem) ?? 0;
  return Math.min(
    ...laterStems.map((stem, index) => pairCounts.get(`${stems[index] ?? ''} ${stem}`) ?? 0),
  );
}

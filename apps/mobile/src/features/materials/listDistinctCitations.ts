import type { Citation } from '../../api/generatedApi';
import { groupBy } from '../../lib/collections';

/** Keeps the first citation of each page, slide or time, since the others would have identical chips. */
export function listDistinctCitations(citations: Citation[]): Citation[] {
  const groups = groupBy(
    citations,
    ({ materialId, location }) => `${materialId}/${location?.value}`,
  );
  return [...groups.values()].flatMap((group) => group.slice(0, 1));
}

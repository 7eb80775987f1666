import type { Keyword } from '../studyEngine';

const RELATED_TERM_STRENGTH = 0.7;

export function sumBy<Item>(
  items: Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

export function listAllTerms({ terms, relatedTerms }: Keyword): string[] {
  return [...terms, ...relatedTerms];
}

export function listRequiredKeywords(keywords: Keyword[]): Keyword[] {
  return keywords.filter(({ role }) => role !== 'optional');
}

export function isInMaterial(keyword: Keyword): boolean {
  return listAllTerms(keyword).length > 0;
}

/** Returns 1 if `terms` has the keyword, less if it has a related term, and otherwise 0. */
export function getMatchStrength(keyword: Keyword, terms: string[]): number {
  if (keyword.terms.some((term) => terms.includes(term))) return 1;
  return keyword.relatedTerms.some((term) => terms.includes(term)) ? RELATED_TERM_STRENGTH : 0;
}

/** Returns the mean of `getValue` over the keywords, weighted by their weights. */
export function getWeightedMean(
  keywords: Keyword[],
  getValue: (keyword: Keyword, index: number) => number,
): number {
  if (keywords.length === 0) return 0;
  return (
    sumBy(keywords, (keyword, index) => keyword.weight * getValue(keyword, index)) /
    sumBy(keywords, (keyword) => keyword.weight)
  );
}

function areAdjacent(
  first: Keyword | undefined,
  second: Keyword | undefined,
  terms: string[],
): boolean {
  if (!first || !second) return false;
  const firstTerms = listAllTerms(first);
  const secondTerms = listAllTerms(second);
  return terms.some(
    (term, index) => firstTerms.includes(term) && secondTerms.includes(terms[index + 1] ?? ''),
  );
}

/** True if the keyword at `index` has the same neighbour in `terms` as in the question. */
export function isInPhrase(keywords: Keyword[], index: number, terms: string[]): boolean {
  return (
    areAdjacent(keywords[index - 1], keywords[index], terms) ||
    areAdjacent(keywords[index], keywords[index + 1], terms)
  );
}

export function getPhraseShare(keywords: Keyword[], terms: string[]): number {
  return getWeightedMean(keywords, (_keyword, index) => Number(isInPhrase(keywords, index, terms)));
}

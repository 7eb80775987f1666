import { rankBy } from '../collections';
import type { Passage } from '../studyEngine';
import { sumBy } from './matching';

export interface Vocabulary {
  totalPassageCount: number;
  /** Has no entry for a term that is in no passage. */
  passageCountByTerm: Map<string, number>;
}

/** A passage that has any of `terms` gains `weight`. */
export interface WeightedTerms {
  terms: string[];
  weight: number;
}

export interface CandidateQuery {
  /** A candidate has at least one of these terms. */
  selectingTerms: string[];
  /** Candidates are ordered by their total weight. */
  weightedTerms: WeightedTerms[];
  limit: number;
}

/** The passages of one scope: a class, or all of an account's classes. */
export interface PassageIndex {
  /** Looks up `terms` and every term that starts with one of `prefixes`. */
  findTerms: (terms: string[], prefixes: string[]) => Promise<Vocabulary>;
  findCandidates: (query: CandidateQuery) => Promise<Passage[]>;
}

/** Returns an upper bound of the number of passages that have any of `terms`. */
export function countPassages(vocabulary: Vocabulary, terms: string[]): number {
  return sumBy(terms, (term) => vocabulary.passageCountByTerm.get(term) ?? 0);
}

/** Returns the most frequent term first. */
export function listTermsWithPrefix(vocabulary: Vocabulary, prefix: string): string[] {
  const terms = [...vocabulary.passageCountByTerm.keys()].filter((term) => term.startsWith(prefix));
  return rankBy(terms.sort(), (term) => countPassages(vocabulary, [term]));
}

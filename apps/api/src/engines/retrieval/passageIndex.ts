import type { Keyword, Passage } from '../studyEngine';

export interface Vocabulary {
  totalPassageCount: number;
  /** Has no entry for a term that is in no passage. */
  passageCountByTerm: Map<string, number>;
}

export interface CandidateQuery {
  /** A candidate has at least one of these terms. */
  selectingTerms: string[];
  /** Candidates are ordered by the total weight of the keywords that they match. */
  keywords: Keyword[];
  limit: number;
}

/** The passages of one scope: a class, or all of an account's classes. */
export interface PassageIndex {
  /** Looks up `terms` and every term that starts with one of `prefixes`. */
  findTerms: (terms: string[], prefixes: string[]) => Promise<Vocabulary>;
  findCandidates: (query: CandidateQuery) => Promise<Passage[]>;
}

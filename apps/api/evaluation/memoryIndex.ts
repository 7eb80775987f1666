import { countOccurrences } from '../src/engines/collections';
import { sumBy } from '../src/engines/retrieval/matching';
import type { PassageIndex } from '../src/engines/retrieval/passageIndex';
import { listPassageTerms } from '../src/engines/retrieval/passageTerms';
import type { Passage } from '../src/engines/studyEngine';

/** Indexes `passages` like the server's PostgreSQL index, so that an evaluation needs no database. */
export function createMemoryIndex(passages: Passage[]): PassageIndex {
  const entries = passages.map((passage) => ({
    passage,
    terms: new Set(listPassageTerms(passage)),
  }));
  const passageCountByTerm = countOccurrences(entries.flatMap(({ terms }) => [...terms]));

  return {
    findTerms(terms, prefixes) {
      const termSet = new Set(terms);
      const matches = [...passageCountByTerm].filter(
        ([term]) => termSet.has(term) || prefixes.some((prefix) => term.startsWith(prefix)),
      );
      return Promise.resolve({
        totalPassageCount: passages.length,
        passageCountByTerm: new Map(matches),
      });
    },

    findCandidates({ selectingTerms, weightedTerms, limit }) {
      const candidates = entries
        .filter(({ terms }) => selectingTerms.some((term) => terms.has(term)))
        .map(({ passage, terms }) => {
          const matches = weightedTerms.filter((group) =>
            group.terms.some((term) => terms.has(term)),
          );
          return { passage, score: sumBy(matches, ({ weight }) => weight) };
        })
        .sort((left, right) => right.score - left.score);
      return Promise.resolve(candidates.slice(0, limit).map(({ passage }) => passage));
    },
  };
}

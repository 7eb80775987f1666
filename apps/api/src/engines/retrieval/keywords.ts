import type { Keyword } from '../studyEngine';
import { isAcronymTerm } from './acronyms';
import { getSpecificity } from './englishFrequency';
import { expandWords, type Expansion, type QueryWord, type TermPattern } from './expansions';
import {
  countPassages,
  listTermsWithPrefix,
  type PassageIndex,
  type Vocabulary,
} from './passageIndex';

const MAX_COMPLETION_COUNT = 12;
const OPTIONAL_WORD_FACTOR = 0.4;

export interface Query {
  keywords: Keyword[];
  vocabulary: Vocabulary;
}

function listMatchingTerms({ terms, prefix }: TermPattern, vocabulary: Vocabulary): string[] {
  const completions = prefix === null ? [] : listTermsWithPrefix(vocabulary, prefix);
  return [
    ...new Set([
      ...terms.filter((term) => vocabulary.passageCountByTerm.has(term)),
      ...completions.filter((term) => !isAcronymTerm(term)).slice(0, MAX_COMPLETION_COUNT),
    ]),
  ];
}

function createKeyword({ word, role, exact, related }: Expansion, vocabulary: Vocabulary): Keyword {
  const terms = listMatchingTerms(exact, vocabulary);
  const relatedTerms = listMatchingTerms(related, vocabulary).filter(
    (term) => !terms.includes(term),
  );

  const passageCount = countPassages(vocabulary, terms.length > 0 ? terms : relatedTerms);
  const inverseFrequency = Math.log(1 + (vocabulary.totalPassageCount + 1) / (passageCount + 1));
  const weight =
    inverseFrequency * getSpecificity(word) * (role === 'optional' ? OPTIONAL_WORD_FACTOR : 1);
  return { word, role, terms, relatedTerms, weight };
}

/** Resolves each distinct word to the material's terms, and weighs it. */
export async function createQuery(index: PassageIndex, words: QueryWord[]): Promise<Query> {
  const expansions = expandWords(words);
  const patterns = expansions.flatMap(({ exact, related }) => [exact, related]);
  const vocabulary = await index.findTerms(
    patterns.flatMap(({ terms }) => terms),
    patterns.flatMap(({ prefix }) => prefix ?? []),
  );
  return {
    keywords: expansions.map((expansion) => createKeyword(expansion, vocabulary)),
    vocabulary,
  };
}

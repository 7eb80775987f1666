import { rankBy, removeDuplicates } from '../collections';
import type { Keyword, Passage, TutorRequest, TutorTurn } from '../studyEngine';
import { findCorrections } from './corrections';
import { findCoursePolicy } from './coursePolicies';
import type { QueryWord } from './expansions';
import { createQuery, type Query } from './keywords';
import { isInMaterial, listAllTerms } from './matching';
import { countPassages, type PassageIndex, type WeightedTerms } from './passageIndex';
import { markAsEmphasized } from './passageTerms';
import { scorePassage } from './scorePassage';
import { listSubjects } from './subjects';
import { FACT_HEADING } from './syllabusPatterns';

/** Bounds the passages that the index scores, whatever the size of the account. */
const MAX_SELECTED_PASSAGES = 1500;
const CANDIDATE_COUNT = 40;
const PASSAGE_COUNT = 8;
/** Shares of a keyword's weight that a candidate gains in addition. */
const EXACT_MATCH_BONUS = 0.4;
const EMPHASIS_BONUS = 0.3;

export type Retrieval = Pick<TutorRequest, 'subjects' | 'passages'>;

/** False for a word that the material has, in full or as the start of a longer one. */
function isUnrecognized({ word, terms, relatedTerms }: Keyword): boolean {
  return terms.length === 0 && !relatedTerms.some((term) => term.startsWith(word));
}

async function createCorrectedQuery(index: PassageIndex, words: QueryWord[]): Promise<Query> {
  const query = await createQuery(index, words);
  const missingWords = query.keywords.filter(isUnrecognized).map(({ word }) => word);
  const corrections = await findCorrections(index, missingWords);
  if (corrections.size === 0) return query;

  const correctedWords = words.flatMap(
    (queryWord) =>
      corrections.get(queryWord.word)?.map((word) => ({ word, role: queryWord.role })) ?? queryWord,
  );
  return createQuery(index, correctedWords);
}

/** Returns the terms of the rarest keywords. A passage with only common keywords ranks low anyway. */
function listSelectingTerms({ keywords, vocabulary }: Query): string[] {
  const [rarestTerms = [], ...otherTermGroups] = keywords
    .filter(isInMaterial)
    .map(listAllTerms)
    .sort((left, right) => countPassages(vocabulary, left) - countPassages(vocabulary, right));
  const selectingTerms = [...rarestTerms];
  for (const terms of otherTermGroups) {
    if (countPassages(vocabulary, [...selectingTerms, ...terms]) > MAX_SELECTED_PASSAGES) break;
    selectingTerms.push(...terms);
  }
  return selectingTerms;
}

function listWeightedTerms(keyword: Keyword): WeightedTerms[] {
  const { terms, weight } = keyword;
  return [
    { terms: listAllTerms(keyword), weight },
    { terms, weight: weight * EXACT_MATCH_BONUS },
    { terms: terms.map(markAsEmphasized), weight: weight * EMPHASIS_BONUS },
  ].filter((group) => group.terms.length > 0);
}

/** Resolves `words` to keywords, and returns the passages that match them, best first. */
export async function findMatches(
  index: PassageIndex,
  words: QueryWord[],
): Promise<{ keywords: Keyword[]; passages: Passage[] }> {
  const query = await createCorrectedQuery(index, words);
  const { keywords } = query;
  if (!keywords.some(isInMaterial)) return { keywords, passages: [] };

  const candidates = await index.findCandidates({
    selectingTerms: listSelectingTerms(query),
    weightedTerms: keywords.flatMap(listWeightedTerms),
    limit: CANDIDATE_COUNT,
  });
  return { keywords, passages: rankBy(candidates, (passage) => scorePassage(passage, keywords)) };
}

function listPolicyWords(question: string): QueryWord[] {
  return findCoursePolicy(question)?.searchWords.map((word) => ({ word, role: 'own' })) ?? [];
}

/** Finds the passages for a question. Each side of a comparison gets an equal share of them. */
export async function retrievePassages(
  index: PassageIndex,
  question: string,
  history: TutorTurn[],
): Promise<Retrieval> {
  const policyWords = listPolicyWords(question);
  const matches = await Promise.all(
    listSubjects(question, history).map((words) => findMatches(index, [...policyWords, ...words])),
  );
  const interleavedPassages = matches
    .flatMap(({ passages }) => passages.map((passage, rank) => ({ passage, rank })))
    .sort((left, right) => left.rank - right.rank)
    .map(({ passage }) => passage)
    .filter(({ text, heading }) => text !== '' || FACT_HEADING.test(heading ?? ''));
  return {
    subjects: matches.map(({ keywords }) => keywords),
    passages: removeDuplicates(interleavedPassages, ({ id }) => id).slice(0, PASSAGE_COUNT),
  };
}

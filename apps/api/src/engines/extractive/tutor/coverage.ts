import { getMatchStrength, getWeightedMean, isInPhrase } from '../../retrieval/matching';
import type { Keyword } from '../../studyEngine';
import { continuesPrevious } from './context';
import type { Sentence } from './sentences';

/** What a keyword counts for when it is not in the sentence itself, but near it. */
const HEADING_STRENGTH = 0.75;
const NEIGHBOR_STRENGTH = 0.6;
const NEARBY_STRENGTH = 0.35;
const MAX_NEARBY_DISTANCE = 10;
const SMALL_NUMBER = /^\d{1,2}$/;

function getProximity(sentence: Sentence, other: Sentence): number {
  const offset = other.index - sentence.index;
  if (offset === 0) return 1;
  const isNeighbor = Math.abs(offset) === 1 && continuesPrevious(offset > 0 ? other : sentence);
  return isNeighbor ? NEIGHBOR_STRENGTH : NEARBY_STRENGTH;
}

/** Returns the weighted share of `keywords` that are in or near the sentence, from 0 to 1. */
export function getCoverage(sentence: Sentence, keywords: Keyword[]): number {
  const { siblings, index, headingTerms } = sentence;
  const nearby = siblings.slice(
    Math.max(0, index - MAX_NEARBY_DISTANCE),
    index + MAX_NEARBY_DISTANCE + 1,
  );
  return getWeightedMean(keywords, (keyword, keywordIndex) => {
    // The 2 of "homework 2" does not match the 2 of "March 2".
    const needsPhrase = keywordIndex > 0 && SMALL_NUMBER.test(keyword.word);
    const getStrength = (terms: string[]): number =>
      needsPhrase && !isInPhrase(keywords, keywordIndex, terms)
        ? 0
        : getMatchStrength(keyword, terms);
    return Math.max(
      HEADING_STRENGTH * getStrength(headingTerms),
      ...nearby.map((other) => getProximity(sentence, other) * getStrength(other.terms)),
    );
  });
}

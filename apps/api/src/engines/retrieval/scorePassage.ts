import type { Keyword, Passage } from '../studyEngine';
import { getMatchStrength, getPhraseShare, getWeightedMean, sumBy } from './matching';
import { extractPassageTerms, extractSearchTerms, listEmphasizedNames } from './passageTerms';

/** BM25's k1 and b. */
const FREQUENCY_SATURATION = 0.8;
const LENGTH_NORMALIZATION = 0.3;
const TYPICAL_TERM_COUNT = 70;
const PHRASE_WEIGHT = 0.15;
const EMPHASIS_WEIGHT = 0.1;

/** BM25 on a scale of 0 to 1, plus bonuses for the question's phrases and for emphasized keywords. */
export function scorePassage(passage: Passage, keywords: Keyword[]): number {
  const terms = extractPassageTerms(passage);
  const emphasizedTerms = listEmphasizedNames(passage).flatMap(extractSearchTerms);
  const lengthFactor = 1 + LENGTH_NORMALIZATION * (terms.length / TYPICAL_TERM_COUNT - 1);
  const keywordScore = getWeightedMean(keywords, (keyword) => {
    const frequency = sumBy(terms, (term) => getMatchStrength(keyword, [term]));
    return (
      frequency / (frequency + FREQUENCY_SATURATION * lengthFactor) +
      EMPHASIS_WEIGHT * getMatchStrength(keyword, emphasizedTerms)
    );
  });
  return keywordScore + PHRASE_WEIGHT * getPhraseShare(keywords, terms);
}

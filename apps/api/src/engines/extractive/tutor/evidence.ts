import { getMatchStrength, getWeightedMean, isInMaterial } from '../../retrieval/matching';
import { normalizeQuestion } from '../../retrieval/questionWords';
import type { Keyword } from '../../studyEngine';
import { getCoverage } from './coverage';
import type { Sentence } from './sentences';

/** By keyword count, from 1. A longer question has more words that only paraphrase the material. */
const MIN_COVERAGES = [0.5, 0.62, 0.56, 0.5, 0.42];
const MIN_LONG_QUESTION_COVERAGE = 0.33;
const MAX_MISSING_SHARE = 0.4;
const MAX_NAME_SPAN = 3;

const NAME_QUESTION =
  /^(?:what (?:is|are|was|were)|whats|define|explain) (?:the |an? )?(\S+ \S+(?: \S+)?)$/;

function coversKeywords(sentence: Sentence, keywords: Keyword[]): boolean {
  if (keywords.length === 0) return true;
  if (getWeightedMean(keywords, (keyword) => Number(!isInMaterial(keyword))) > MAX_MISSING_SHARE)
    return false;

  // With the full weights, one rare word would prove a question whose other words are absent.
  const leveledKeywords = keywords.map((keyword) => ({
    ...keyword,
    weight: Math.sqrt(keyword.weight),
  }));
  return (
    getCoverage(sentence, leveledKeywords) >=
    (MIN_COVERAGES[keywords.length - 1] ?? MIN_LONG_QUESTION_COVERAGE)
  );
}

/** The first two words identify a name. The material may omit a third, such as "theory". */
function hasName({ terms, headingTerms }: Sentence, keywords: Keyword[]): boolean {
  return terms.some((_term, index) => {
    const nearbyTerms = [...headingTerms, ...terms.slice(index, index + MAX_NAME_SPAN)];
    return keywords.slice(0, 2).every((keyword) => getMatchStrength(keyword, nearbyTerms) > 0);
  });
}

/** True if one of the sentences has enough of the question to show that the material covers it. */
export function hasEvidence(sentences: Sentence[], keywords: Keyword[], question: string): boolean {
  const ownKeywords = keywords.filter(({ role }) => role === 'own');
  const inheritedKeywords = keywords.filter(({ role }) => role === 'inherited');
  // "What is the cell cycle" is not covered by a sentence about some other cycle in a cell.
  const asksForName =
    NAME_QUESTION.exec(normalizeQuestion(question))?.[1] ===
    ownKeywords.map(({ word }) => word).join(' ');
  return sentences.some(
    (sentence) =>
      coversKeywords(sentence, ownKeywords) &&
      coversKeywords(sentence, inheritedKeywords) &&
      (!asksForName || hasName(sentence, ownKeywords)),
  );
}

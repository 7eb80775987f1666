import { createCitation } from '../../citations';
import type { QueryWord } from '../../retrieval/expansions';
import { getMatchStrength, getWeightedMean } from '../../retrieval/matching';
import type { PassageIndex } from '../../retrieval/passageIndex';
import { extractPassageTerms, getSearchableText } from '../../retrieval/passageTerms';
import { listSubjectWords } from '../../retrieval/questionWords';
import { findMatches } from '../../retrieval/retrievePassages';
import { splitWords } from '../../retrieval/terms';
import type { Citation, Keyword, Passage } from '../../studyEngine';
import { rankSentences } from './rankSentences';
import { splitIntoSentences } from './sentences';

const MAX_RESULT_COUNT = 20;
const MIN_MATCHED_SHARE = 0.6;

export interface SearchResult {
  heading: string | null;
  citation: Citation;
}

function listSearchWords(text: string): QueryWord[] {
  const subjectWords = listSubjectWords(text);
  // A lone "the" is the start of a word such as "theory".
  const words = subjectWords.length > 0 ? subjectWords : splitWords(text).slice(-1);
  return words.map((word, index) => ({
    word,
    role: 'own',
    isIncomplete: index === words.length - 1,
  }));
}

function isRelevant(passage: Passage, keywords: Keyword[]): boolean {
  const terms = extractPassageTerms(passage);
  return (
    getWeightedMean(keywords, (keyword) => getMatchStrength(keyword, terms)) >= MIN_MATCHED_SHARE
  );
}

function createResult(passage: Passage, keywords: Keyword[]): SearchResult {
  const [best] = rankSentences(splitIntoSentences(passage), keywords);
  const snippet = best?.sentence.text ?? getSearchableText(passage);
  return { heading: passage.heading, citation: createCitation(passage, snippet) };
}

/** Returns the passages that match `text`, each with its best sentence. The last word may be incomplete. */
export async function searchPassages(index: PassageIndex, text: string): Promise<SearchResult[]> {
  const { keywords, passages } = await findMatches(index, listSearchWords(text));
  return passages
    .filter((passage) => isRelevant(passage, keywords))
    .slice(0, MAX_RESULT_COUNT)
    .map((passage) => createResult(passage, keywords));
}

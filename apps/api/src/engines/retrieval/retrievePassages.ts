import type { Keyword, Passage, TutorTurn } from '../studyEngine';
import type { PassageIndex } from './passageIndex';
import { extractTerms } from './terms';

const CANDIDATE_COUNT = 10;

export interface Retrieval {
  keywords: Keyword[];
  passages: Passage[];
}

export async function retrievePassages(
  index: PassageIndex,
  question: string,
  history: TutorTurn[],
): Promise<Retrieval> {
  const ownTerms = extractTerms(question);
  const isInherited = ownTerms.length === 0;
  const terms = isInherited
    ? extractTerms(history.findLast((turn) => turn.role === 'user')?.text ?? '')
    : ownTerms;
  const { totalPassageCount, passageCountByTerm } = await index.findTerms(terms, []);
  const keywords = [...new Set(terms)].map((term) => ({
    word: term,
    terms: [term],
    relatedTerms: [],
    weight: Math.log(2 + totalPassageCount / (passageCountByTerm.get(term) ?? 1)),
    isInherited,
  }));
  if (keywords.length === 0) return { keywords, passages: [] };
  const passages = await index.findCandidates({
    selectingTerms: terms,
    keywords,
    limit: CANDIDATE_COUNT,
  });
  return { keywords, passages };
}

import type { Features } from '../scoring/linearModel';
import { getTermFeatures, profileSentence } from '../scoring/termFeatures';
import type { SentenceContext } from './sentenceContext';
import { listTermSpans, type TermSpan } from './termSpans';
import type { WordUsage } from './wordUsage';

export interface TermCandidate extends TermSpan {
  features: Features;
}

/** Returns a function that must be given the sentences of one material in reading order. */
export function createCandidateReader(
  usage: WordUsage,
): (sentence: SentenceContext) => TermCandidate[] {
  const earlierCounts = new Map<string, number>();
  return (sentence) => {
    const profile = profileSentence(sentence);
    const candidates = listTermSpans(sentence).map((span) => ({
      ...span,
      features: getTermFeatures(span, profile, usage, earlierCounts.get(span.key) ?? 0),
    }));
    for (const key of new Set(candidates.map((candidate) => candidate.key)))
      earlierCounts.set(key, (earlierCounts.get(key) ?? 0) + 1);
    return candidates;
  };
}

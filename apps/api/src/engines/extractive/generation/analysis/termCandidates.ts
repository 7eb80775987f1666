import type { Features } from '../scoring/linearModel';
import { getTermFeatures, profileSentence } from '../scoring/termFeatures';
import type { SentenceContext } from './sentenceContext';
import { listTermSpans, type TermSpan } from './termSpans';
import type { WordUsage } from './wordUsage';

export interface TermCandidate extends TermSpan {
  term: string;
  features: Features;
}

/** Returns a function that must be given the sentences of one material in reading order. */
export function createCandidateReader(
  usage: WordUsage,
): (sentence: SentenceContext) => TermCandidate[] {
  const earlierCounts = new Map<string, number>();
  return (sentence) => {
    const { text, tokens } = sentence;
    const profile = profileSentence(sentence);
    const candidates = listTermSpans(tokens).map((span) => ({
      ...span,
      term: text.slice(tokens[span.startIndex]?.start, tokens[span.endIndex - 1]?.end),
      features: getTermFeatures(span, profile, usage, earlierCounts.get(span.key) ?? 0),
    }));
    for (const key of new Set(candidates.map((candidate) => candidate.key)))
      earlierCounts.set(key, (earlierCounts.get(key) ?? 0) + 1);
    return candidates;
  };
}

import type { ConceptCandidate } from './conceptCandidates';
import { isWeakEvidence } from './definition';
import { isProse } from './lines';
import { SIGNALS } from './signals';

const BASE_MIN_QUALITY = 0.55;
/** A set must cover every key term, so a term that stands out is kept with a poorer definition. */
const MIN_QUALITY_OFFSETS = { prominent: -0.2, repeated: -0.15, prose: 0.1, weakEvidence: 0.05 };
const MIN_BOLD_TERM_QUALITY = 0.1;

function isProminent(candidate: ConceptCandidate): boolean {
  return SIGNALS.bold(candidate) || SIGNALS.eventOrTheory(candidate);
}

function getMinQuality(candidate: ConceptCandidate): number {
  const { prominent, repeated, prose, weakEvidence } = MIN_QUALITY_OFFSETS;
  return (
    BASE_MIN_QUALITY +
    (isProminent(candidate) ? prominent : 0) +
    (SIGNALS.repeated(candidate) ? repeated : 0) +
    (isProse(candidate.line) && !candidate.style.isSpoken ? prose : 0) +
    (isWeakEvidence(candidate.evidence) ? weakEvidence : 0)
  );
}

/** In a short note or a word list, the student has chosen the terms, and none can stand out by repetition. */
function isChosenByStudent(candidate: ConceptCandidate): boolean {
  const { evidence, style } = candidate;
  if (isProminent(candidate) || SIGNALS.contrasted(candidate)) return true;
  if (isWeakEvidence(evidence))
    return style.isGlossary && SIGNALS.technical(candidate) && SIGNALS.opensGeneralFact(candidate);
  if (!SIGNALS.commonNoun(candidate) || SIGNALS.evaluationPoint(candidate)) return false;
  return SIGNALS.technical(candidate) || SIGNALS.noOwnSubject(candidate);
}

/** `quality` is the card model's rating of `candidate`. */
export function definesKeyTerm(candidate: ConceptCandidate, quality: number): boolean {
  const { style } = candidate;
  if (style.isTerse) return isChosenByStudent(candidate);
  const isTextbookKeyTerm =
    style.hasBoldKeyTerms && SIGNALS.boldHere(candidate) && SIGNALS.prose(candidate);
  return quality >= (isTextbookKeyTerm ? MIN_BOLD_TERM_QUALITY : getMinQuality(candidate));
}

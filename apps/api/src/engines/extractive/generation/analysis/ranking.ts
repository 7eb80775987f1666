import { getTermKey, mentionsTerm } from '../text/words';
import { isWeakEvidence, type Definition, type Evidence } from './definition';
import { countInformativeWords, isOpinion, isSideRemark } from './informativeness';
import { isBoldIntroduction, type Salience } from './salience';

/** The weight of each kind of evidence in a concept's importance. */
const EVIDENCE_STRENGTHS: Record<Evidence, number> = {
  explicit: 3,
  description: 2,
  naming: 2,
  aside: 2,
  label: 2,
  subject: 1,
  topic: 0,
  mention: 0,
};
/** A phrase with this many informative words needs no second sentence. */
const COMPLETE_WORD_COUNT = 10;
const MIN_SUBSTANTIAL_WORD_COUNT = 4;

const DEMONSTRATIVE = /\b(?:this|these)\b/i;

function isSubstantial(definition: Definition): boolean {
  return countInformativeWords(definition) >= MIN_SUBSTANTIAL_WORD_COUNT;
}

/** What makes one definition better than another. The first criterion that differs decides. */
const CRITERIA: ((definition: Definition) => boolean | number)[] = [
  (definition) => !isOpinion(definition) || isSubstantial(definition),
  ({ evidence }) => !isWeakEvidence(evidence),
  ({ term, evidence, line }) =>
    !isWeakEvidence(evidence) ||
    line.boldTerms.some((boldTerm) => getTermKey(boldTerm) === getTermKey(term)),
  (definition) => !isOpinion(definition) && !isSideRemark(definition),
  ({ line }) => !line.isSpeakerNote,
  ({ form, text }) => form === 'statement' || !DEMONSTRATIVE.test(text),
  ({ form, text, term, wording = 'nounPhrase' }) =>
    form === 'phrase' && wording === 'nounPhrase' && !mentionsTerm(text, term),
  isSubstantial,
  ({ evidence }) => EVIDENCE_STRENGTHS[evidence],
  isBoldIntroduction,
];

function compareDefinitions(left: Definition, right: Definition): number {
  const decisive = CRITERIA.find((getRank) => getRank(left) !== getRank(right));
  return decisive ? Number(decisive(right)) - Number(decisive(left)) : 0;
}

/** Sorts from best to worst. Of equal definitions the earlier wins, since it introduces the term. */
export function rankDefinitions(definitions: Definition[]): Definition[] {
  return definitions.toSorted(compareDefinitions);
}

/** From 0 to 1. */
export function getCompleteness(definition: Definition): number {
  return Math.min(countInformativeWords(definition) / COMPLETE_WORD_COUNT, 1);
}

/** Adds to the evidence a point each for a complete text, bold type, a heading and every tenfold of mentions. */
export function scoreImportance(
  definition: Definition,
  { isBold, headings, mentionLines }: Salience,
): number {
  const emphasis = Number(isBold) + Math.min(headings.length, 1);
  const frequency = Math.log10(1 + mentionLines.length);
  return (
    EVIDENCE_STRENGTHS[definition.evidence] + getCompleteness(definition) + emphasis + frequency
  );
}

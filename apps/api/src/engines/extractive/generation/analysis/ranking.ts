import { getTermKey, mentionsTerm } from '../text/words';
import { isWeakEvidence, type Definition, type Evidence } from './definition';
import { countInformativeWords, isOpinion, isSideRemark } from './informativeness';
import { isBoldIntroduction } from './salience';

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

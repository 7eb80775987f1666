import { rankBy, removeDuplicates } from '../../collections';
import type { ConceptItem } from './studyItems';
import { EVENT_NOUNS } from './text/vocabulary';
import { getContentStems, getStems, getTermKey, getWordOverlap, mentionsTerm } from './text/words';

export const DISTRACTOR_COUNT = 3;

/** The first pattern that matches a term gives its form. Terms of one form are of a similar kind. */
const TERM_FORMS = [
  /\b(?:law|theory|principle|effect|model|rule|hypothesis|theorem)\b/i,
  /(?:[st]ion|sis|ing|ment|cycle|transport)$/i,
  /(?:ism|cy|archy|ics|logy)$/i,
  /(?:ity|ness|[ae]nce|rate|ratio)$/i,
  /^\S+(?:ic|ive|al|ous|ble|ar)$/i,
  /[^siu]s$/i,
];

/** A year is never offered against a name, nor a name against a common noun. */
function getTermCategory({ term, source }: ConceptItem): 'number' | 'event' | 'name' | 'common' {
  if (/^\d+s?$/.test(term)) return 'number';
  const isCapitalized =
    /^\p{Lu}.* \p{Lu}\p{Ll}/u.test(term) ||
    (/^\p{Lu}\p{Ll}/u.test(term) && source.includes(` ${term}`));
  if (!isCapitalized || TERM_FORMS[0]?.test(term)) return 'common';
  return getStems(term).some((stem) => EVENT_NOUNS.has(stem)) ? 'event' : 'name';
}

function getTermForm({ term }: ConceptItem): number {
  return TERM_FORMS.findIndex((form) => form.test(term.replace(/ of .*/, '')));
}

/** True for a synonym, a broader or narrower term, or a term that either definition relies on. */
function couldAlsoBeCorrect(answer: ConceptItem, candidate: ConceptItem): boolean {
  const getNames = ({ term, alias }: ConceptItem): string[] => (alias ? [term, alias] : [term]);
  const namesOverlap = getNames(answer).some((name) =>
    getNames(candidate).some(
      (otherName) => mentionsTerm(name, otherName) || mentionsTerm(otherName, name),
    ),
  );
  const isSubtype = getContentStems(candidate.text)
    .slice(0, 4)
    .join(' ')
    .includes(getTermKey(answer.term));
  return (
    namesOverlap ||
    isSubtype ||
    answer.text === candidate.text ||
    mentionsTerm(answer.text, candidate.term)
  );
}

function getPlausibility(answer: ConceptItem, candidate: ConceptItem): number {
  return (
    3 * Number(getTermCategory(answer) === getTermCategory(candidate)) +
    1.5 * Number(getTermForm(answer) === getTermForm(candidate)) +
    Number(answer.topicName === candidate.topicName) +
    Number(answer.line.parent === candidate.line.parent) +
    4 * getWordOverlap(answer.term, candidate.term) +
    4 * getWordOverlap(answer.text, candidate.text)
  );
}

/** Returns the `candidates` that are most easily confused with `answer` and surely wrong. */
export function selectDistractors(answer: ConceptItem, candidates: ConceptItem[]): ConceptItem[] {
  const isNumber = (concept: ConceptItem): boolean => getTermCategory(concept) === 'number';
  const wrongCandidates = candidates.filter(
    (candidate) =>
      isNumber(candidate) === isNumber(answer) && !couldAlsoBeCorrect(answer, candidate),
  );
  const rankedCandidates = rankBy(wrongCandidates, (candidate) =>
    getPlausibility(answer, candidate),
  );
  return removeDuplicates(rankedCandidates, ({ term }) => getTermKey(term)).slice(
    0,
    DISTRACTOR_COUNT,
  );
}

import { rankBy, removeDuplicates } from '../../collections';
import type { ConceptItem } from './studyItems';
import { EVENT_NOUNS, THEORY_NOUNS } from './text/vocabulary';
import { getFirstWord, getHeadStem, getTermKey, getWordOverlap, mentionsTerm } from './text/words';

export const DISTRACTOR_COUNT = 3;
const GENUS_WORD_COUNT = 7;
const RENAMING = /\b(?:renamed|also (?:called|known)|some \w+ called)\b/;
const PERSON_DESCRIPTION =
  /\bwas born\b|^(?:\S+ ){0,4}(?:[^\ss]+ who|\w+ist|author|general|king|lawyer|leader|official|president|queen|senator|writer)\b/i;

/** The first pattern that matches a term gives its form. Terms of one form are of a similar kind. */
const TERM_FORMS = [
  /\b(?:law|theory|principle|effect|model|rule|hypothesis|theorem)\b/i,
  /(?:[st]ion|sis|ing|ment|cycle|transport)$/i,
  /(?:ism|cy|archy|ics|logy)$/i,
  /(?:ity|ness|[ae]nce|rate|ratio)$/i,
  /^\S+(?:ic|ive|al|ous|ble|ar)$/i,
  /[^siu]s$/i,
];

/** A year is offered only against years, a person against persons, and so on. */
function getTermCategory({ term, text, isProperName }: ConceptItem): string {
  if (/^\d+s?$/.test(term)) return 'number';
  const headStem = getHeadStem(term);
  const isTitleCase = /^\p{Lu}.* \p{Lu}/u.test(term);
  if (isTitleCase && EVENT_NOUNS.has(headStem)) return 'event';
  if (isProperName && /^(?:\S+ )?\S+s(?: of .*)?$/.test(term) && !PERSON_DESCRIPTION.test(text))
    return 'group';
  if (isTitleCase && PERSON_DESCRIPTION.test(text)) return 'person';
  return isProperName && !THEORY_NOUNS.has(headStem) ? 'name' : 'common';
}

function getTermForm({ term }: ConceptItem): number {
  return TERM_FORMS.findIndex((form) => form.test(term.replace(/ of .*/, '')));
}

function listNames({ term, alias }: ConceptItem): string[] {
  return alias ? [term, alias] : [term];
}

/** True for a synonym, a broader or narrower term, or a term that either definition relies on. */
function couldAlsoBeCorrect(answer: ConceptItem, candidate: ConceptItem): boolean {
  const namesOverlap = listNames(answer).some((name) =>
    listNames(candidate).some((other) => mentionsTerm(name, other) || mentionsTerm(other, name)),
  );
  const sharesDefinition =
    candidate.text.includes(answer.text) || answer.text.includes(candidate.text);
  const isRenaming =
    RENAMING.test(candidate.text) && mentionsTerm(candidate.text, getFirstWord(answer.term));
  // "A type of <answer> that ..."
  const isSubtype = mentionsTerm(
    candidate.text.split(' ', GENUS_WORD_COUNT).join(' '),
    answer.term,
  );
  return (
    namesOverlap ||
    sharesDefinition ||
    isRenaming ||
    isSubtype ||
    mentionsTerm(answer.text, candidate.term)
  );
}

function getPlausibility(answer: ConceptItem, candidate: ConceptItem): number {
  return (
    1.5 * Number(getTermForm(answer) === getTermForm(candidate)) +
    Number(answer.topicName === candidate.topicName) +
    Number(answer.line.parent === candidate.line.parent) +
    4 * getWordOverlap(answer.term, candidate.term) +
    4 * getWordOverlap(answer.text, candidate.text)
  );
}

/** Returns the `candidates` that are most easily confused with `answer` and surely wrong. */
export function selectDistractors(answer: ConceptItem, candidates: ConceptItem[]): ConceptItem[] {
  const wrongCandidates = candidates.filter(
    (candidate) =>
      getTermCategory(candidate) === getTermCategory(answer) &&
      !couldAlsoBeCorrect(answer, candidate),
  );
  const rankedCandidates = rankBy(wrongCandidates, (candidate) =>
    getPlausibility(answer, candidate),
  );
  return removeDuplicates(rankedCandidates, ({ term }) => getTermKey(term)).slice(
    0,
    DISTRACTOR_COUNT,
  );
}

import { rankBy, removeDuplicates } from '../../collections';
import type { GeneratedCard } from '../../studyEngine';
import { isListLabel } from './analysis/labels';
import { parseLabel } from './analysis/terms';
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

/** A term that is read from a stored card has no topic and no line. */
export type DefinedTerm = Pick<
  ConceptItem,
  'term' | 'alias' | 'context' | 'text' | 'form' | 'isProperName'
> &
  Partial<Pick<ConceptItem, 'topicName' | 'line'>>;

/** Returns no term for a card whose front is a question or a sentence. */
export function readCardTerms({
  front,
  back,
}: Pick<GeneratedCard, 'front' | 'back'>): DefinedTerm[] {
  const name = isListLabel(front) ? null : parseLabel(front.replace('(or ', '('));
  if (!name) return [];
  const [text = ''] = back.split('\n');
  const form = mentionsTerm(text, name.term) ? 'statement' : 'phrase';
  return [{ ...name, text, form, isProperName: / \p{Lu}\p{Ll}\S*$/u.test(name.term) }];
}

/** A year is offered only against years, a person against persons, and so on. */
function getTermCategory({ term, text, isProperName }: DefinedTerm): string {
  if (/^\d+s?$/.test(term)) return 'number';
  const headStem = getHeadStem(term);
  const isTitleCase = /^\p{Lu}.* \p{Lu}/u.test(term);
  if (isTitleCase && EVENT_NOUNS.has(headStem)) return 'event';
  if (isProperName && /^(?:\S+ )?\S+s(?: of .*)?$/.test(term) && !PERSON_DESCRIPTION.test(text))
    return 'group';
  if (isTitleCase && PERSON_DESCRIPTION.test(text)) return 'person';
  return isProperName && !THEORY_NOUNS.has(headStem) ? 'name' : 'common';
}

function getTermForm({ term }: DefinedTerm): number {
  return TERM_FORMS.findIndex((form) => form.test(term.replace(/ of .*/, '')));
}

function listNames({ term, alias }: DefinedTerm): string[] {
  return alias ? [term, alias] : [term];
}

/** True for a synonym, a broader or narrower term, or a term that either definition relies on. */
function couldAlsoBeCorrect(answer: DefinedTerm, candidate: DefinedTerm): boolean {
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
    mentionsTerm(`${answer.text} ${answer.context ?? ''}`, candidate.term)
  );
}

function getPlausibility(answer: DefinedTerm, candidate: DefinedTerm): number {
  return (
    1.5 * Number(getTermForm(answer) === getTermForm(candidate)) +
    Number(answer.topicName === candidate.topicName) +
    Number(answer.line?.parent === candidate.line?.parent) +
    4 * getWordOverlap(answer.term, candidate.term) +
    4 * getWordOverlap(answer.text, candidate.text)
  );
}

function rankWrongTerms(answer: DefinedTerm, candidates: DefinedTerm[]): DefinedTerm[] {
  const category = getTermCategory(answer);
  const wrongTerms = candidates.filter(
    (candidate) =>
      getTermCategory(candidate) === category && !couldAlsoBeCorrect(answer, candidate),
  );
  return rankBy(wrongTerms, (candidate) => getPlausibility(answer, candidate));
}

/**
 * Returns the terms that are most easily confused with `answer` and surely wrong. `classTerms` fill
 * in if `sourceTerms` has too few.
 */
export function selectDistractors(
  answer: DefinedTerm,
  sourceTerms: DefinedTerm[],
  classTerms: DefinedTerm[],
): DefinedTerm[] {
  const wrongTerms = rankWrongTerms(answer, sourceTerms);
  if (wrongTerms.length < DISTRACTOR_COUNT) wrongTerms.push(...rankWrongTerms(answer, classTerms));
  return removeDuplicates(wrongTerms, ({ term }) => getTermKey(term)).slice(0, DISTRACTOR_COUNT);
}

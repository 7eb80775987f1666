import { splitWords } from './terms';
import { STOP_WORDS } from './wordLists';

/** Two letters fit too many names to identify one. */
const MIN_WORD_COUNT = 3;
const MAX_WORD_COUNT = 5;
const SEPARATOR = '=';

/**
 * Returns a term such as "etc=electron=transport=chain", with which the vocabulary expands an
 * acronym that the material never uses. Returns null if `name` has no useful acronym.
 */
export function createAcronymTerm(name: string): string | null {
  const allWords = splitWords(name.replace(/\d/g, ''));
  const words = allWords.slice(allWords.findIndex((word) => !STOP_WORDS.has(word)));
  if (words.length < MIN_WORD_COUNT || words.length > MAX_WORD_COUNT) return null;
  const acronym = words.map(([initial]) => initial).join('');
  return [acronym, ...words].join(SEPARATOR);
}

export function getAcronymPrefix(word: string): string {
  return word + SEPARATOR;
}

export function isAcronymTerm(term: string): boolean {
  return term.includes(SEPARATOR);
}

export function expandAcronymTerm(term: string): string[] {
  return term.split(SEPARATOR).slice(1);
}

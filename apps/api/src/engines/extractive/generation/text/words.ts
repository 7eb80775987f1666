import { normalizeText } from '../../../textMatching';
import { FUNCTION_WORDS } from './vocabulary';

export function singularize(word: string): string {
  if (word.length <= 3 || !word.endsWith('s') || /(?:ss|us|is)$/.test(word)) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:ss|x|ch|sh)es$|^(?:gas|bias|virus)es$/.test(word) ? -2 : -1);
}

/** Returns the words of `text` in lower case and in the singular. */
export function getStems(text: string): string[] {
  return normalizeText(text).split(' ').map(singularize);
}

export function getContentStems(text: string): string[] {
  return normalizeText(text)
    .split(' ')
    .filter((word) => word !== '' && !FUNCTION_WORDS.has(word))
    .map(singularize);
}

/** Equal for all spellings of a term: "Gap junctions" and "gap junction". */
export function getTermKey(term: string): string {
  return getStems(term).join(' ');
}

/** Returns the main noun of a term: "law" for both "zoning laws" and "law of supply". */
export function getHeadStem(term: string): string {
  return getStems(term.replace(/ (?:of|with|for) .*/, '')).at(-1) ?? '';
}

export function mentionsTerm(text: string, term: string): boolean {
  return ` ${getTermKey(text)} `.includes(` ${getTermKey(term)} `);
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function getFirstWord(text: string): string {
  return /[\p{L}\p{N}'’-]+/u.exec(text)?.[0].toLowerCase() ?? '';
}

/** The share of all distinct content words that both texts have, from 0 to 1. */
export function getWordOverlap(leftText: string, rightText: string): number {
  const leftStems = new Set(getContentStems(leftText));
  const rightStems = new Set(getContentStems(rightText));
  const sharedCount = [...leftStems].filter((stem) => rightStems.has(stem)).length;
  return sharedCount / (leftStems.size + rightStems.size - sharedCount || 1);
}

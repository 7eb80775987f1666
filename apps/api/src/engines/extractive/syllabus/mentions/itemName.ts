import type { SyllabusItem } from '../../../studyEngine';
import { parseNumber } from '../tokens/numbers';
import { filterTokens, isOneOf, isWordOrNoun, takeWhile, type Token } from '../tokens/token';
import type { ItemNoun } from '../vocabulary/itemNouns';
import { FUNCTION_WORDS, MODIFIERS, TITLE_PREPOSITIONS } from '../vocabulary/words';

/** Acronyms and Roman numerals, which keep their capitals. */
const ACRONYM = /^(?:[^AEIOU]+|[IVX]+|PA)$/;

export interface ItemName {
  title: string;
  singularTitle: string;
  type: SyllabusItem['type'];
  /** The noun that the name is about: "report" in "final project report". */
  headNoun: ItemNoun | null;
  /** "2" for "Exam II" and for "second exam". */
  number: string | null;
  /** The content words in a canonical spelling, without the number. */
  keywords: string[];
  isPlural: boolean;
  /** True if every word is in the vocabulary of items. */
  isConventional: boolean;
}

function convertFromCapitals(word: string): string {
  if (ACRONYM.test(word)) return word;
  const lowerWord = word.toLowerCase();
  return TITLE_PREPOSITIONS.has(lowerWord) ? lowerWord : word.charAt(0) + lowerWord.slice(1);
}

function formatWord(token: Token, isSingular: boolean): string {
  if (token.kind !== 'noun') return token.text;
  if (token.number !== null) return `${token.singular} ${token.number}`;
  return isSingular ? token.singular : token.text;
}

function formatTitle(tokens: Token[], isSingular: boolean): string {
  const isInCapitals = tokens.every((token) => !/\p{Ll}/u.test(token.text));
  const words = tokens.map((token) => {
    const word = formatWord(token, isSingular);
    const isKnownWord = token.kind === 'noun' || isOneOf(token, MODIFIERS);
    return isInCapitals || isKnownWord
      ? word.replace(/\d*\p{Lu}{2,}/gu, convertFromCapitals)
      : word;
  });
  return words.join(' ').replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

function findNumber(tokens: Token[]): string | null {
  const nounNumber = filterTokens(tokens, 'noun').find((token) => token.number !== null)?.number;
  const text = nounNumber ?? tokens.find((token) => parseNumber(token.text) !== null)?.text;
  return text === undefined ? null : String(parseNumber(text) ?? text);
}

function getKeywords(tokens: Token[]): string[] {
  const keywords = tokens
    .filter((token) => !isOneOf(token, FUNCTION_WORDS) && parseNumber(token.text) === null)
    .map((token) =>
      token.kind === 'noun' ? token.noun.family : token.lowerText.replace(/s$/, ''),
    );
  return [...new Set(keywords)];
}

export function createItemName(nameTokens: Token[]): ItemName {
  const tokens = nameTokens.filter(isWordOrNoun);
  const mainTokens = takeWhile(tokens, (token) => !isOneOf(token, TITLE_PREPOSITIONS));
  const lastNoun = filterTokens(mainTokens, 'noun').at(-1);
  // In "exam corrections" and "final thoughts", the noun only qualifies the word after it.
  const isQualifier = lastNoun?.noun.role === 'event' && lastNoun !== mainTokens.at(-1);
  const head = isQualifier ? undefined : lastNoun;
  return {
    title: formatTitle(tokens, false),
    singularTitle: formatTitle(tokens, true),
    type: head?.noun.type ?? 'assignment',
    headNoun: head?.noun ?? null,
    number: findNumber(tokens),
    keywords: getKeywords(tokens),
    isPlural: head?.isPlural ?? false,
    isConventional: tokens.every((token) => token.kind === 'noun' || isOneOf(token, MODIFIERS)),
  };
}

/** Names one item of a group: "quizzes" becomes "Quiz 2", or "Quiz" if `number` is null. */
export function createMemberName(name: ItemName, number: number | null): ItemName {
  const title = number === null ? name.singularTitle : `${name.singularTitle} ${number}`;
  return { ...name, title, number: number === null ? null : String(number), isPlural: false };
}

/** Exams go by many names, so only "final" and "lab" tell two of them apart. */
function getDistinctiveKeywords({ type, keywords }: ItemName): string[] {
  if (type !== 'exam')
    return keywords.filter((keyword) => keyword !== 'assignment' || keywords.length === 1);
  if (keywords.includes('lab') || keywords.includes('practical')) return ['lab'];
  return keywords.includes('final') || keywords.includes('comprehensive') ? ['final'] : ['midterm'];
}

/** True if `name` is `general` with or without more words: "Reading Quiz 2" and "quizzes". */
export function isInstanceOf(name: ItemName, general: ItemName): boolean {
  const keywords = getDistinctiveKeywords(name);
  return (
    name.type === general.type &&
    (general.number === null || general.number === name.number) &&
    getDistinctiveKeywords(general).every((keyword) => keywords.includes(keyword))
  );
}

export function isSameName(first: ItemName, second: ItemName): boolean {
  return isInstanceOf(first, second) && isInstanceOf(second, first);
}

/** True if nothing in the two names says that they are different items. */
export function canBeSameItem(first: ItemName, second: ItemName): boolean {
  if (first.number !== null && second.number !== null && first.number !== second.number)
    return false;
  const isStage = (name: ItemName): boolean => name.headNoun?.role === 'stage';
  if (first.headNoun && second.headNoun && isStage(first) !== isStage(second)) return false;
  return (
    isInstanceOf(first, { ...second, number: null }) ||
    isInstanceOf(second, { ...first, number: null })
  );
}

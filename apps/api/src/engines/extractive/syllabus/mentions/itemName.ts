import type { SyllabusItem } from '../../../studyEngine';
import { parseNumber } from '../tokens/numbers';
import {
  filterTokens,
  getTokensAfter,
  isOneOf,
  isTitleToken,
  isWordOrNoun,
  takeWhile,
  type Token,
} from '../tokens/token';
import type { ItemNoun } from '../vocabulary/itemNouns';
import {
  FUNCTION_WORDS,
  GENERIC_WORK_FAMILIES,
  MODIFIERS,
  PART_WORDS,
  ROUTINE_WORK_FAMILIES,
  TITLE_PREPOSITIONS,
} from '../vocabulary/words';

/** Acronyms and Roman numerals, which keep their capitals. */
const ACRONYM = /^(?:[^AEIOU]+|[IVX]+|PA)$/;
const SHORTENED_ASSIGNMENT = /^as(?!signment)[sg](?!ess)/i;
const WORD_IN_CAPITALS = /\d{0,2}\p{Lu}{2,}/gu;
const INFLECTED_ENDING = /(?:ies|s|y)$/;
const LOWERCASE_LETTER = /\p{Ll}/u;
export const LOWERCASE_INITIAL = /^\p{Ll}/u;

export interface ItemName {
  title: string;
  /** Without the number. */
  singularTitle: string;
  type: SyllabusItem['type'];
  /** The noun that the name is about: "report" in "final project report". */
  headNoun: ItemNoun | null;
  /** "2" for "Exam II" and for "second exam", and "2.1" for "Project 2 Part 1". */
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

function formatNoun(noun: string): string {
  if (SHORTENED_ASSIGNMENT.test(noun)) return 'Assignment';
  return ACRONYM.test(noun.toUpperCase()) ? noun.toUpperCase() : noun;
}

function formatWord(token: Token, isSingular: boolean): string {
  if (token.kind !== 'noun') return token.text;
  const singular = formatNoun(token.singular);
  if (isSingular) return singular;
  if (token.number !== null) return `${singular} ${token.number}`;
  return token.isPlural ? token.text : singular;
}

export function capitalizeInitial(title: string): string {
  return title.replace(LOWERCASE_INITIAL, (letter) => letter.toUpperCase());
}

function formatTitle(tokens: Token[], isSingular: boolean): string {
  const isInCapitals =
    tokens.length > 1 && !tokens.some((token) => LOWERCASE_LETTER.test(token.text));
  const words = tokens.map((token) => {
    const word = formatWord(token, isSingular).normalize('NFKC');
    const isKnownWord = token.kind === 'noun' || isOneOf(token, MODIFIERS);
    return isInCapitals || isKnownWord ? word.replace(WORD_IN_CAPITALS, convertFromCapitals) : word;
  });
  return capitalizeInitial(words.join(' ').replaceAll(' / ', '/'));
}

function findNumber(tokens: Token[]): string | null {
  const numbers = tokens.flatMap((token) => {
    if (token.kind !== 'noun') return parseNumber(token.text) ?? [];
    return token.number === null ? [] : [parseNumber(token.number) ?? token.number];
  });
  return numbers.length > 0 ? numbers.join('.') : null;
}

function splitIntoStems(word: Token): string[] {
  if (isOneOf(word, MODIFIERS)) return [word.lowerText];
  return word.lowerText.replace(INFLECTED_ENDING, '').split('-');
}

function getKeywords(tokens: Token[]): string[] {
  const keywords = tokens
    .filter((token) => !isOneOf(token, FUNCTION_WORDS) && parseNumber(token.text) === null)
    .flatMap((token) => (token.kind === 'noun' ? token.noun.family : splitIntoStems(token)));
  return [...new Set(keywords)];
}

export function createItemName(nameTokens: Token[]): ItemName {
  const tokens = nameTokens.filter(isWordOrNoun);
  const mainTokens = takeWhile(tokens, (token) => !isOneOf(token, TITLE_PREPOSITIONS));
  const lastNoun = filterTokens(mainTokens, 'noun').at(-1);
  // In "exam corrections" and "final thoughts", the noun only qualifies the word after it.
  const [nextWord] = lastNoun ? getTokensAfter(mainTokens, lastNoun) : [];
  const isQualifier = lastNoun?.noun.type === 'exam' && nextWord && !isOneOf(nextWord, PART_WORDS);
  const head = isQualifier ? undefined : lastNoun;
  return {
    title: formatTitle(
      nameTokens.filter((token) => isTitleToken(token) && token.text !== '#'),
      false,
    ),
    singularTitle: formatTitle(
      tokens.filter((token) => parseNumber(token.text) === null),
      true,
    ),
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

/** Names a step of `work`: "draft" becomes "Essay 1 draft". */
export function createStageName(stage: ItemName, work: ItemName): ItemName {
  return {
    ...stage,
    title: `${work.title} ${stage.title.toLowerCase()}`,
    number: work.number,
    keywords: [...new Set([...work.keywords, ...stage.keywords])],
  };
}

/** True if the only word of `name` is "assignment" or "assessment", which can stand for any work. */
export function isGenericAssignment({ keywords }: ItemName): boolean {
  return keywords.length === 1 && GENERIC_WORK_FAMILIES.has(keywords[0] ?? '');
}

/** False for a bare noun such as "Essay". */
export function isSpecificName(name: ItemName): boolean {
  return name.number !== null || name.keywords.length > 1;
}

export function isRoutineWork({ headNoun }: ItemName): boolean {
  return ROUTINE_WORK_FAMILIES.has(headNoun?.family ?? '');
}

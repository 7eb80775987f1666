import type { ResolvedDate } from '../../../syllabusDates';
import type { ItemNoun } from '../vocabulary/itemNouns';
import { TIME_ZONES, VALUE_WORDS } from '../vocabulary/words';

const LETTER = /\p{L}/u;
const OPENING_BRACKETS = new Set(['(', '[']);
const CLOSING_BRACKETS = new Set([')', ']']);

export type TokenValue =
  | { kind: 'date'; dates: ResolvedDate[]; isRange: boolean }
  | { kind: 'time'; time: string }
  | { kind: 'percent'; percent: number }
  | { kind: 'weekday'; weekday: number; isPlural: boolean }
  | { kind: 'week'; weekNumber: number }
  | { kind: 'noun'; noun: ItemNoun; singular: string; isPlural: boolean; number: string | null }
  | { kind: 'due'; isVerb: boolean }
  | { kind: 'undated' }
  | { kind: 'points' }
  | { kind: 'word' }
  | { kind: 'punctuation' };

export type Token = TokenValue & {
  text: string;
  lowerText: string;
  /** Offsets in the tokenized text. */
  start: number;
  end: number;
};

export type TokenOfKind<Kind extends Token['kind']> = Extract<Token, { kind: Kind }>;

export function filterTokens<Kind extends Token['kind']>(
  tokens: Token[],
  kind: Kind,
): TokenOfKind<Kind>[] {
  return tokens.filter((token): token is TokenOfKind<Kind> => token.kind === kind);
}

export function findToken<Kind extends Token['kind']>(
  tokens: Token[],
  kind: Kind,
): TokenOfKind<Kind> | undefined {
  return tokens.find((token): token is TokenOfKind<Kind> => token.kind === kind);
}

export function hasKind(tokens: Token[], ...kinds: Token['kind'][]): boolean {
  return tokens.some((token) => kinds.includes(token.kind));
}

export function isOneOf(token: Token | undefined, ...wordSets: Set<string>[]): boolean {
  if (!token) return false;
  for (const words of wordSets) if (words.has(token.lowerText)) return true;
  return false;
}

export function hasOneOf(tokens: Token[], ...wordSets: Set<string>[]): boolean {
  return tokens.some((token) => isOneOf(token, ...wordSets));
}

export function hasWord(tokens: Token[], lowerText: string): boolean {
  return tokens.some((token) => token.lowerText === lowerText);
}

export function isWordOrNoun(token: Token | undefined): boolean {
  return token?.kind === 'word' || token?.kind === 'noun';
}

export function isTitleToken(token: Token): boolean {
  return isWordOrNoun(token) || token.text === '/' || token.text === '#';
}

export function isNumeral(token: Token): boolean {
  return token.kind === 'word' && !LETTER.test(token.text);
}

/** False for the words that only accompany a date or a time, as in "on Sep 14 at 5 pm EST". */
export function isTitleWord(token: Token): boolean {
  return isWordOrNoun(token) && !isNumeral(token) && !isOneOf(token, VALUE_WORDS, TIME_ZONES);
}

export function getTokensBefore(tokens: Token[], token: Token): Token[] {
  return tokens.slice(0, Math.max(0, tokens.indexOf(token)));
}

export function getTokensAfter(tokens: Token[], token: Token): Token[] {
  return tokens.slice(tokens.indexOf(token) + 1);
}

export function omitWords(tokens: Token[], ...wordSets: Set<string>[]): Token[] {
  return tokens.filter((token) => !isOneOf(token, ...wordSets));
}

export function takeWhile(
  tokens: Token[],
  predicate: (token: Token, index: number) => boolean,
): Token[] {
  const endIndex = tokens.findIndex((token, index) => !predicate(token, index));
  return endIndex < 0 ? tokens : tokens.slice(0, endIndex);
}

export function takeLastWhile(tokens: Token[], predicate: (token: Token) => boolean): Token[] {
  return tokens.slice(tokens.findLastIndex((token) => !predicate(token)) + 1);
}

/** Removes the brackets, and the tokens between each pair of them. */
export function omitParentheses(tokens: Token[]): Token[] {
  const keptTokens: Token[] = [];
  const openIndexes: number[] = [];
  for (const token of tokens) {
    if (isOneOf(token, OPENING_BRACKETS)) openIndexes.push(keptTokens.length);
    else if (isOneOf(token, CLOSING_BRACKETS))
      keptTokens.splice(openIndexes.pop() ?? keptTokens.length);
    else keptTokens.push(token);
  }
  return keptTokens;
}

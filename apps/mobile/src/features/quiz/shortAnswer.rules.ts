import { distance } from 'fastest-levenshtein';
import { normalizeText } from '../../lib/normalizeText';

/** A number with its sign and decimals, a word, or a symbol that is part of a name, as in C++. */
const TOKEN = /(?:(?<![\p{L}\d])-)?\d*\.?\d+|[\p{L}\p{M}]+|[+#]/gu;
const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3}\b)/g;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/g;
/** Roman numerals and spelled tens are one edit from another number: XVII and XVIII, sixty and sixth. */
const NUMERAL = /\d|^[ivxlc]+$|^(?:twen|thir|for|fif|six|seven|eigh|nine)ty$/;
const ARTICLES = ['a', 'an', 'the'];
const SPELLINGS_FROM_ONE = [
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty',
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth',
  'i ii iii iv',
];
const DIGITS_BY_SPELLING = new Map(
  SPELLINGS_FROM_ONE.flatMap((spellings) =>
    spellings.split(' ').map((word, index) => [word, String(index + 1)] as const),
  ),
);
const MIN_TYPO_WORD_LENGTH = 5;
/** Opposites often differ only here: micro and macro, afferent and efferent, biotic and abiotic. */
const EXACT_PREFIX_LENGTH = 2;

function normalizeNumber(token: string): string {
  return token.includes('.') ? String(Number(token)) : (DIGITS_BY_SPELLING.get(token) ?? token);
}

/** An article is never the last word, so "vitamin A" keeps its letter. */
function tokenizeAnswer(text: string): string[] {
  const plainText = normalizeText(text)
    .replace(/[−–]/g, '-')
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(ORDINAL_SUFFIX, '');
  const tokens = plainText.match(TOKEN) ?? [plainText];
  return tokens
    .filter((token, index) => !ARTICLES.includes(token) || index === tokens.length - 1)
    .map(normalizeNumber);
}

function isTransposition(first: string, second: string): boolean {
  const index = first.split('').findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  return (
    first.slice(0, index) +
      first.charAt(index + 1) +
      first.charAt(index) +
      first.slice(index + 2) ===
    second
  );
}

function isSameWord(typed: string, expected: string): boolean {
  if (typed === expected) return true;
  if (NUMERAL.test(typed) || NUMERAL.test(expected)) return false;
  if (typed.slice(0, EXACT_PREFIX_LENGTH) !== expected.slice(0, EXACT_PREFIX_LENGTH)) return false;
  if (typed === `${expected}s` || expected === `${typed}s`) return true;
  return (
    expected.length >= MIN_TYPO_WORD_LENGTH &&
    (distance(typed, expected) === 1 || isTransposition(typed, expected))
  );
}

/** Ignores the spaces between words, as in "cell wall" and "cellwall", but not between numbers. */
function joinTokens(tokens: string[]): string {
  return tokens.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
}

/**
 * Ignores case, punctuation, articles and one typo a word, but never a different number.
 * A response that spells one of `otherTerms` is that term, and not a typo of `answer`.
 */
export function isShortAnswerCorrect(
  response: string,
  answer: string,
  otherTerms: string[],
): boolean {
  const typedTokens = tokenizeAnswer(response);
  const expectedTokens = tokenizeAnswer(answer);
  const typedText = joinTokens(typedTokens);
  if (typedText === joinTokens(expectedTokens)) return true;
  return (
    typedTokens.length === expectedTokens.length &&
    expectedTokens.every((expected, index) => isSameWord(typedTokens[index] ?? '', expected)) &&
    !otherTerms.some((term) => joinTokens(tokenizeAnswer(term)) === typedText)
  );
}

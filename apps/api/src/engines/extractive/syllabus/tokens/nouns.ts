import { ITEM_NOUNS } from '../vocabulary/itemNouns';
import { CARDINALS, ROMAN_NUMERALS } from '../vocabulary/words';
import { DAY_FIRST_DATE_END } from './dates';
import type { TokenValue } from './token';
import { WORD_END } from './wordPatterns';

/** "Exam II" and "Essay Two", but not "the exam I will give" or "the essay two weeks later". */
export const SPELLED_NUMBER = `(?:${[...CARDINALS, ...ROMAN_NUMERALS].join('|')})(?!-?\\p{L}|['’]| (?:will|weeks?|days?|of)\\b)`;
/** A number that starts a date, a time or a quantity is not an item's number. */
const NOT_ANOTHER_VALUE = String.raw`(?![/:.]\d|-\d\d?-\d| ?(?:%|[ap]\.?m\b)|[- ](?:points?|pts|pages?|percent|min\w*|hours?)\b|${DAY_FIRST_DATE_END})`;
export const DIGITS = String.raw`\d\d?(?:\.\d\d?|[a-d])?${WORD_END}${NOT_ANOTHER_VALUE}`;
/** The dash in "Exam - II", whose number ends the name. */
const SPACED_DASH = String.raw` [-–] (?=(?:\d|[iv]{1,3})(?:$| ?[(:,]))`;
const NUMBER_PREFIX = String.raw`(?: ?# ?| no\. ?|${SPACED_DASH}|[- ])`;
/** "2", "2-3" or "2 and 3". */
const ONE_OR_TWO_NUMBERS = `${DIGITS}(?:(?:[-–]| ?& ?| and )${DIGITS})?`;
const ITEM_NUMBER = `${NUMBER_PREFIX}?(?<number>${ONE_OR_TWO_NUMBERS}|(?<=[-# ])${SPELLED_NUMBER})`;
export const NOUN_SPELLINGS = ITEM_NOUNS.map((noun) => noun.spellings).join('|');
export const NOUN_WORD = `(?<singular>${NOUN_SPELLINGS})(?<plural>s|(?<=z)z?es)?`;
export const NOUN = `${NOUN_WORD}(?:${ITEM_NUMBER}|${WORD_END})`;
const NOUN_PATTERNS = ITEM_NOUNS.map((noun) => ({
  noun,
  pattern: new RegExp(`^(?:${noun.spellings})`, 'iu'),
}));

export function parseNounToken({ 0: text, groups = {} }: RegExpExecArray): TokenValue | null {
  const noun = NOUN_PATTERNS.find(({ pattern }) => pattern.test(text))?.noun;
  const { singular = text, plural, number = null } = groups;
  return noun ? { kind: 'noun', noun, singular, isPlural: plural !== undefined, number } : null;
}

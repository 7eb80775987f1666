import { CARDINALS, ORDINALS, ROMAN_NUMERALS } from '../vocabulary/words';

const NUMBERS_BY_WORD = new Map(
  [CARDINALS, ORDINALS, ROMAN_NUMERALS].flatMap((words) =>
    words.map((word, index) => [word, index + 1] as const),
  ),
);
export const DIGIT = /\d/;
const DIGITS_WITH_SUFFIX = /^\d\d?(?:st|nd|rd|th)?$/i;

/** Parses "3", "3rd", "three", "third" or "III". */
export function parseNumber(text: string): number | null {
  if (DIGITS_WITH_SUFFIX.test(text)) return parseInt(text, 10);
  return NUMBERS_BY_WORD.get(text.toLowerCase()) ?? null;
}

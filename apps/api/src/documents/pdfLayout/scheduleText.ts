import { MONTH } from '../text/datePatterns';

const WEEKDAY = String.raw`(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}|m|tu?|w|th|r|f)\b[.,]{0,2}`;
const DATE = String.raw`(?:${WEEKDAY} ?)?(?:${MONTH}\.? ?\d\d?|\d\d?[ -]${MONTH}\.?|\d\d?/\d\d?(?:/\d{2,4})?)`;

const ROW_KEY = new RegExp(
  String.raw`^(?:${DATE}(?: \(?${WEEKDAY}\)?)?|${WEEKDAY}|[\d.]{1,5} ?%)$`,
  'i',
);
const NUMERIC_DATE = /^\(?\d\d?\/\d\d?(?:\/\d{2,4})?\)?$/;
const LEADING_DATE = new RegExp(`^${DATE}`, 'i');
const CAPITALIZED_WORD = String.raw`\p{Lu}[\p{L}-]{1,20}`;
const WORDS_BEFORE_COLON = String.raw`(?: [\p{L}\d#]{1,20}){0,2}:`;
const ENTRY_NUMBER = String.raw` #?\d\d?\b`;
const LEADING_LABEL = new RegExp(
  `^${CAPITALIZED_WORD}(?:${WORDS_BEFORE_COLON}|${ENTRY_NUMBER})`,
  'u',
);

/** True for a date, weekday or percentage on its own: a value that a table row has only one of. */
export function isRowKey(text: string): boolean {
  return ROW_KEY.test(text);
}

/** True for "10/21" and "(10/21/26)". */
export function isNumericDate(text: string): boolean {
  return NUMERIC_DATE.test(text);
}

/** True if `text` starts with a date, or with a label such as "Reading:" or "Week 3". */
export function startsWithEntryKey(text: string): boolean {
  return LEADING_DATE.test(text) || LEADING_LABEL.test(text);
}

export const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const WEEKDAY = String.raw`(?:mon|tue|wed|thu|fri|sat|sun)(?:[a-z]{0,3}day|s|rs?)?\.?`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? |[-/])\d{2,4}`;
const TIME = String.raw`(?:,? |T| at )\d\d?(?::\d\d){0,2} ?(?:[ap]m)?`;
const DATE_FORMATS = [
  String.raw`${MONTH}\.? ${DAY}(?!\d)`,
  String.raw`${DAY}[ -]${MONTH}\b`,
  String.raw`\d{4}[-/]\d\d[-/]\d\d`,
  String.raw`\d{1,2}/\d{1,2}\b`,
  String.raw`\d{1,2}[-.]\d{1,2}[-.]20\d\d`,
].join('|');

export const DATE = new RegExp(String.raw`\b(?:${DATE_FORMATS})`, 'i');
const ONLY_DATE = new RegExp(
  `^(?:${WEEKDAY},? )?(?:${DATE_FORMATS})(?:${YEAR})?(?:${TIME})?$`,
  'i',
);
const DATE_FRAGMENT = new RegExp(String.raw` ${WEEKDAY}$|^20\d\d[ :]`, 'i');

/** True for "Due Monday" and "2026: Essay", which a comma has cut from their date. */
export function hasDateFragment(text: string): boolean {
  return DATE_FRAGMENT.test(text);
}

export function hasDate(text: string): boolean {
  return DATE.test(text);
}

/** True for a date with or without its weekday, year and time. */
export function isOnlyDate(text: string): boolean {
  return ONLY_DATE.test(text);
}

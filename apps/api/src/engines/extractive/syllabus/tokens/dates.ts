import {
  resolvePrintedDate,
  type PrintedDate,
  type ResolvedDate,
  type Term,
} from '../../../syllabusDates';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** Indexed by weekday. "R" is Thursday in class timetables. */
const WEEKDAY_PREFIXES = [/^su/i, /^m/i, /^t(?!h)/i, /^w/i, /^(?:th|r)/i, /^f/i, /^sa/i];
export const CENTURY = 2000;
const NUMBERS = /\d+/g;
const RANGE_DASH = /[-–]/;

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
export const WEEKDAY_NAME =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|mon|tues?|weds?|thu(?:rs?)?|fri)';
/** These are weekdays only beside a date or on their own. */
export const WEEKDAY_CODE = '(?:sun?|sat?|mo?|tu?|we?|th|r|fr?)';

export const WEEKDAY = `(?:${WEEKDAY_NAME}|${WEEKDAY_CODE})`;
const WEEKDAY_BEFORE = String.raw`(?:(?<weekday>${WEEKDAY})\b[.,]{0,2} ?(?:[-–] |the )?)`;
const WEEKDAY_IN_PARENTHESES = String.raw` ?\((?<weekdayInParentheses>${WEEKDAY})\.?\)`;
const NO_DATE_FOLLOWS = String.raw`(?![.,]{0,2} (?:${MONTH}|\d\d?/|\d\d? ${MONTH}))`;
const WEEKDAY_AFTER = String.raw`(?:${WEEKDAY_IN_PARENTHESES}|,? (?<weekdayAfter>${WEEKDAY_NAME})\b${NO_DATE_FOLLOWS})?`;
const DAY = String.raw`\d\d?(?!\d)(?: ?(?:st|nd|rd|th)\b)?`;
const NOT_A_QUANTITY = String.raw`(?![:.]\d| ?(?:%|[ap]\.?m\b|noon|points|pts|pages|min))`;
const DAY_RANGE_END = String.raw` ?[-–] ?${DAY}${NOT_A_QUANTITY}(?!/| ${MONTH})`;
const LIST_SEPARATOR = '(?:,? (?:and|&) |, ?| ?[/&] ?)';
/** In "Sep 14, 7-9 pm", the 7 starts a time. */
const NOT_A_RANGE_START = String.raw`(?! ?(?:[-–]|to) ?(?:\d|noon))`;
const DAY_LIST_END = `(?:${LIST_SEPARATOR}${DAY}${NOT_A_QUANTITY}${NOT_A_RANGE_START}){1,12}`;
const DAYS = `(?<days>${DAY}${NOT_A_QUANTITY}(?:${DAY_RANGE_END}|${DAY_LIST_END})?)`;
const DAYS_BEFORE_MONTH = `(?<days>${DAY}(?:(?: ?[-–] ?|${LIST_SEPARATOR})${DAY}){0,4})`;
const YEAR = String.raw`(?:\.?,? ?(?<year>(?:19|20)\d\d)\b)?`;
/** In "2 Oct 14", the first number is not part of the date. */
const NO_DAY_FOLLOWS = String.raw`(?!\.? ?${DAY}${NOT_A_QUANTITY}(?! ?[-–] ?\d\d?(?::| ?[ap]m)))`;
const NOT_A_FRACTION = String.raw`(?![\d/%"”]|(?:rd|th)s? of\b|\.\d| (?:of|pages?|hours?|inch|letter|credits?|points?)\b)`;

export const DAY_FIRST_DATE_END = `(?: of |[- ])?${MONTH}${NO_DAY_FOLLOWS}`;

/** `first` and `second` are a month and a day, in the document's order. */
export const DATE_FORMATS = [
  // Sep 14; Sept. 14-16; September 14, 21 and 28, 2026
  String.raw`${WEEKDAY_BEFORE}?(?<month>${MONTH})[.,]?[- ]?${DAYS}${YEAR}`,
  // 14-Sep-26
  String.raw`${WEEKDAY_BEFORE}?(?<days>\d\d?)-(?<month>${MONTH})-(?<year>(?:20)?\d\d)\b(?!-)`,
  // 14 Sep; 14th of September; 14-16 September 2026
  `${WEEKDAY_BEFORE}?${DAYS_BEFORE_MONTH}(?: of |[- ])?(?<month>${MONTH})${NO_DAY_FOLLOWS}${YEAR}`,
  // 2026-09-14; 2026-09-14T09:00
  String.raw`${WEEKDAY_BEFORE}?(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<days>\d\d?)(?:\b|T(?=\d))`,
  // 9/14; 9/14/26; 9/14-16
  String.raw`${WEEKDAY_BEFORE}?(?<first>\d\d?)/(?<second>\d\d?)(?:/(?<year>(?:20)?\d\d))?${NOT_A_FRACTION}(?<nextDay>(?:[-–]|, ?| ?& ?)${DAY}${NOT_A_QUANTITY}(?![/-]))?`,
  // 14.9.2026; 9-14-26
  String.raw`${WEEKDAY_BEFORE}?(?<first>\d\d?)(?<separator>[-.])(?<second>\d\d?)\k<separator>(?<year>20\d\d|[1-3]\d)\b(?![-.]\d)`,
  // Mon 14.9.
  String.raw`(?<weekday>${WEEKDAY_NAME})[.,]{0,2} (?<first>\d\d?)\.(?<second>\d\d?)\.(?!\d)`,
].map((format) => format + WEEKDAY_AFTER);

/** "14 Sep 26" or "14 Sep 3", where the last number may be a year or a week number. */
export const MONTH_BETWEEN_NUMBERS = String.raw`${WEEKDAY_BEFORE}?(?<days>${DAY}) ?(?<month>${MONTH})\.? ?(?<lastNumber>\d\d?)\b${NOT_A_QUANTITY}`;

/** "9.14" or "9-14" where an entry starts. In most documents these are sections and ranges. */
export const SHORT_DATE = String.raw`(?<=^|\| |due:? )${WEEKDAY_BEFORE}?(?<first>\d\d?)[-.](?<second>\d\d?)\b(?![-.]\d)`;

type DateGroups = Partial<Record<string, string>>;

export interface DateContext {
  term: Term;
  /** True if "4/9" is 4 September. */
  isDayFirst: boolean;
  /** True if "4 Sep 26" is 4 September. */
  isDayBeforeMonthName: boolean;
  /** True if "9.14" is a date. */
  hasShortDates: boolean;
}

export function parseMonth(text: string): number {
  return Number(text) || MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}

export function parseWeekday(text: string): number {
  return WEEKDAY_PREFIXES.findIndex((prefix) => prefix.test(text));
}

function parsePrintedDates(groups: DateGroups, isDayFirst: boolean): PrintedDate[] {
  const { first = '', second = '', nextDay = '' } = groups;
  const { month = isDayFirst ? second : first, days = isDayFirst ? first : second + nextDay } =
    groups;
  const weekday = groups.weekday ?? groups.weekdayInParentheses ?? groups.weekdayAfter;
  const year = groups.year?.length === 2 ? CENTURY + Number(groups.year) : Number(groups.year);
  const daysOfMonth = (days.match(NUMBERS) ?? []).map(Number);
  return daysOfMonth
    .filter((dayOfMonth, index) => dayOfMonth > (daysOfMonth[index - 1] ?? 0))
    .map((dayOfMonth, index) => ({
      year: year || null,
      month: parseMonth(month),
      dayOfMonth,
      weekday: weekday && index === 0 ? parseWeekday(weekday) : null,
    }));
}

/** Converts a match of one of `DATE_FORMATS`. Dates that do not exist are omitted. */
export function parseDates(
  groups: DateGroups,
  { term, isDayFirst }: Pick<DateContext, 'term' | 'isDayFirst'>,
): ResolvedDate[] {
  return parsePrintedDates(groups, isDayFirst).flatMap(
    (printed) => resolvePrintedDate(printed, term) ?? [],
  );
}

export function isDayRange({ days = '', nextDay = '' }: DateGroups): boolean {
  return RANGE_DASH.test(days + nextDay);
}

import { getDayOfMonth, getDistanceToTerm, getYear, type Term } from '../../../syllabusDates';
import {
  CENTURY,
  DATE_FORMATS,
  MONTH,
  MONTH_BETWEEN_NUMBERS,
  parseDates,
  SHORT_DATE,
  type DateContext,
} from './dates';

const MIN_COUNTER_STEP_SHARE = 0.6;
/** A larger number before a month is rarely the number of an item, as in "Quiz 2 Oct 14". */
const MAX_USUAL_ITEM_NUMBER = 12;
const MIN_TERM_DATE_SHARE = 0.8;
const MIN_LATE_DATE_COUNT = 3;
const MONTH_BETWEEN_NUMBERS_PATTERN = new RegExp(String.raw`\b${MONTH_BETWEEN_NUMBERS}`, 'gi');
const SHORT_DATE_PATTERN = new RegExp(SHORT_DATE, 'gim');
const NUMERIC_DATE_PATTERNS = DATE_FORMATS.filter((format) => format.includes('<first>')).map(
  (format) => new RegExp(String.raw`(?<![\w/.])${format}`, 'gi'),
);
const MONTH_PATTERN = new RegExp(String.raw`\b${MONTH}\.? \d|\d ${MONTH}`, 'gi');

/** Chooses the order in which more numeric dates exist, match their weekday and are in the term. */
function detectDayFirst(matches: RegExpExecArray[], term: Term): boolean {
  const getScore = (isDayFirst: boolean): number => {
    const dates = matches.flatMap((match) => parseDates(match.groups ?? {}, { term, isDayFirst }));
    return (
      dates.filter((date) => date.flags.length === 0).length +
      dates.filter((date) => getDistanceToTerm(date.day, term) === 0).length
    );
  };
  return getScore(true) > getScore(false);
}

/** Unlike section numbers, dates advance through the term, and some are late in their month. */
function areShortDates(matches: RegExpExecArray[], term: Term): boolean {
  const isDayFirst = detectDayFirst(matches, term);
  const days = matches
    .flatMap((match) => parseDates(match.groups ?? {}, { term, isDayFirst }))
    .map(({ day }) => day)
    .filter(
      (day, index, allDays) =>
        getDistanceToTerm(day, term) === 0 && day > (allDays[index - 1] ?? 0),
    );
  const lateDays = days.filter((day) => getDayOfMonth(day) > MAX_USUAL_ITEM_NUMBER);
  return (
    days.length >= MIN_TERM_DATE_SHARE * matches.length && lateDays.length >= MIN_LATE_DATE_COUNT
  );
}

/** True if `numbers` mostly repeat or count up by one, as years and week numbers do. */
function isCounter(numbers: number[]): boolean {
  const steps = numbers.slice(1).map((number, index) => number - (numbers[index] ?? 0));
  const counterSteps = steps.filter((step) => step === 0 || step === 1);
  return counterSteps.length > MIN_COUNTER_STEP_SHARE * numbers.length;
}

/** In "14 Sep 26", the first number is the day if the last is the year or a counter. */
function detectDayBeforeMonthName(text: string, term: Term): boolean {
  const matches = [...text.matchAll(MONTH_BETWEEN_NUMBERS_PATTERN)];
  const firstNumbers = matches.map((match) => parseInt(match.groups?.days ?? '', 10));
  const lastNumbers = matches.map((match) => Number(match.groups?.lastNumber));
  const endsWithYear = lastNumbers.every((number) => CENTURY + number === getYear(term.firstDay));
  const endsWithCounter = isCounter(lastNumbers) && !isCounter(firstNumbers);
  return (
    (endsWithYear || endsWithCounter) &&
    firstNumbers.some((number) => number > MAX_USUAL_ITEM_NUMBER)
  );
}

/** Settles the order of day and month once for the whole of `text`. */
export function detectDateContext(text: string, term: Term): DateContext {
  const numericDates = NUMERIC_DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  const shortDates = [...text.matchAll(SHORT_DATE_PATTERN)];
  const otherDateCount = numericDates.length + (text.match(MONTH_PATTERN)?.length ?? 0);
  const hasShortDates = shortDates.length > otherDateCount && areShortDates(shortDates, term);
  return {
    term,
    hasShortDates,
    isDayFirst: detectDayFirst(hasShortDates ? shortDates : numericDates, term),
    isDayBeforeMonthName: detectDayBeforeMonthName(text, term),
  };
}

import { ITEM_NOUNS } from '../vocabulary/itemNouns';
import { DUE_PHRASES, SUBMISSION_VERBS, UNDATED_PHRASES } from '../vocabulary/phrases';
import { CARDINALS, CONJUNCTIONS, RANGE_CONNECTORS, ROMAN_NUMERALS } from '../vocabulary/words';
import {
  DATE_FORMATS,
  DAY_FIRST_DATE_END,
  isDayRange,
  MONTH_BETWEEN_NUMBERS,
  parseDates,
  parseWeekday,
  WEEKDAY_CODE,
  WEEKDAY_NAME,
  type DateContext,
} from './dates';
import { parseNumber } from './numbers';
import { parseTime, TIME_FORMAT } from './times';
import { hasOneOf, isOneOf, takeLastWhile, type Token, type TokenValue } from './token';

/** Spaces, and the emphasis marks of plain text. */
const SKIPPED_CHARACTERS = ' *_`';
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2012\u2212]/g;
const LETTER_OR_DIGIT = String.raw`[\p{L}\p{N}]`;
const WORD_END = `(?!${LETTER_OR_DIGIT})`;
const WEB_ADDRESS = String.raw`(?:https?://|www\.)\S+`;
/** The punctuation inside "take-home", "Q&A" and "2.1", but not in "Essay-due". */
const WORD_JOINER = String.raw`(?:[-'’&](?=\p{L})(?!due)|[-.](?=\d))`;
const WORD = String.raw`n/a\b|${LETTER_OR_DIGIT}+(?:${WORD_JOINER}${LETTER_OR_DIGIT}+)*`;

/** "Exam II" and "Essay Two", but not "the exam I will give" or "the essay two weeks later". */
const SPELLED_NUMBER = `(?:${[...CARDINALS, ...ROMAN_NUMERALS].join('|')})(?!-?\\p{L}|['’]| (?:will|weeks?|days?|of)\\b)`;
/** A number that starts a date, a time or a quantity is not an item's number. */
const NOT_ANOTHER_VALUE = String.raw`(?![/:.]\d|-\d\d?-\d| ?(?:%|[ap]\.?m\b)|[- ](?:points?|pts|pages?|percent|min\w*|hours?)\b|${DAY_FIRST_DATE_END})`;
const DIGITS = String.raw`\d\d?(?:\.\d\d?|[a-d])?${WORD_END}${NOT_ANOTHER_VALUE}`;
const NUMBER_PREFIX = String.raw`(?: ?# ?| no\. ?|[- ])`;
/** "2", "2-3" or "2 and 3". */
const ONE_OR_TWO_NUMBERS = `${DIGITS}(?:(?:-| ?& ?| and )${DIGITS})?`;
const ITEM_NUMBER = `${NUMBER_PREFIX}?(?<number>${ONE_OR_TWO_NUMBERS}|(?<=[-# ])${SPELLED_NUMBER})`;
const NOUN_SPELLINGS = ITEM_NOUNS.map((noun) => noun.spellings).join('|');
const NOUN_WORD = `(?<singular>${NOUN_SPELLINGS})(?<plural>s|(?<=z)z?es)?`;
const NOUN = `${NOUN_WORD}(?:${ITEM_NUMBER}|${WORD_END})`;
const NOUN_PATTERNS = ITEM_NOUNS.map((noun) => ({
  noun,
  pattern: new RegExp(`^(?:${noun.spellings})`, 'iu'),
}));

/** "Th: Quiz 2", "Quiz 2 (Th)", "due Sun", or the whole text. */
const DELIMITED_WEEKDAY_CODE = String.raw`(?<=^|[(;,] ?|due |by )${WEEKDAY_CODE}(?=\.?(?:$|[:)\t]| [-–\d]))`;

interface TokenRule {
  pattern: RegExp;
  /** Returns null to leave the text to the following rules. */
  parse: (match: RegExpExecArray, context: DateContext) => TokenValue | null;
}

function defineRule(source: string, parse: TokenRule['parse']): TokenRule {
  return { pattern: new RegExp(source, 'iuy'), parse };
}

function parseDateToken({ groups = {} }: RegExpExecArray, context: DateContext): TokenValue | null {
  const dates = parseDates(groups, context);
  return dates.length > 0 ? { kind: 'date', dates, isRange: isDayRange(groups) } : null;
}

function parseTimeToken({ groups = {} }: RegExpExecArray): TokenValue | null {
  const time = parseTime(groups);
  return time === null ? null : { kind: 'time', time };
}

function parseNounToken({ 0: text, groups = {} }: RegExpExecArray): TokenValue | null {
  const noun = NOUN_PATTERNS.find(({ pattern }) => pattern.test(text))?.noun;
  const { singular = text, plural, number = null } = groups;
  return noun ? { kind: 'noun', noun, singular, isPlural: plural !== undefined, number } : null;
}

/** In order of precedence. */
const TOKEN_RULES = [
  defineRule(WEB_ADDRESS, () => ({ kind: 'punctuation' })),
  defineRule(MONTH_BETWEEN_NUMBERS, (match, context) =>
    context.isDayBeforeMonthName ? parseDateToken(match, context) : null,
  ),
  ...DATE_FORMATS.map((format) => defineRule(format, parseDateToken)),
  defineRule(TIME_FORMAT, parseTimeToken),
  defineRule(String.raw`\d{1,3}(?:\.\d{1,3}|,\d)? ?(?:%|per ?cent\b)`, ([text]) => ({
    kind: 'percent',
    percent: parseFloat(text.replace(',', '.')),
  })),
  defineRule(String.raw`\d{1,4} ?(?:points|pts|marks)\b`, () => ({ kind: 'points' })),
  defineRule(String.raw`(?:week|wk)\.? ?#?(${DIGITS}|${SPELLED_NUMBER})`, ([, number = '']) => ({
    kind: 'week',
    weekNumber: parseNumber(number) ?? 1,
  })),
  defineRule(`${WEEKDAY_NAME}(?<=days?)s${WORD_END}`, ([text]) => ({
    kind: 'weekday',
    weekday: parseWeekday(text),
    isPlural: true,
  })),
  defineRule(`${WEEKDAY_NAME}${WORD_END}|${DELIMITED_WEEKDAY_CODE}`, ([text]) => ({
    kind: 'weekday',
    weekday: parseWeekday(text),
    isPlural: false,
  })),
  defineRule(`(?:${UNDATED_PHRASES.join('|')})${WORD_END}`, () => ({ kind: 'undated' })),
  defineRule(`(?:${DUE_PHRASES.join('|')})${WORD_END}`, () => ({ kind: 'due', isVerb: false })),
  defineRule(`(?:${SUBMISSION_VERBS.join('|')})${WORD_END}`, () => ({ kind: 'due', isVerb: true })),
  defineRule(`${NOUN_WORD}(?= ${MONTH_BETWEEN_NUMBERS})`, (match, context) =>
    context.isDayBeforeMonthName ? parseNounToken(match) : null,
  ),
  defineRule(NOUN, parseNounToken),
  defineRule(`take home|in class(?= (?:${NOUN_SPELLINGS}))|make up|${WORD}`, () => ({
    kind: 'word',
  })),
  defineRule(String.raw`-+|\.+|\S|\t`, () => ({ kind: 'punctuation' })),
];

function readToken(source: string, start: number, context: DateContext): Token | null {
  if (SKIPPED_CHARACTERS.includes(source.charAt(start))) return null;
  for (const { pattern, parse } of TOKEN_RULES) {
    pattern.lastIndex = start;
    const match = pattern.exec(source);
    const value = match && parse(match, context);
    if (!value) continue;
    const [text] = match;
    const lowerText = text.toLowerCase().replace(' ', '-');
    return { text, lowerText, start, end: start + text.length, ...value };
  }
  return null;
}

/** Appends `token`. A date that continues a range or a list is merged into the date before it. */
function appendToken(tokens: Token[], token: Token): void {
  if (token.kind === 'date') {
    const connectors = takeLastWhile(
      tokens.slice(-2),
      (other) => isOneOf(other, RANGE_CONNECTORS) || isOneOf(other, CONJUNCTIONS),
    );
    const previous = tokens.at(-1 - connectors.length);
    if (previous?.kind === 'date') {
      previous.dates.push(...token.dates);
      previous.isRange ||= hasOneOf(connectors, RANGE_CONNECTORS);
      previous.end = token.end;
      tokens.length -= connectors.length;
      return;
    }
  }
  tokens.push(token);
}

/** Splits `text` into dates, times, item nouns, deadline cues, other words and punctuation. */
export function tokenize(text: string, context: DateContext): Token[] {
  const source = text.replace(TYPOGRAPHIC_HYPHENS, '-');
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < text.length) {
    const token = readToken(source, offset, context);
    if (token) appendToken(tokens, token);
    offset = token?.end ?? offset + 1;
  }
  return tokens;
}

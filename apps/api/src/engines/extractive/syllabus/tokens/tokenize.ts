import { DUE_PHRASES, SUBMISSION_VERBS, UNDATED_PHRASES } from '../vocabulary/phrases';
import { CONJUNCTIONS, RANGE_CONNECTORS } from '../vocabulary/words';
import {
  DATE_FORMATS,
  isDayRange,
  MONTH,
  MONTH_BETWEEN_NUMBERS,
  parseDates,
  parseWeekday,
  SHORT_DATE,
  WEEKDAY_CODE,
  WEEKDAY_NAME,
  type DateContext,
} from './dates';
import { DIGITS, NOUN, NOUN_SPELLINGS, NOUN_WORD, parseNounToken, SPELLED_NUMBER } from './nouns';
import { parseNumber } from './numbers';
import { parseTime, TIME_FORMAT } from './times';
import { hasOneOf, isOneOf, takeLastWhile, type Token, type TokenValue } from './token';
import { WEB_ADDRESS, WORD, WORD_END } from './wordPatterns';

/** Spaces, and the emphasis marks of plain text. */
const SKIPPED_CHARACTERS = ' *_`';
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2012\u2212]/g;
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

/** Dates, times and quantities, in order of precedence. */
const VALUE_RULES = [
  defineRule(MONTH_BETWEEN_NUMBERS, (match, context) =>
    context.isDayBeforeMonthName ? parseDateToken(match, context) : null,
  ),
  ...DATE_FORMATS.map((format) => defineRule(format, parseDateToken)),
  defineRule(TIME_FORMAT, parseTimeToken),
  defineRule(SHORT_DATE, (match, context) =>
    context.hasShortDates ? parseDateToken(match, context) : null,
  ),
  defineRule(String.raw`\d{1,3}(?:\.\d{1,3}|,\d)? ?(?:%|per ?cent\b)`, ([text]) => ({
    kind: 'percent',
    percent: parseFloat(text.replace(',', '.')),
  })),
  defineRule(String.raw`\d{1,4} ?(?:points|pts|marks)\b`, () => ({ kind: 'points' })),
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
];

/** In order of precedence. */
const WORD_RULES = [
  defineRule(WEB_ADDRESS, () => ({ kind: 'punctuation' })),
  defineRule(String.raw`(?:week|wk)\.? ?#?(${DIGITS}|${SPELLED_NUMBER})`, ([, number = '']) => ({
    kind: 'week',
    weekNumber: parseNumber(number) ?? 1,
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
const ALL_RULES = [...VALUE_RULES, ...WORD_RULES];

/** Most words cannot start a value, so this one test replaces all of `VALUE_RULES` for them. */
const VALUE_START = new RegExp(
  String.raw`\d|noon|midnight|${MONTH}|${WEEKDAY_NAME}|${WEEKDAY_CODE}\b`,
  'iuy',
);

function readToken(source: string, start: number, context: DateContext): Token | null {
  if (SKIPPED_CHARACTERS.includes(source.charAt(start))) return null;
  VALUE_START.lastIndex = start;
  for (const { pattern, parse } of VALUE_START.test(source) ? ALL_RULES : WORD_RULES) {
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
      previous.isRange ||=
        hasOneOf(connectors, RANGE_CONNECTORS) ||
        tokens.at(-2 - connectors.length)?.lowerText === 'between';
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

import {
  DAYS_PER_WEEK,
  findMonday,
  findWeekdayOnOrAfter,
  type ResolvedDate,
} from '../../../syllabusDates';
import { parseNumber } from '../tokens/numbers';
import { isNumeral, isOneOf, takeWhile, type Token } from '../tokens/token';
import { ENTRY_LABELS } from '../vocabulary/words';
import type { Period } from './line';

const ITEM_TOKEN_KINDS: Token['kind'][] = ['noun', 'due', 'percent', 'points'];
/** "L3", "Lec3" or "W3". */
const SESSION_CODE = /^(?:l|lec|w|s)\d\d?$/i;

export function createDayPeriod(date: ResolvedDate): Period {
  return { first: date, last: date, time: null };
}

export function createWeekPeriod(first: ResolvedDate): Period {
  return { first, last: { ...first, day: first.day + DAYS_PER_WEEK - 1 }, time: null };
}

export function countDays({ first, last }: Period): number {
  return last.day - first.day + 1;
}

/** Returns the day with `weekday` in the week in which `period` starts. */
export function selectWeekday({ first }: Period, weekday: number): Period {
  return createDayPeriod({ ...first, day: findWeekdayOnOrAfter(findMonday(first.day), weekday) });
}

/** Returns the leading tokens that say when an entry is, as in "Week 3, Class 5 (Tue 9/15):". */
export function getEntryPrefix(tokens: Token[]): Token[] {
  return takeWhile(tokens, (token) =>
    token.kind === 'word'
      ? isOneOf(token, ENTRY_LABELS) ||
        SESSION_CODE.test(token.text) ||
        isNumeral(token) ||
        parseNumber(token.text) !== null
      : !ITEM_TOKEN_KINDS.includes(token.kind),
  );
}

export function omitEntryPrefix(tokens: Token[]): Token[] {
  return tokens.slice(getEntryPrefix(tokens).length);
}

import {
  DAYS_PER_WEEK,
  findMonday,
  findWeekdayOnOrAfter,
  getDayOfMonth,
  getWeekday,
  resolvePrintedDate,
  type EpochDay,
  type ResolvedDate,
  type Term,
} from '../../../syllabusDates';
import { MONTH, parseMonth } from '../tokens/dates';
import { parseNumber } from '../tokens/numbers';
import { findToken, hasKind, isNumeral, isOneOf, takeWhile, type Token } from '../tokens/token';
import { WEEK_START_LABEL } from '../vocabulary/phrases';
import { ENTRY_LABELS } from '../vocabulary/words';
import type { Line, Period } from './line';

const MONTH_TITLE = new RegExp(String.raw`^${MONTH}\.?(?: \d{4})?$`, 'i');
const MAX_DAYS_BETWEEN_ROWS = 62;

type EntryText = Pick<Line, 'kind' | 'text' | 'tokens' | 'label'>;

export function createDayPeriod(date: ResolvedDate): Period {
  return { first: date, last: date, time: null };
}

function createWeekPeriod(first: ResolvedDate): Period {
  return { first, last: { ...first, day: first.day + DAYS_PER_WEEK - 1 }, time: null };
}

export function isSingleDay(period: Period): boolean {
  return period.first.day === period.last.day;
}

/** Returns the day with `weekday` in the week in which `period` starts. */
export function selectWeekday({ first }: Period, weekday: number): Period {
  return createDayPeriod({ ...first, day: findWeekdayOnOrAfter(findMonday(first.day), weekday) });
}

/** Returns the leading tokens that say when an entry is, as in "Week 3, Class 5 (Tue 9/15):". */
export function getEntryPrefix(tokens: Token[]): Token[] {
  return takeWhile(tokens, (token) =>
    token.kind === 'word'
      ? isOneOf(token, ENTRY_LABELS) || isNumeral(token) || parseNumber(token.text) !== null
      : !hasKind([token], 'noun', 'due', 'percent', 'points'),
  );
}

/** A heading or a numbered session may print its date after its topic. */
function getPeriodTokens({ kind, tokens }: EntryText): Token[] {
  const prefix = getEntryPrefix(tokens);
  const isSessionTitle =
    kind === 'heading' ||
    hasKind(prefix, 'week') ||
    (isOneOf(prefix[0], ENTRY_LABELS) && prefix.length > 1);
  if (!isSessionTitle || hasKind(prefix, 'date')) return prefix;
  return takeWhile(tokens, (token) =>
    token.kind === 'noun' ? token.noun.role === 'activity' : token.kind !== 'due',
  ).filter((token) => prefix.includes(token) || token.kind === 'date');
}

/** Follows a schedule from top to bottom, to complete entries such as "Thursday" or "Week 4". */
export class ScheduleCursor {
  private latestPeriod: Period | null = null;
  private latestDay: EpochDay | null = null;
  private readonly mondaysByWeekNumber = new Map<number, EpochDay>();
  private undatedWeekNumber: number | null = null;

  constructor(private readonly term: Term) {}

  /** Weeks are counted from the start of the term, unless the schedule has dated them. */
  getWeek(weekNumber: number): Period {
    const monday = this.mondaysByWeekNumber.get(weekNumber);
    if (monday !== undefined) return createWeekPeriod({ day: monday, flags: [] });
    const day = findMonday(this.term.firstDay) + (weekNumber - 1) * DAYS_PER_WEEK;
    return createWeekPeriod({ day, flags: ['inferred'] });
  }

  /** Returns the period that `entry` starts with, or null if it starts with none. */
  readPeriod(entry: EntryText): Period | null {
    if (MONTH_TITLE.test(entry.text)) this.startMonth(parseMonth(entry.text));
    const tokens = getPeriodTokens(entry);
    const week = findToken(tokens, 'week');
    if (week) {
      this.undatedWeekNumber = week.weekNumber;
      this.latestPeriod = this.getWeek(week.weekNumber);
    }

    const [first, ...otherDates] = findToken(tokens, 'date')?.dates ?? [];
    if (first) {
      const time = findToken(tokens, 'time')?.time ?? null;
      return this.advanceTo(
        WEEK_START_LABEL.test(`${entry.label} ${entry.text}`)
          ? createWeekPeriod(first)
          : { first, last: otherDates.at(-1) ?? first, time },
      );
    }
    const weekday = findToken(tokens, 'weekday');
    if (this.latestPeriod && weekday?.isPlural === false) {
      return selectWeekday(this.latestPeriod, weekday.weekday);
    }
    return week ? this.latestPeriod : null;
  }

  /** Returns the next date with `dayOfMonth`. Before any month is named, `weekday` selects it. */
  readDayOfMonth(dayOfMonth: number, weekday: number | null): Period | null {
    const startDay = this.latestDay ?? this.term.firstDay - MAX_DAYS_BETWEEN_ROWS / 2;
    for (let day = startDay; day <= startDay + MAX_DAYS_BETWEEN_ROWS; day += 1) {
      const isMonthKnown = this.latestDay !== null || getWeekday(day) === weekday;
      if (getDayOfMonth(day) !== dayOfMonth || !isMonthKnown) continue;
      const isMismatch = weekday !== null && getWeekday(day) !== weekday;
      return this.advanceTo(
        createDayPeriod({ day, flags: isMismatch ? ['weekday_mismatch'] : [] }),
      );
    }
    return null;
  }

  private startMonth(month: number): void {
    const printed = { year: null, month, dayOfMonth: 1, weekday: null };
    this.latestDay = resolvePrintedDate(printed, this.term)?.day ?? null;
  }

  private advanceTo(period: Period): Period {
    if (this.undatedWeekNumber !== null) {
      this.mondaysByWeekNumber.set(this.undatedWeekNumber, findMonday(period.first.day));
    }
    this.undatedWeekNumber = null;
    this.latestPeriod = period;
    this.latestDay = period.first.day;
    return period;
  }
}

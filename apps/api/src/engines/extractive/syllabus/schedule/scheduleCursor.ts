import {
  DAYS_PER_WEEK,
  findMonday,
  getDayOfMonth,
  getWeekday,
  resolvePrintedDate,
  type EpochDay,
  type Term,
} from '../../../syllabusDates';
import { MONTH, parseMonth } from '../tokens/dates';
import { parseNumber } from '../tokens/numbers';
import { isProse } from '../tokens/sentences';
import { findToken, hasKind, hasOneOf, takeWhile, type Token } from '../tokens/token';
import { WEEK_START_LABEL } from '../vocabulary/phrases';
import { ADMINISTRATIVE_WORDS, ENTRY_LABELS, RELEASE_WORDS } from '../vocabulary/words';
import type { Line, Period } from './line';
import {
  countDays,
  createDayPeriod,
  createWeekPeriod,
  getEntryPrefix,
  selectWeekday,
} from './periods';

const MONTH_TITLE = new RegExp(String.raw`^${MONTH}[.:]?(?: \d{4})?$`, 'i');
const DAYS_PER_MONTH = 31;
const MAX_TITLE_TOKEN_COUNT = 14;

interface Entry extends Pick<Line, 'kind' | 'text' | 'tokens' | 'label'> {
  /** True in a column where a number on its own is a day of the month. */
  isInDateColumn: boolean;
  /** The weekday of the entry's column in a calendar grid. */
  weekday: number | null;
}

/** True for "Week 2: Cells, Sep 8" and for "Cells (Sep 8)", which print a date after a topic. */
function isSessionTitle({ kind, tokens }: Entry, prefix: Token[]): boolean {
  if (hasOneOf(tokens, ADMINISTRATIVE_WORDS, RELEASE_WORDS)) return false;
  if (kind === 'heading' || hasKind(prefix, 'week')) return true;
  if (prefix.length > 1 && hasOneOf(prefix.slice(0, 1), ENTRY_LABELS)) return true;
  const endsWithDate = tokens.at(-3)?.text === '(' && tokens.at(-2)?.kind === 'date';
  return (
    kind === 'text' && endsWithDate && tokens.length <= MAX_TITLE_TOKEN_COUNT && !isProse(tokens)
  );
}

function getPeriodTokens(entry: Entry): Token[] {
  const prefix = getEntryPrefix(entry.tokens);
  const hasDateAfterPrefix = !hasKind(prefix, 'date') && hasKind(entry.tokens, 'date');
  if (!hasDateAfterPrefix || !isSessionTitle(entry, prefix)) return prefix;
  const topic = takeWhile(entry.tokens, (token) =>
    token.kind === 'noun' ? token.noun.role === 'activity' : token.kind !== 'due',
  );
  return [...prefix, ...topic.filter((token) => token.kind === 'date')];
}

/** A month calendar can start with the last days of the previous month. */
function listDaysNear(startDay: EpochDay, dayOfMonth: number): EpochDay[] {
  const firstDay = startDay - DAYS_PER_WEEK;
  const days = Array.from({ length: 2 * DAYS_PER_MONTH }, (_, index) => firstDay + index);
  return days.filter((day) => getDayOfMonth(day) === dayOfMonth);
}

/** Follows a schedule from top to bottom, to complete entries such as "Thursday" or "Week 4". */
export class ScheduleCursor {
  private latestPeriod: Period | null = null;
  private latestDay: EpochDay | null = null;
  private isUnderMonthTitle = false;
  private undatedWeekNumber: number | null = null;
  private readonly mondaysByWeekNumber = new Map<number, EpochDay>();

  constructor(readonly term: Term) {}

  /** Weeks are counted from the start of the term, unless the schedule has dated them. */
  getWeek(weekNumber: number): Period {
    const monday = this.mondaysByWeekNumber.get(weekNumber);
    if (monday !== undefined) return createWeekPeriod({ day: monday, flags: [] });
    const day = findMonday(this.term.firstDay) + (weekNumber - 1) * DAYS_PER_WEEK;
    return createWeekPeriod({ day, flags: ['inferred'] });
  }

  /** Returns the period that `entry` starts with, or null if it starts with none. */
  readPeriod(entry: Entry): Period | null {
    if (MONTH_TITLE.test(entry.text)) this.startMonth(parseMonth(entry.text));
    const tokens = getPeriodTokens(entry);
    const week = this.readWeek(tokens);
    return (
      this.readDates(tokens, entry) ??
      this.readDayOfMonth(tokens, entry) ??
      this.readWeekday(tokens) ??
      week
    );
  }

  private startMonth(month: number): void {
    const printed = { year: null, month, dayOfMonth: 1, weekday: null };
    this.latestDay = resolvePrintedDate(printed, this.term)?.day ?? null;
    this.isUnderMonthTitle = true;
  }

  private readWeek(tokens: Token[]): Period | null {
    const week = findToken(tokens, 'week');
    if (!week) return null;
    this.undatedWeekNumber = week.weekNumber;
    this.latestPeriod = this.getWeek(week.weekNumber);
    return this.latestPeriod;
  }

  private readDates(tokens: Token[], { label, text }: Entry): Period | null {
    const [first, ...otherDates] = findToken(tokens, 'date')?.dates ?? [];
    if (!first) return null;
    this.isUnderMonthTitle = false;
    if (WEEK_START_LABEL.test(`${label} ${text}`)) return this.advanceTo(createWeekPeriod(first));
    const time = findToken(tokens, 'time')?.time ?? null;
    const period = { first, last: otherDates.at(-1) ?? first, time };
    // A longer period is the whole course, not an entry of its schedule.
    return countDays(period) > DAYS_PER_MONTH ? null : this.advanceTo(period);
  }

  /** Reads "14" or "Tue 14" as the next date with that day of the month. */
  private readDayOfMonth(tokens: Token[], entry: Entry): Period | null {
    const [first, second] = tokens.filter((token) => token.kind !== 'punctuation');
    const weekday = first?.kind === 'weekday' ? first.weekday : entry.weekday;
    const dayOfMonth = parseNumber((first?.kind === 'weekday' ? second : first)?.text ?? '');
    if (dayOfMonth === null || (weekday === null && this.latestDay === null)) return null;

    const startDay = this.latestDay ?? this.term.firstDay - DAYS_PER_MONTH;
    const days = listDaysNear(startDay, dayOfMonth);
    const matchingDay = days.find((day) => getWeekday(day) === weekday);
    if (matchingDay !== undefined)
      return this.advanceTo(createDayPeriod({ day: matchingDay, flags: [] }));

    // Without a matching weekday, only its position says that the number is a day.
    const day = days.find((candidate) => candidate >= startDay);
    if (day === undefined) return null;
    const followsMonthTitle =
      this.isUnderMonthTitle &&
      (getDayOfMonth(startDay) === 1 || day - startDay <= 2 * DAYS_PER_WEEK);
    if (!entry.isInDateColumn && !followsMonthTitle) return null;
    return this.advanceTo(
      createDayPeriod({ day, flags: weekday === null ? [] : ['weekday_mismatch'] }),
    );
  }

  private readWeekday(tokens: Token[]): Period | null {
    const token = findToken(tokens, 'weekday');
    if (!this.latestPeriod || !token || token.isPlural) return null;
    return selectWeekday(this.latestPeriod, token.weekday);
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

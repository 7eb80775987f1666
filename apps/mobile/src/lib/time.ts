import { getOrInsert } from './collections';

// Three string types carry time through the app, and each sorts chronologically:
// an instant is ISO 8601 in UTC, a date is a local YYYY-MM-DD, and a time is a local HH:mm.

export const MINUTE_MS = 60_000;
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;
export const WEEK_DAYS = 7;

export interface LocalDateTime {
  date: string;
  time: string;
}

/** Returns a time zone's offset from UTC at an epoch time, both in milliseconds. */
type OffsetLookup = (timeMs: number) => number;

const lookupsByTimeZone = new Map<string, OffsetLookup>();

/** Reads plain numeric fields, because @date-fns/tz needs Intl polyfills on Hermes. */
function createOffsetLookup(timeZone: string): OffsetLookup {
  const offsetsByEpochMinute = new Map<number, number>();
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  function readOffsetMs(epochMinute: number): number {
    const timeMs = epochMinute * MINUTE_MS;
    const fields = formatter.format(timeMs).match(/\d+/g) ?? [];
    const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
    // With hour12: false, some engines print midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - timeMs;
  }

  return (timeMs) =>
    getOrInsert(offsetsByEpochMinute, Math.floor(timeMs / MINUTE_MS), readOffsetMs);
}

/** Intl is slow on a phone, so an instant is looked up only on a day when the offset changes. */
function getOffsetMs(timeMs: number, timeZone: string): number {
  const lookUpOffsetMs = getOrInsert(lookupsByTimeZone, timeZone, createOffsetLookup);
  const dayStartMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
  const offsetMs = lookUpOffsetMs(dayStartMs);
  return offsetMs === lookUpOffsetMs(dayStartMs + DAY_MS) ? offsetMs : lookUpOffsetMs(timeMs);
}

export function getLocalDateTime(instant: string, timeZone: string): LocalDateTime {
  const timeMs = Date.parse(instant);
  const wallClock = new Date(timeMs + getOffsetMs(timeMs, timeZone)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function getLocalDate(instant: string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).date;
}

/** A time that DST repeats gives its first occurrence. A time that DST skips moves forward. */
export function getEpochMs({ date, time }: LocalDateTime, timeZone: string): number {
  const wallClockMs = Date.parse(date) + getMinuteOfDay(time) * MINUTE_MS;
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (earlierOffsetMs === laterOffsetMs) return wallClockMs - earlierOffsetMs;
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return wallClockMs - (offsetMs ?? earlierOffsetMs);
}

export function getInstant(localDateTime: LocalDateTime, timeZone: string): string {
  return new Date(getEpochMs(localDateTime, timeZone)).toISOString();
}

export function getStartOfDay(date: string, timeZone: string): string {
  return getInstant({ date, time: '00:00' }, timeZone);
}

export function getStartOfMinute(time: Date): string {
  return new Date(Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
}

export function addMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function countMinutesBetween(startInstant: string, endInstant: string): number {
  return (Date.parse(endInstant) - Date.parse(startInstant)) / MINUTE_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getStartOfWeek(date: string, firstWeekday: number): string {
  return addDays(date, -((getWeekday(date) - firstWeekday + WEEK_DAYS) % WEEK_DAYS));
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: WEEK_DAYS }, (_, index) => (firstWeekday + index) % WEEK_DAYS);
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MINUTES + Number(time.slice(3));
}

export function getTimeAtMinute(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

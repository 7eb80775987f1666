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

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
const offsetCache = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Reads plain numeric fields, because @date-fns/tz needs Intl polyfills on Hermes. */
function readOffsetMs(timeMs: number, timeZone: string): number {
  const minuteStartMs = Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
  const cacheKey = `${timeZone} ${minuteStartMs}`;
  const cachedOffsetMs = offsetCache.get(cacheKey);
  if (cachedOffsetMs !== undefined) return cachedOffsetMs;

  const fields = getFormatter(timeZone).format(minuteStartMs).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
  // With hour12: false, some engines print midnight as hour 24.
  const offsetMs = Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
  offsetCache.set(cacheKey, offsetMs);
  return offsetMs;
}

/** Intl is slow on a phone, so an instant is looked up only on a day when the offset changes. */
function getOffsetMs(timeMs: number, timeZone: string): number {
  const dayStartMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
  const offsetMs = readOffsetMs(dayStartMs, timeZone);
  return offsetMs === readOffsetMs(dayStartMs + DAY_MS, timeZone)
    ? offsetMs
    : readOffsetMs(timeMs, timeZone);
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
export function getInstant({ date, time }: LocalDateTime, timeZone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return new Date(wallClockMs - (offsetMs ?? earlierOffsetMs)).toISOString();
}

export function getStartOfDay(date: string, timeZone: string): string {
  return getInstant({ date, time: '00:00' }, timeZone);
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

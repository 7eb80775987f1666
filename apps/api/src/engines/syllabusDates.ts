import { millisecondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';
import type { SyllabusItem, SyllabusRequest } from './studyEngine';

export const DAYS_PER_WEEK = 7;
const MONDAY = 1;

/** A calendar date, counted in days from 1970-01-01, so that no time zone affects it. */
export type EpochDay = number;

export interface Term {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

/** A date as the syllabus prints it. `month` starts at 1, and `weekday` 0 is Sunday. */
export interface PrintedDate {
  year: number | null;
  month: number;
  dayOfMonth: number;
  weekday: number | null;
}

export interface ResolvedDate {
  day: EpochDay;
  flags: SyllabusItem['flags'];
}

function convertToDate(day: EpochDay): Date {
  return new Date(day * millisecondsInDay);
}

export function parseTerm({ startDate, endDate }: SyllabusRequest['term']): Term {
  return {
    firstDay: Date.parse(startDate) / millisecondsInDay,
    lastDay: Date.parse(endDate) / millisecondsInDay,
  };
}

export function formatDay(day: EpochDay): string {
  return convertToDate(day).toISOString().slice(0, 10);
}

export function getYear(day: EpochDay): number {
  return convertToDate(day).getUTCFullYear();
}

export function getWeekday(day: EpochDay): number {
  return convertToDate(day).getUTCDay();
}

export function getDayOfMonth(day: EpochDay): number {
  return convertToDate(day).getUTCDate();
}

export function findWeekdayOnOrAfter(day: EpochDay, weekday: number): EpochDay {
  return day + ((weekday - getWeekday(day) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Returns the Monday of the teaching week. A Sunday belongs to the week that follows it. */
export function findMonday(day: EpochDay): EpochDay {
  return day - getWeekday(day) + MONDAY;
}

export function getDistanceToTerm(day: EpochDay, term: Term): number {
  return Math.max(0, term.firstDay - day, day - term.lastDay);
}

/**
 * A date with no year takes the year that puts it inside, or nearest to, the term. Returns null if
 * the date does not exist.
 */
export function resolvePrintedDate(printed: PrintedDate, term: Term): ResolvedDate | null {
  const termYear = getYear(term.firstDay);
  const years = printed.year === null ? [termYear, termYear + 1, termYear - 1] : [printed.year];
  const [day] = years
    .filter((year) => isExists(year, printed.month - 1, printed.dayOfMonth))
    .map((year) => Date.UTC(year, printed.month - 1, printed.dayOfMonth) / millisecondsInDay)
    .sort((first, second) => getDistanceToTerm(first, term) - getDistanceToTerm(second, term));
  if (day === undefined) return null;
  const isMismatch = printed.weekday !== null && printed.weekday !== getWeekday(day);
  return { day, flags: isMismatch ? ['weekday_mismatch'] : [] };
}

import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { studyBlocks } from '../../db/schema/planner';
import { studySessions } from '../../db/schema/study';
import { addDays, getStartOfDay, getStartOfWeek, WEEK_DAYS } from '../../lib/time';
import type { LocalDay } from '../flashcards/flashcards.endpoints';
import { sumMinutesByWeek, type Interval, type WeekMinutes } from './studyTime.rules';

const WEEK_COUNT = 6;
const STREAK_PAGE_DAYS = 14;
const IS_BLOCK_DONE = eq(studyBlocks.status, 'done');

async function listStudyIntervals(executor: QueryExecutor, since: string): Promise<Interval[]> {
  const sessions = await executor
    .select({ start: studySessions.startedAt, durationSec: studySessions.durationSec })
    .from(studySessions)
    .where(gte(studySessions.startedAt, since));
  const blocks = await executor
    .select({ start: studyBlocks.start, end: studyBlocks.end })
    .from(studyBlocks)
    .where(and(IS_BLOCK_DONE, gte(studyBlocks.start, since)));
  return [
    ...sessions.map(({ start, durationSec }) => ({
      startMs: Date.parse(start),
      endMs: Date.parse(start) + durationSec * 1000,
    })),
    ...blocks.map(({ start, end }) => ({ startMs: Date.parse(start), endMs: Date.parse(end) })),
  ];
}

/** The last WEEK_COUNT weeks, ending with the current one. */
export async function listWeekMinutes(
  executor: QueryExecutor,
  { today, timeZone, firstWeekday }: LocalDay & { firstWeekday: number },
): Promise<WeekMinutes[]> {
  const firstDate = addDays(getStartOfWeek(today, firstWeekday), (1 - WEEK_COUNT) * WEEK_DAYS);
  const weekStartDates = Array.from({ length: WEEK_COUNT }, (_, index) =>
    addDays(firstDate, index * WEEK_DAYS),
  );
  // An interval that starts on the day before can extend into the first week.
  const intervals = await listStudyIntervals(
    executor,
    getStartOfDay(addDays(firstDate, -1), timeZone),
  );
  return sumMinutesByWeek(intervals, weekStartDates, timeZone);
}

/** Returns those of `dates` on which no session or done block starts, with two index lookups a date. */
async function listMissedDates(
  executor: QueryExecutor,
  dates: string[],
  timeZone: string,
): Promise<string[]> {
  const days = dates.map((date) => ({
    date,
    start: getStartOfDay(date, timeZone),
    end: getStartOfDay(addDays(date, 1), timeZone),
  }));
  const isOnDay = (column: SQLiteColumn): SQL =>
    sql`${column} >= day.value ->> 'start' and ${column} < day.value ->> 'end'`;
  const rows = await executor.values<[string]>(sql`
    select day.value ->> 'date' from json_each(${JSON.stringify(days)}) as day
    where not exists (select 1 from ${studySessions} where ${isOnDay(studySessions.startedAt)})
      and not exists (select 1 from ${studyBlocks} where ${IS_BLOCK_DONE} and ${isOnDay(studyBlocks.start)})
  `);
  return rows.flat();
}

/** Counts consecutive days with study time. Today does not break the streak until it is over. */
export async function countStreakDays(
  executor: QueryExecutor,
  { today, timeZone }: LocalDay,
): Promise<number> {
  let streakDays = 0;
  for (let offset = 0; ; offset += STREAK_PAGE_DAYS) {
    const dates = Array.from({ length: STREAK_PAGE_DAYS }, (_, index) =>
      addDays(today, -offset - index),
    );
    const missedDates = await listMissedDates(executor, dates, timeZone);
    for (const date of dates) {
      if (!missedDates.includes(date)) streakDays += 1;
      else if (date !== today) return streakDays;
    }
  }
}

export const { useListWeekMinutesQuery, useCountStreakDaysQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listWeekMinutes: build.query(defineLocalQuery([studySessions, studyBlocks], listWeekMinutes)),
    countStreakDays: build.query(defineLocalQuery([studySessions, studyBlocks], countStreakDays)),
  }),
});

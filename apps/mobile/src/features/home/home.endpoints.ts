import { and, desc, eq, gte, lt, notExists, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord, Item } from '../../db/records';
import { classes, items } from '../../db/schema/planner';
import { syncState } from '../../db/schema/sync';
import { addDays, getLocalDate, getStartOfDay, WEEK_DAYS } from '../../lib/time';
import { readSyncState } from '../../sync/syncState';
import { listActiveClasses } from '../classes/classes.endpoints';
import { countOpenItems, listOpenItems } from '../items/items.endpoints';

const MAX_OVERDUE_ROWS = 3;
const MAX_UPCOMING_ROWS = 8;

/** The first items of a longer list. */
export interface ItemPreview {
  items: Item[];
  totalCount: number;
}

export interface HomeSummary {
  activeClasses: ClassRecord[];
  classesWithoutItems: ClassRecord[];
  /** The most recent first, since those can still be handed in. */
  overdue: ItemPreview;
  dueToday: ItemPreview;
  dueInSevenDays: ItemPreview;
}

async function readPreview(
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
  order?: SQL,
): Promise<ItemPreview> {
  const firstItems = await listOpenItems(executor, condition, { order, limit });
  const totalCount =
    firstItems.length < limit ? firstItems.length : await countOpenItems(executor, condition);
  return { items: firstItems, totalCount };
}

function listClassesWithoutItems(executor: QueryExecutor): Promise<ClassRecord[]> {
  const classItems = executor
    .select({ id: items.id })
    .from(items)
    .where(eq(items.classId, classes.id));
  return executor
    .select()
    .from(classes)
    .where(and(eq(classes.isActive, true), notExists(classItems)))
    .orderBy(classes.name);
}

export async function readHomeSummary(
  executor: QueryExecutor,
  { now, timeZone }: { now: string; timeZone: string },
): Promise<HomeSummary> {
  const tomorrow = addDays(getLocalDate(now, timeZone), 1);
  const endOfToday = getStartOfDay(tomorrow, timeZone);
  const endOfSevenDays = getStartOfDay(addDays(tomorrow, WEEK_DAYS), timeZone);
  const readUpcoming = (start: string, end: string): Promise<ItemPreview> =>
    readPreview(executor, and(gte(items.dueAt, start), lt(items.dueAt, end)), MAX_UPCOMING_ROWS);

  return {
    activeClasses: await listActiveClasses(executor),
    classesWithoutItems: await listClassesWithoutItems(executor),
    overdue: await readPreview(executor, lt(items.dueAt, now), MAX_OVERDUE_ROWS, desc(items.dueAt)),
    dueToday: await readUpcoming(now, endOfToday),
    dueInSevenDays: await readUpcoming(endOfToday, endOfSevenDays),
  };
}

async function hasCompletedPull(executor: QueryExecutor): Promise<boolean> {
  return (await readSyncState(executor)).hasCompletedPull;
}

export const homeApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getHomeSummary: build.query(defineLocalQuery([classes, items], readHomeSummary)),
    hasCompletedPull: build.query(defineLocalQuery([syncState], hasCompletedPull)),
  }),
});

export const { useGetHomeSummaryQuery, useHasCompletedPullQuery } = homeApi;

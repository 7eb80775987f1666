import { and, count, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Item } from '../../db/records';
import { classes, items } from '../../db/schema/planner';

/** SQLite reads a negative limit as none. */
export const NO_LIMIT = -1;

export const BY_DUE_TIME = sql`${items.dueAt}, ${items.title}`;

/** An open item of an active class. The status is a literal, so that SQLite can use the partial index. */
export const IS_OPEN = and(sql`${items.status} <> 'done'`, eq(classes.isActive, true));

/** Lists the open items of active classes that meet `condition`. */
export function listOpenItems(
  executor: QueryExecutor,
  condition: SQL | undefined,
  { order = BY_DUE_TIME, limit = NO_LIMIT } = {},
): Promise<Item[]> {
  return executor
    .select(getTableColumns(items))
    .from(items)
    .innerJoin(classes, eq(classes.id, items.classId))
    .where(and(IS_OPEN, condition))
    .orderBy(order)
    .limit(limit);
}

export async function countOpenItems(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<number> {
  const [row] = await executor
    .select({ itemCount: count() })
    .from(items)
    .innerJoin(classes, eq(classes.id, items.classId))
    .where(and(IS_OPEN, condition));
  return row?.itemCount ?? 0;
}

async function findItem(executor: QueryExecutor, itemId: string): Promise<Item | null> {
  const [item] = await executor.select().from(items).where(eq(items.id, itemId));
  return item ?? null;
}

function listItemsByDueTime(executor: QueryExecutor, classId: string): Promise<Item[]> {
  return executor.select().from(items).where(eq(items.classId, classId)).orderBy(BY_DUE_TIME);
}

export const { useGetItemQuery, useListItemsByDueTimeQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getItem: build.query(defineLocalQuery([items], findItem)),
    listItemsByDueTime: build.query(defineLocalQuery([items], listItemsByDueTime)),
  }),
});

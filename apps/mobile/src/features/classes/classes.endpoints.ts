import { and, count, eq, getTableColumns, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord } from '../../db/records';
import { classes, items } from '../../db/schema/planner';

export interface ClassSummary extends ClassRecord {
  itemCount: number;
  doneCount: number;
  upcomingCount: number;
  overdueCount: number;
}

const BY_NAME = sql`${classes.name} collate nocase`;

export function listClasses(executor: QueryExecutor): Promise<ClassRecord[]> {
  return executor.select().from(classes).orderBy(BY_NAME);
}

export function listActiveClasses(executor: QueryExecutor): Promise<ClassRecord[]> {
  return executor.select().from(classes).where(eq(classes.isActive, true)).orderBy(BY_NAME);
}

export async function findClass(
  executor: QueryExecutor,
  classId: string,
): Promise<ClassRecord | null> {
  const [classRecord] = await executor.select().from(classes).where(eq(classes.id, classId));
  return classRecord ?? null;
}

function countItems(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(${items.id}) filter (where ${condition})`;
}

/** An upcoming item is open and due at or after `now`. */
function listClassSummaries(executor: QueryExecutor, now: string): Promise<ClassSummary[]> {
  return executor
    .select({
      ...getTableColumns(classes),
      itemCount: count(items.id),
      doneCount: countItems(eq(items.status, 'done')),
      upcomingCount: countItems(and(ne(items.status, 'done'), gte(items.dueAt, now))),
      overdueCount: countItems(and(ne(items.status, 'done'), lt(items.dueAt, now))),
    })
    .from(classes)
    .leftJoin(items, eq(items.classId, classes.id))
    .groupBy(classes.id)
    .orderBy(BY_NAME);
}

export const { useListClassesQuery, useGetClassQuery, useListClassSummariesQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listClasses: build.query(defineLocalQuery([classes], listClasses)),
      getClass: build.query(defineLocalQuery([classes], findClass)),
      listClassSummaries: build.query(defineLocalQuery([classes, items], listClassSummaries)),
    }),
  });

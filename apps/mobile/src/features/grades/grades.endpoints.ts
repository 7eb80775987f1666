import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Item } from '../../db/records';
import { items } from '../../db/schema/planner';
import { calculateCourseGrade, type CourseGrade } from './grades.rules';

/** Weighted items first. Readings are listed only if they have a weight. */
function listGradableItems(executor: QueryExecutor, classId: string): Promise<Item[]> {
  return executor
    .select()
    .from(items)
    .where(
      and(eq(items.classId, classId), or(isNotNull(items.weightPct), ne(items.type, 'reading'))),
    )
    .orderBy(sql`${items.weightPct} is null`, sql`${items.dueAt} nulls last`);
}

async function getCourseGrade(executor: QueryExecutor, classId: string): Promise<CourseGrade> {
  const { status, weightPct, scoreEarned, scorePossible } = items;
  return calculateCourseGrade(
    await executor
      .select({ status, weightPct, scoreEarned, scorePossible })
      .from(items)
      .where(and(eq(items.classId, classId), isNotNull(weightPct))),
  );
}

export const { useListGradableItemsQuery, useGetCourseGradeQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listGradableItems: build.query(defineLocalQuery([items], listGradableItems)),
    getCourseGrade: build.query(defineLocalQuery([items], getCourseGrade)),
  }),
});

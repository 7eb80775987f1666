import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineDeviceValue } from '../../db/deviceValue';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { deviceValues } from '../../db/schema/deviceValues';
import { classes, items, preferences, studyBlocks, terms } from '../../db/schema/planner';
import { findClass } from '../classes/classes.endpoints';
import { IS_OPEN } from '../items/items.endpoints';
import { readPreferences } from '../settings/preferences';
import type { FocusTimer } from './focus/focusTimer.rules';
import type { VacatedDay } from './planner/plannerTypes';
import type { PlanSource } from './studyPlan.rules';

export const vacatedDaysValue = defineDeviceValue<VacatedDay[]>('vacatedDays', []);
export const focusTimerValue = defineDeviceValue<FocusTimer | null>('focusTimer', null);

/** The timer of a deleted or inactive class does not count. */
export async function readFocusTimer(executor: QueryExecutor): Promise<FocusTimer | null> {
  const timer = await focusTimerValue.read(executor);
  return timer && (await findClass(executor, timer.block.classId))?.isActive ? timer : null;
}

async function readPlanSource(executor: QueryExecutor): Promise<PlanSource> {
  const isClassActive = eq(classes.isActive, true);
  return {
    preferences: await readPreferences(executor),
    vacatedDays: await vacatedDaysValue.read(executor),
    classes: await executor
      .select({ ...getTableColumns(classes), startDate: terms.startDate, endDate: terms.endDate })
      .from(classes)
      .innerJoin(terms, eq(terms.id, classes.termId))
      .where(isClassActive)
      .orderBy(classes.id),
    items: await executor
      .select({
        id: items.id,
        classId: items.classId,
        title: items.title,
        type: items.type,
        dueAt: sql<string>`${items.dueAt}`,
        weightPct: items.weightPct,
        estHours: items.estHours,
      })
      .from(items)
      .innerJoin(classes, eq(classes.id, items.classId))
      .where(and(IS_OPEN, isNotNull(items.dueAt)))
      .orderBy(items.dueAt, items.id),
    storedBlocks: await executor
      .select({ ...getTableColumns(studyBlocks), itemTitle: items.title, itemType: items.type })
      .from(studyBlocks)
      .innerJoin(classes, eq(classes.id, studyBlocks.classId))
      .leftJoin(items, eq(items.id, studyBlocks.itemId))
      .where(isClassActive)
      .orderBy(studyBlocks.id),
  };
}

export const { useLazyGetPlanSourceQuery, useGetFocusTimerQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    // StudyPlanProvider reloads this after a write to the other tables that it reads.
    getPlanSource: build.query(defineLocalQuery([studyBlocks, preferences], readPlanSource)),
    getFocusTimer: build.query(defineLocalQuery([deviceValues, classes], readFocusTimer)),
  }),
});

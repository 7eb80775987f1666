import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineDeviceValue } from '../../db/deviceValue';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { deviceValues } from '../../db/schema/deviceValues';
import { classes, items } from '../../db/schema/planner';
import type { ExportedItem } from './calendarSync.rules';

/** "denied" is off, for lack of permission. "failed" is on, but the latest export threw. */
export type CalendarSyncStatus = 'off' | 'denied' | 'on' | 'failed';

export interface ExportedCalendar {
  id: string;
  title: string;
  /** By item id. */
  externalEventIds: Record<string, string>;
}

export const calendarSyncStatusValue = defineDeviceValue<CalendarSyncStatus>(
  'calendarSyncStatus',
  'off',
);

/** By term id. */
export const exportedCalendarsValue = defineDeviceValue<Record<string, ExportedCalendar>>(
  'exportedCalendars',
  {},
);

export function isSyncEnabled(status: CalendarSyncStatus): boolean {
  return status === 'on' || status === 'failed';
}

export function listExportedItems(
  executor: QueryExecutor,
  termId: string,
): Promise<ExportedItem[]> {
  const { id, title, status, dueAt } = items;
  return executor
    .select({ id, title, status, dueAt, name: classes.name, code: classes.code })
    .from(items)
    .innerJoin(classes, eq(classes.id, items.classId))
    .where(eq(classes.termId, termId));
}

export const { useGetCalendarSyncStatusQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendarSyncStatus: build.query(
      defineLocalQuery([deviceValues], calendarSyncStatusValue.read),
    ),
  }),
});

import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { useReconciler } from '../../store/useReconciler';
import { checkCalendarLinksDaily } from './importCalendar';

const NO_TABLES: SQLiteTable[] = [];

export function useCalendarLinkChecks(): void {
  useReconciler(NO_TABLES, checkCalendarLinksDaily);
}

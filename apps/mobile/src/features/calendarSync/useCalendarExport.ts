import { classes, items, terms } from '../../db/schema/planner';
import { useReconciler } from '../../store/useReconciler';
import { exportCalendars } from './calendarExport';

const SOURCE_TABLES = [terms, classes, items];

export function useCalendarExport(): void {
  useReconciler(SOURCE_TABLES, exportCalendars);
}

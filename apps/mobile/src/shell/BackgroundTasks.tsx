import { useCalendarExport } from '../features/calendarSync/useCalendarExport';
import { useCalendarLinkChecks } from '../features/courseCalendar/useCalendarLinkChecks';
import { useJobUpdates } from '../features/jobs/useJobUpdates';
import { useMaterialCachePruning } from '../features/materials/useMaterialCachePruning';
import { useQuizProgressPruning } from '../features/quiz/useQuizProgressPruning';
import { useReminders } from '../features/reminders/useReminders';
import { useEntitlementUpdates } from '../features/upgrade/useEntitlementUpdates';

/** Runs the signed-in account's work that has no screen. */
export function BackgroundTasks(): null {
  useReminders();
  useCalendarExport();
  useCalendarLinkChecks();
  useJobUpdates();
  useMaterialCachePruning();
  useQuizProgressPruning();
  useEntitlementUpdates();
  return null;
}

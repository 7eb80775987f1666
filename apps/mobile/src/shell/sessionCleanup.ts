import type { SessionCleanup } from '../features/auth/sessionManager';
import { disableCalendarSync } from '../features/calendarSync/calendarExport';
import { removeCalendarLinks } from '../features/courseCalendar/calendarLinks';
import { cancelAllReminders } from '../features/reminders/reconcileReminders';
import { removeAccountFiles } from '../features/uploads/accountFiles';

export const SESSION_CLEANUP: SessionCleanup = {
  onEverySignOut: [cancelAllReminders],
  onDeliberateSignOut: [disableCalendarSync, removeCalendarLinks, removeAccountFiles],
};

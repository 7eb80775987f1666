import type { Unsubscribe } from '../lib/observable';
import type { PermissionRequester } from './permission';

export interface Reminder {
  id: string;
  itemId: string;
  fireAt: string;
  title: string;
  body: string;
}

export type ScheduledReminder = Pick<Reminder, 'id' | 'title' | 'body'>;

export interface Notifications extends PermissionRequester {
  /** Calls `listener` after each permission request. A change in the system's settings has no event. */
  subscribeToPermission: (listener: () => void) => Unsubscribe;
  /** The reminders that the system has yet to deliver. */
  listScheduledReminders: () => Promise<ScheduledReminder[]>;
  /** Replaces a scheduled reminder with the same `id`. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Cancels the scheduled reminders, and removes the delivered ones. */
  clearReminders: () => Promise<void>;
  /** Calls `listener` once for each tapped reminder, including the one that launched the app. */
  subscribeToTaps: (listener: (itemId: string) => void) => Unsubscribe;
}

import type { Unsubscribe } from '../lib/observable';
import type { PermissionRequester } from './permission';

export interface TimedNotification {
  /** Must be at least a second in the future: iOS truncates it to seconds and rejects a past time. */
  fireAt: string;
  title: string;
  body: string;
}

export interface Reminder extends TimedNotification {
  id: string;
  itemId: string;
}

export type ScheduledReminder = Pick<Reminder, 'id' | 'title' | 'body'>;

/** What a tapped notification is about. */
export type NotificationTarget = { type: 'item'; itemId: string } | { type: 'focusTimer' };

export interface Notifications extends PermissionRequester {
  /** Calls `listener` after each permission request. A change in the system's settings has no event. */
  subscribeToPermission: (listener: () => void) => Unsubscribe;
  /** The reminders that the system has yet to deliver. Excludes the focus timer's notification. */
  listScheduledReminders: () => Promise<ScheduledReminder[]>;
  /** Replaces a scheduled reminder with the same `id`. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Replaces the notification for the end of the focus timer. Null cancels it. */
  setFocusNotification: (notification: TimedNotification | null) => Promise<void>;
  /** Cancels every scheduled notification, and removes the delivered ones. */
  clearNotifications: () => Promise<void>;
  /** Calls `listener` once for each tapped notification, including the one that launched the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}

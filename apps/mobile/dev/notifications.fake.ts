import { createEmitter } from '../src/lib/observable';
import type {
  Notifications,
  NotificationTarget,
  Reminder,
  TimedNotification,
} from '../src/services/notifications';
import { createFakeState, type FakeState, type FakeStorage } from './fakeState';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type FakePermissionState,
} from './permission.fake';

interface FakeNotificationsState extends FakePermissionState {
  /** Soonest first. */
  scheduled: Reminder[];
  focusNotification: TimedNotification | null;
  /** The item of the reminder whose tap launches the app next. */
  launchItemId: string | null;
}

export interface FakeNotifications extends Notifications {
  state: FakeState<FakeNotificationsState>;
  tapReminder: (itemId: string) => void;
  tapFocusNotification: () => void;
}

export function createFakeNotifications(storage: FakeStorage): FakeNotifications {
  const taps = createEmitter<NotificationTarget>();
  const state = createFakeState<FakeNotificationsState>(storage, 'notifications', {
    ...INITIAL_PERMISSION_STATE,
    scheduled: [],
    focusNotification: null,
    launchItemId: null,
  });

  function listOtherReminders(id: string): Reminder[] {
    return state.get().scheduled.filter((reminder) => reminder.id !== id);
  }

  function storeReminders(reminders: Reminder[]): Promise<void> {
    reminders.sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));
    state.update({ scheduled: reminders });
    return Promise.resolve();
  }

  return {
    state,
    ...createFakePermission(state),
    subscribeToPermission(listener) {
      let previousPermission = state.get().permission;
      return state.subscribe(({ permission }) => {
        if (permission === previousPermission) return;
        previousPermission = permission;
        listener();
      });
    },
    listScheduledReminders: () => Promise.resolve(state.get().scheduled),
    scheduleReminder: (reminder) => storeReminders([...listOtherReminders(reminder.id), reminder]),
    cancelReminder: (id) => storeReminders(listOtherReminders(id)),
    setFocusNotification: (focusNotification) =>
      Promise.resolve(state.update({ focusNotification })),
    clearNotifications: () =>
      Promise.resolve(state.update({ scheduled: [], focusNotification: null })),
    subscribeToTaps(listener) {
      const { launchItemId } = state.get();
      if (launchItemId) {
        state.update({ launchItemId: null });
        listener({ type: 'item', itemId: launchItemId });
      }
      return taps.subscribe(listener);
    },
    tapReminder: (itemId) => taps.emit({ type: 'item', itemId }),
    tapFocusNotification: () => taps.emit({ type: 'focusTimer' }),
  };
}

import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import { createEmitter, type Unsubscribe } from '../lib/observable';
import type { Notifications, Reminder, ScheduledReminder } from './notifications';
import { getPermissionStatus } from './permission';

const CHANNEL_ID = 'reminders';

/** Creating a channel that exists changes none of the student's settings for it. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
  });
}

async function listScheduledReminders(): Promise<ScheduledReminder[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
  }));
}

async function scheduleReminder({ id, itemId, fireAt, title, body }: Reminder): Promise<void> {
  await createChannel();
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { itemId } },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    },
  });
}

async function clearReminders(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (itemId: string) => void): Unsubscribe {
  let handledId: string | undefined;

  // The tap that launches the app can arrive both as the last response and as an event.
  function handleResponse(response: NotificationResponse | null): void {
    const request = response?.notification.request;
    if (!request || request.identifier === handledId) return;
    handledId = request.identifier;
    clearLastNotificationResponse();
    const itemId = request.content.data?.itemId;
    if (typeof itemId === 'string') listener(itemId);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  const permissionRequests = createEmitter();
  // Without a handler, a reminder that fires while the app is open is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: () => getPermissionsAsync().then(getPermissionStatus),
    async requestPermission() {
      // Android 13 shows the permission dialog only once the app has a channel.
      await createChannel();
      const response = await requestPermissionsAsync();
      permissionRequests.emit();
      return getPermissionStatus(response);
    },
    subscribeToPermission: permissionRequests.subscribe,
    listScheduledReminders,
    scheduleReminder,
    cancelReminder: cancelScheduledNotificationAsync,
    clearReminders,
    subscribeToTaps,
  };
}

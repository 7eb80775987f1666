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
import type {
  Notifications,
  NotificationTarget,
  ScheduledReminder,
  TimedNotification,
} from './notifications';
import { getPermissionStatus } from './permission';

type ChannelId = 'reminders' | 'focusTimer';

const FOCUS_NOTIFICATION_ID = 'focusTimer';

/** Creating a channel that exists changes none of the student's settings for it. */
async function createChannel(channelId: ChannelId): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(channelId, {
    name: i18n.t(`reminders.channelNames.${channelId}`),
    importance: AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  channelId: ChannelId,
  { id, itemId, fireAt, title, body }: TimedNotification & { id: string; itemId?: string },
): Promise<void> {
  await createChannel(channelId);
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: itemId ? { itemId } : {} },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: new Date(fireAt), channelId },
  });
}

async function listScheduledReminders(): Promise<ScheduledReminder[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests
    .filter(({ identifier }) => identifier !== FOCUS_NOTIFICATION_ID)
    .map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
    }));
}

function setFocusNotification(notification: TimedNotification | null): Promise<void> {
  return notification
    ? scheduleNotification('focusTimer', { ...notification, id: FOCUS_NOTIFICATION_ID })
    : cancelScheduledNotificationAsync(FOCUS_NOTIFICATION_ID);
}

async function clearNotifications(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
  let handledDeliveryKey: string | undefined;

  // The tap that launches the app can arrive both as the last response and as an event.
  function handleResponse(response: NotificationResponse | null): void {
    if (!response) return;
    const { request, date } = response.notification;
    const deliveryKey = `${request.identifier}@${date}`;
    if (deliveryKey === handledDeliveryKey) return;
    handledDeliveryKey = deliveryKey;
    clearLastNotificationResponse();
    const itemId = request.content.data?.itemId;
    if (typeof itemId === 'string') listener({ type: 'item', itemId });
    else if (request.identifier === FOCUS_NOTIFICATION_ID) listener({ type: 'focusTimer' });
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  const permissionRequests = createEmitter();
  // Without a handler, a notification that fires while the app is open is not shown.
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
      await createChannel('reminders');
      const response = await requestPermissionsAsync();
      permissionRequests.emit();
      return getPermissionStatus(response);
    },
    subscribeToPermission: permissionRequests.subscribe,
    listScheduledReminders,
    scheduleReminder: (reminder) => scheduleNotification('reminders', reminder),
    cancelReminder: cancelScheduledNotificationAsync,
    setFocusNotification,
    clearNotifications,
    subscribeToTaps,
  };
}

import * as expoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifications } from './notifications.expo';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(expoNotifications);
const REMINDER = {
  id: 'reminder',
  itemId: 'item',
  fireAt: '2027-02-12T04:59:00.000Z',
  title: 'Essay',
  body: 'Due Friday',
};
const TAP_RESPONSE = {
  notification: { request: { identifier: 'reminder', content: { data: { itemId: 'item' } } } },
};
const FOCUS_REQUEST = { identifier: 'focusTimer', content: { data: {} } };

beforeEach(() => {
  jest.clearAllMocks();
  expo.getLastNotificationResponse.mockReturnValue(null);
});

test('schedules a reminder with a date trigger on its channel', async () => {
  await createExpoNotifications().scheduleReminder(REMINDER);

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Essay', body: 'Due Friday', sound: true, data: { itemId: 'item' } },
    trigger: { type: 'date', date: new Date(REMINDER.fireAt), channelId: 'reminders' },
  });
});

test('creates the channel on Android only', async () => {
  await createExpoNotifications().scheduleReminder(REMINDER);

  expect(expo.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['reminders', { name: 'Deadline reminders', importance: 6 }]] : [],
  );
});

test('lists the scheduled reminders with their text', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'reminder', content: { title: 'Essay', body: 'Due Friday' } },
  ]);

  expect(await createExpoNotifications().listScheduledReminders()).toEqual([
    { id: 'reminder', title: 'Essay', body: 'Due Friday' },
  ]);
});

test('shows a reminder that fires while the app is open', async () => {
  createExpoNotifications();

  const [handler] = expo.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('notifies subscribers after a permission request', async () => {
  expo.requestPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  const notifications = createExpoNotifications();
  const listener = jest.fn();
  notifications.subscribeToPermission(listener);

  await notifications.requestPermission();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('clears both scheduled and delivered notifications', async () => {
  await createExpoNotifications().clearNotifications();

  expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the tap that launched the app, and clears it for the next subscriber', () => {
  expo.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  const listener = jest.fn();

  createExpoNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ type: 'item', itemId: 'item' });
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap once if the system delivers it twice', () => {
  const listener = jest.fn();
  createExpoNotifications().subscribeToTaps(listener);
  const [emitResponse] = expo.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);
  emitResponse(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("schedules the focus timer's notification on its own channel", async () => {
  const { fireAt, title, body } = REMINDER;

  await createExpoNotifications().setFocusNotification({ fireAt, title, body });

  expect(expo.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: 'focusTimer', trigger: { date: new Date(fireAt), channelId: 'focusTimer' } },
  ]);
});

test("null cancels the focus timer's notification", async () => {
  await createExpoNotifications().setFocusNotification(null);

  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('focusTimer');
});

test("does not list the focus timer's notification as a reminder", async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([FOCUS_REQUEST]);

  expect(await createExpoNotifications().listScheduledReminders()).toEqual([]);
});

test('reports the taps of two focus timers, which share an identifier', () => {
  const listener = jest.fn();
  createExpoNotifications().subscribeToTaps(listener);
  const [emitResponse] = expo.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: { request: FOCUS_REQUEST, date: 1 } });
  emitResponse({ notification: { request: FOCUS_REQUEST, date: 2 } });

  expect(listener.mock.calls).toEqual([[{ type: 'focusTimer' }], [{ type: 'focusTimer' }]]);
});

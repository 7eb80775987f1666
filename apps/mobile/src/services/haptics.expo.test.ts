import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { playHaptic } from './haptics.expo';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('plays the selection feedback', () => {
  playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['success', NotificationFeedbackType.Success],
  ['error', NotificationFeedbackType.Error],
])('plays the %s notification feedback', (kind, expectedType) => {
  playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

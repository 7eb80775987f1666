import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Services } from './services';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const playHaptic: Services['playHaptic'] = (kind) => {
  void (kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]));
};

import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';
import { AccessibilityInfo, Appearance, Linking } from 'react-native';
import { unavailableBilling } from './billing';
import { expoConnectivity } from './connectivity.expo';
import { ExpoDateTimePicker } from './dateTimePicker.expo';
import { expoDeviceCalendar } from './deviceCalendar.expo';
import { playHaptic } from './haptics.expo';
import { getDeviceLocale } from './locale.expo';
import { createExpoMediaServices } from './media/mediaServices.expo';
import { createExpoNotifications } from './notifications.expo';
import { unavailablePush } from './push';
import { expoSecureStore } from './secureStore.expo';
import type { Services } from './services';
import { expoSqlite } from './sqlite.expo';

export function createExpoServices(apiUrl: string): Services {
  return {
    ...createExpoMediaServices(),
    apiUrl,
    fetch,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    getDeviceLocale,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    openSystemSettings: () => void Linking.openSettings(),
    setSystemColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    playHaptic,
    DateTimePicker: ExpoDateTimePicker,
    sqlite: expoSqlite,
    secureStore: expoSecureStore,
    connectivity: expoConnectivity,
    notifications: createExpoNotifications(),
    deviceCalendar: expoDeviceCalendar,
    billing: unavailableBilling,
    push: unavailablePush,
  };
}

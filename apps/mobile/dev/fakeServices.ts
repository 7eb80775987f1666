import type { Services } from '../src/services/services';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity.fake';
import { FakeDateTimePicker } from './dateTimePicker.fake';
import { createFakeDeviceCalendar, type FakeDeviceCalendar } from './deviceCalendar.fake';
import { createFakeState, type FakeState, type FakeStorage } from './fakeState';
import { createFakeMediaServices, type FakeMediaServices } from './media/mediaServices.fake';
import { createFakeNotifications, type FakeNotifications } from './notifications.fake';
import { createFakePush, type FakePush } from './push.fake';
import { createFakeSecureStore } from './secureStore.fake';

export type FakeServices = Services &
  FakeMediaServices & {
    billing: FakeBilling;
    connectivity: FakeConnectivity;
    deviceCalendar: FakeDeviceCalendar;
    notifications: FakeNotifications;
    push: FakePush;
    system: {
      state: FakeState<{ clockOffsetMs: number; timeZone: string; hasOpenedSettings: boolean }>;
    };
  };

/** The services of the browser preview and of Jest. */
export function createFakeServices(
  storage: FakeStorage,
  { apiUrl, fetch, sqlite }: Pick<Services, 'apiUrl' | 'fetch' | 'sqlite'>,
): FakeServices {
  const connectivity = createFakeConnectivity(storage);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const systemState = createFakeState(storage, 'system', {
    clockOffsetMs: 0,
    timeZone,
    hasOpenedSettings: false,
  });
  const getCurrentTime = (): Date => new Date(Date.now() + systemState.get().clockOffsetMs);
  const fetchWhenOnline: Services['fetch'] = (...input) =>
    connectivity.state.get().isOnline
      ? fetch(...input)
      : Promise.reject(new TypeError('Network request failed'));

  return {
    ...createFakeMediaServices(storage, { fetch: fetchWhenOnline, getCurrentTime }),
    apiUrl,
    fetch: fetchWhenOnline,
    getCurrentTime,
    createId: () => crypto.randomUUID(),
    getDeviceLocale: () => ({
      timeZone: systemState.get().timeZone,
      uses24HourClock: false,
      firstWeekday: 0,
    }),
    isScreenReaderEnabled: () => Promise.resolve(false),
    openSystemSettings: () => systemState.update({ hasOpenedSettings: true }),
    setSystemColorScheme: () => undefined,
    playHaptic: () => undefined,
    DateTimePicker: FakeDateTimePicker,
    sqlite,
    secureStore: createFakeSecureStore(storage),
    connectivity,
    notifications: createFakeNotifications(storage),
    deviceCalendar: createFakeDeviceCalendar(storage),
    billing: createFakeBilling(storage, getCurrentTime),
    push: createFakePush(),
    system: { state: systemState },
  };
}

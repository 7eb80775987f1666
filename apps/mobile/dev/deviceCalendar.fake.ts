import type { FakeStorage } from './fakeState';

export type FakeDeviceCalendar = object;

export const createFakeDeviceCalendar: (storage: FakeStorage) => FakeDeviceCalendar = () => ({});

import type { FakeStorage } from './fakeState';

export type FakeBilling = object;

export const createFakeBilling: (
  storage: FakeStorage,
  getCurrentTime: () => Date,
) => FakeBilling = () => ({});

import type { Services } from '../../src/services/services';
import type { FakeStorage } from '../fakeState';

export type FakeMediaServices = object;

export const createFakeMediaServices: (
  storage: FakeStorage,
  services: Pick<Services, 'fetch' | 'getCurrentTime'>,
) => FakeMediaServices = () => ({});

import type { Notifications } from '../src/services/notifications';
import { createFakeState, type FakeState, type FakeStorage } from './fakeState';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type FakePermissionState,
} from './permission.fake';

export interface FakeNotifications extends Notifications {
  state: FakeState<FakePermissionState>;
}

export function createFakeNotifications(storage: FakeStorage): FakeNotifications {
  const state = createFakeState(storage, 'notifications', INITIAL_PERMISSION_STATE);
  return { state, ...createFakePermission(state) };
}

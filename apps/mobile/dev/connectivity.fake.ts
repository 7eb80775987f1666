import type { Connectivity } from '../src/services/services';
import { createFakeState, type FakeState, type FakeStorage } from './fakeState';

export interface FakeConnectivity extends Connectivity {
  state: FakeState<{ isOnline: boolean }>;
}

export function createFakeConnectivity(storage: FakeStorage): FakeConnectivity {
  const state = createFakeState(storage, 'connectivity', { isOnline: true });
  return {
    state,
    subscribe(listener) {
      listener(state.get().isOnline);
      return state.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}

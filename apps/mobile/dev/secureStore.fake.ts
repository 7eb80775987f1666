import type { SecureStore } from '../src/services/services';
import { createFakeState, type FakeStorage } from './fakeState';

export function createFakeSecureStore(storage: FakeStorage): SecureStore {
  const state = createFakeState<Record<string, string | undefined>>(storage, 'secureStore', {});
  return {
    getItem: (key) => Promise.resolve(state.get()[key] ?? null),
    setItem: (key, value) => Promise.resolve(state.update({ [key]: value })),
    deleteItem: (key) => Promise.resolve(state.update({ [key]: undefined })),
  };
}

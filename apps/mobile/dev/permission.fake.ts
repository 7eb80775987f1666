import type { PermissionRequester, PermissionStatus } from '../src/services/permission';

export interface FakePermissionState {
  permission: PermissionStatus;
  /** The status after the system's permission dialog. */
  dialogResult: PermissionStatus;
}

export const INITIAL_PERMISSION_STATE: FakePermissionState = {
  permission: 'requestable',
  dialogResult: 'granted',
};

export function createFakePermission(state: {
  get: () => FakePermissionState;
  update: (changes: { permission: PermissionStatus }) => void;
}): PermissionRequester {
  return {
    getPermission: () => Promise.resolve(state.get().permission),
    requestPermission() {
      if (state.get().permission === 'requestable')
        state.update({ permission: state.get().dialogResult });
      return Promise.resolve(state.get().permission);
    },
  };
}

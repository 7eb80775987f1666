import type { Unsubscribe } from '../lib/observable';

export interface Push {
  /** Returns the device's push token, or null if remote push is unavailable. */
  register: () => Promise<string | null>;
  onJobDone: (listener: () => void) => Unsubscribe;
}

/** No push vendor is integrated. The app polls while a job is pending. */
export const unavailablePush: Push = {
  register: () => Promise.resolve(null),
  onJobDone: () => () => undefined,
};

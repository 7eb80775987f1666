import { createEmitter } from '../src/lib/observable';
import type { Push } from '../src/services/push';

export interface FakePush extends Push {
  emitJobDone: () => void;
}

export function createFakePush(): FakePush {
  const jobDone = createEmitter();
  return {
    register: () => Promise.resolve('fake-push-token'),
    onJobDone: jobDone.subscribe,
    emitJobDone: jobDone.emit,
  };
}

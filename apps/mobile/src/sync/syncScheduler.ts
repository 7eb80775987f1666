import { coalesceCalls } from '../lib/coalesceCalls';

/** Lets the screen show a write first, and collects a burst of writes into one push. */
const WRITE_DELAY_MS = 400;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncScheduler {
  /** Resolves with whether the sync succeeded. A failed one is retried with backoff. */
  syncNow: () => Promise<boolean>;
  syncSoon: () => void;
  stop: () => void;
}

export function createSyncScheduler(
  synchronize: () => Promise<void>,
  onSettled: (hasSucceeded: boolean) => void,
): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void syncNow(), delayMs);
  }

  const syncNow = coalesceCalls(async () => {
    if (isStopped) return false;
    clearTimeout(timer);
    const hasSucceeded = await synchronize().then(
      () => true,
      () => false,
    );
    if (!hasSucceeded) scheduleSync(retryDelayMs);
    retryDelayMs = hasSucceeded
      ? INITIAL_RETRY_DELAY_MS
      : Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    onSettled(hasSucceeded);
    return hasSucceeded;
  });

  return {
    syncNow,
    syncSoon: () => scheduleSync(WRITE_DELAY_MS),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

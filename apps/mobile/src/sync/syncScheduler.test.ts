import { createSyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('doubles the retry delay up to one minute', async () => {
  const startSeconds = [];
  const scheduler = createSyncScheduler(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error('Network request failed');
  }, jest.fn());

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(190_000);

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('collects a burst of writes into one sync', async () => {
  const synchronize = jest.fn(async () => undefined);
  const scheduler = createSyncScheduler(synchronize, jest.fn());

  scheduler.syncSoon();
  scheduler.syncSoon();
  await jest.advanceTimersByTimeAsync(1000);

  expect(synchronize).toHaveBeenCalledTimes(1);
});

test('serves all requests made during a sync with one more sync', async () => {
  const synchronize = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const scheduler = createSyncScheduler(synchronize, jest.fn());
  void scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(50);

  void scheduler.syncNow();
  void scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

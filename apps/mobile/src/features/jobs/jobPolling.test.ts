import { startDeviceWithMaterial } from '../../../test/materials';
import { startJobPolling } from './jobPolling';

afterEach(() => jest.useRealTimers());

async function startPolling(status: string) {
  const device = await startDeviceWithMaterial({ status });
  const pullChanges = jest.spyOn(device.server, 'pullChanges');
  jest.useFakeTimers();
  startJobPolling(device.session);
  async function countPolls(durationMs: number) {
    pullChanges.mockClear();
    await jest.advanceTimersByTimeAsync(durationMs);
    return pullChanges.mock.calls.length;
  }
  return { ...device, countPolls };
}

test('does not poll without a pending job', async () => {
  const { countPolls } = await startPolling('ready');

  expect(await countPolls(60_000)).toBe(0);
});

test('polls quickly after a job starts', async () => {
  const { countPolls } = await startPolling('processing');

  expect(await countPolls(1000)).toBe(3);
});

test('polls every 8 s for a long job', async () => {
  const { countPolls } = await startPolling('processing');

  await jest.advanceTimersByTimeAsync(61_000);

  expect(await countPolls(80_000)).toBe(10);
});

test('stops polling when the job has finished', async () => {
  const { countPolls, server, material } = await startPolling('processing');

  await server.pushChanges({
    materials: [{ ...material, status: 'ready', updatedAt: '2027-03-01T00:00:00.000Z' }],
  });

  expect(await countPolls(60_000)).toBe(1);
});

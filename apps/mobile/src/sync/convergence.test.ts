import fc from 'fast-check';
import { createFakeSyncServer } from '../../dev/syncServer.fake';
import { buildAccount } from '../../test/accounts';
import { buildItem, TEST_TIME } from '../../test/records';
import { createSyncClient } from '../../test/syncClient';

const ITEM_IDS = ['a', 'b', 'c'];
const PAGE_SIZE = 2;
const clockSkewArbitrary = fc.integer({ min: -3_600_000, max: 3_600_000 });
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  itemId: fc.constantFrom(...ITEM_IDS),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
  action: fc.constantFrom(
    'edit',
    'edit',
    'delete',
    'sync',
    'syncOffline',
    'losePushResponse',
    'losePullResponse',
    'editDuringPush',
  ),
});

function failRequest() {
  return Promise.reject(new Error('Network request failed'));
}

/** Returns each device's items after the steps and a final sync, and every write that reached the server. */
async function runScenario(clockSkewsMs, steps) {
  let serverTimeMs = Date.parse(TEST_TIME);
  const fakeServer = createFakeSyncServer(buildAccount(), () => new Date(serverTimeMs), PAGE_SIZE);
  const acceptedWrites = [];
  const server = {
    pullChanges: fakeServer.pullChanges,
    pushChanges(changes) {
      acceptedWrites.push(...changes.items);
      return fakeServer.pushChanges(changes);
    },
  };
  const devices = await Promise.all(
    clockSkewsMs.map((skewMs) => createSyncClient(server, () => new Date(serverTimeMs + skewMs))),
  );

  for (const [stepIndex, { deviceIndex, itemId, elapsedMs, action }] of steps.entries()) {
    serverTimeMs += elapsedMs;
    const { writeRecords, runSync } = devices[deviceIndex];
    const editItem = () =>
      writeRecords((writer) =>
        writer.saveRecords('items', [
          buildItem({ id: itemId, title: `Step ${stepIndex}`, updatedAt: undefined }),
        ]),
      );
    const runFailingSync = (overrides) => Promise.allSettled([runSync(overrides)]);
    const actions = {
      edit: editItem,
      delete: () => writeRecords((writer) => writer.deleteRecords('items', [itemId])),
      sync: runSync,
      syncOffline: () => runFailingSync({ pushChanges: failRequest, pullChanges: failRequest }),
      losePushResponse: () =>
        runFailingSync({ pushChanges: (changes) => server.pushChanges(changes).then(failRequest) }),
      losePullResponse: () =>
        runFailingSync({
          pullChanges: jest.fn(failRequest).mockImplementationOnce(server.pullChanges),
        }),
      editDuringPush: () =>
        runSync({
          pushChanges: jest
            .fn(server.pushChanges)
            .mockImplementationOnce((changes) =>
              editItem().then(() => server.pushChanges(changes)),
            ),
        }),
    };
    await actions[action]();
  }

  for (const device of [...devices, devices[0]]) await device.runSync();
  return {
    acceptedWrites,
    itemLists: await Promise.all(devices.map((device) => device.listItems())),
  };
}

/** The first of the writes with the greatest updatedAt, for each item that it does not delete. */
function listLatestWrites(writes) {
  const latestFirst = [...writes].sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
  return ITEM_IDS.flatMap((id) => latestFirst.find((write) => write.id === id) ?? [])
    .filter((write) => !write.deletedAt)
    .map((write) => ({ ...write, deletedAt: undefined }));
}

test('two devices with skewed clocks converge on the write with the greatest updatedAt', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
      async (clockSkewsMs, steps) => {
        const { acceptedWrites, itemLists } = await runScenario(clockSkewsMs, steps);

        const expectedItems = listLatestWrites(acceptedWrites);
        expect(itemLists).toEqual([expectedItems, expectedItems]);
      },
    ),
    { seed: 20270209, numRuns: 100 },
  );
});

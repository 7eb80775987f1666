import { createFakeSyncServer } from '../../dev/syncServer.fake';
import { buildAccount } from '../../test/accounts';
import { buildClass, buildItem, TEST_TIME } from '../../test/records';
import { createTestSqlite } from '../../test/sqlite';
import { createSyncClient } from '../../test/syncClient';
import { classes, items } from '../db/schema/planner';
import { updateSyncState } from './syncState';

const PAGE_SIZE = 2;
const getCurrentTime = () => new Date(TEST_TIME);
const serverItems = Array.from({ length: 9 }, (_, index) => buildItem({ id: `item-${index}` }));
const listIds = (records) => records.map(({ id }) => id).sort();

async function createServer() {
  const server = createFakeSyncServer(buildAccount(), getCurrentTime, PAGE_SIZE);
  await server.pushChanges({ items: serverItems });
  return server;
}

/**
 * Syncs a new device that adds an item during the pull, and suspends it permanently at the pull's SQL
 * statement `killIndex`. Returns the device's storage, or null if the pull ends first.
 */
async function killDuringPull(server, killIndex: number) {
  const sqlite = createTestSqlite();
  const connection = await sqlite.openDatabase('test.db');
  const kill = Promise.withResolvers();
  let remainingCount = Infinity;
  function execute(source, parameters) {
    remainingCount -= 1;
    if (remainingCount >= 0) return connection.execute(source, parameters);
    kill.resolve(true);
    return new Promise(() => undefined);
  }
  const client = await createSyncClient(server, getCurrentTime, {
    openDatabase: async () => ({ execute }),
  });
  const pullChanges = jest.fn(server.pullChanges).mockImplementationOnce(async (since) => {
    await client.writeRecords((writer) =>
      writer.saveRecords('items', [buildItem({ id: 'local' })]),
    );
    remainingCount = killIndex;
    return server.pullChanges(since);
  });

  const isKilled = await Promise.race([kill.promise, client.runSync({ pullChanges })]);
  // SQLite discards an open transaction when its process dies.
  await Promise.allSettled([connection.execute('rollback', [])]);
  return isKilled ? sqlite : null;
}

test('loses and duplicates nothing when the app is killed at any statement of a pull', async () => {
  const expectedIds = [...listIds(serverItems), 'local'];
  expect.hasAssertions();
  for (let killIndex = 0; ; killIndex += 1) {
    const server = await createServer();
    const sqlite = await killDuringPull(server, killIndex);
    if (!sqlite) return;

    const restartedClient = await createSyncClient(server, getCurrentTime, sqlite);
    await restartedClient.runSync();

    const itemLists = [await restartedClient.listItems(), server.listRecords('items')];
    expect(itemLists.map(listIds)).toEqual([expectedIds, expectedIds]);
  }
});

test('resumes after the pages that it stored before the network failed', async () => {
  const server = await createServer();
  const { runSync } = await createSyncClient(server, getCurrentTime);
  const pullChanges = jest
    .fn(server.pullChanges)
    .mockImplementationOnce(server.pullChanges)
    .mockRejectedValueOnce(new Error('Network request failed'));
  await expect(runSync({ pullChanges })).rejects.toThrow();

  await runSync({ pullChanges });

  expect(pullChanges.mock.calls.flat()).toEqual([0, 2, 2, 4, 6, 8]);
});

test('starts again when the cursor is reset during a download', async () => {
  const server = await createServer();
  const { database, runSync, listItems } = await createSyncClient(server, getCurrentTime);
  await runSync();
  const pullChanges = jest.fn(server.pullChanges).mockImplementationOnce(async (since) => {
    await database.write(async (executor) => {
      await executor.delete(items);
      await updateSyncState(executor, { cursor: 0 });
    });
    return server.pullChanges(since);
  });

  await runSync({ pullChanges });

  expect(listIds(await listItems())).toEqual(listIds(serverItems));
});

test("does not store the device's own push again", async () => {
  const { database, runSync, writeRecords } = await createSyncClient(
    await createServer(),
    getCurrentTime,
  );
  await runSync();
  await writeRecords((writer) =>
    writer.updateRecord('items', 'item-0', { materialIds: ['notes'] }),
  );
  const onCommit = jest.fn();
  database.subscribe(onCommit);

  await runSync();

  expect(onCommit.mock.calls.flat(2)).toEqual(['outbox', 'syncState']);
});

test('stores a server-owned field that changed without a new updatedAt', async () => {
  const server = await createServer();
  const classRecord = buildClass();
  const page = { ...(await server.pullChanges(0)), hasMore: false };
  const { database, runSync } = await createSyncClient(server, getCurrentTime);
  const pullClass = (record) =>
    runSync({ pullChanges: async () => ({ ...page, changes: { classes: [record] } }) });
  await pullClass(classRecord);

  await pullClass({ ...classRecord, isActive: false });

  expect(await database.read((executor) => executor.select().from(classes))).toMatchObject([
    { isActive: false },
  ]);
});

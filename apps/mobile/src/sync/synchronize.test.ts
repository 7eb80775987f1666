import { createFakeSyncServer } from '../../dev/syncServer.fake';
import { buildAccount } from '../../test/accounts';
import { buildClass, buildItem, buildSemester, TEST_TIME } from '../../test/records';
import { createSyncClient } from '../../test/syncClient';
import { discardRejectedEntries } from './outbox';

const getCurrentTime = () => new Date(TEST_TIME);

async function createSyncedClient() {
  const semester = buildSemester(2);
  const item = buildItem({ classId: semester.classes[0].id });
  const server = createFakeSyncServer(buildAccount(), getCurrentTime);
  await server.pushChanges({ ...semester, items: [item] });
  const client = await createSyncClient(server, getCurrentTime);
  await client.runSync();
  const renameItem = (title) =>
    client.writeRecords((writer) => writer.updateRecord('items', item.id, { title }));
  const rejectItem = async () => ({
    rejected: [{ table: 'items', id: item.id, code: 'premium_required' }],
  });
  return { ...client, ...semester, server, item, renameItem, rejectItem };
}

test('rolls back a write together with its outbox entry', async () => {
  const { writeRecords, listItems, listOutbox, item } = await createSyncedClient();

  const write = writeRecords(async (writer) => {
    await writer.updateRecord('items', item.id, { title: 'Lost' });
    throw new Error('Disk full');
  });

  await expect(write).rejects.toThrow('Disk full');
  expect([await listItems(), await listOutbox()]).toMatchObject([[{ title: 'Essay' }], []]);
});

test("corrects updatedAt by the offset to the server's clock", async () => {
  const { server } = await createSyncedClient();
  const client = await createSyncClient(server, () => new Date('2030-01-01'));
  await client.runSync();

  await client.writeRecords((writer) =>
    writer.saveRecords('items', [buildItem({ updatedAt: undefined })]),
  );

  expect(await client.listOutbox()).toMatchObject([{ record: { updatedAt: TEST_TIME } }]);
});

test('does not backdate edits after the app was suspended during a pull', async () => {
  const { server, item } = await createSyncedClient();
  const resumeTime = '2030-01-01T00:00:00.000Z';
  let deviceTime = TEST_TIME;
  const client = await createSyncClient(server, () => new Date(deviceTime));
  await client.runSync({
    pullChanges: (since) => server.pullChanges(since).finally(() => (deviceTime = resumeTime)),
  });

  await client.writeRecords((writer) => writer.updateRecord('items', item.id, { title: 'Later' }));

  expect(await client.listOutbox()).toMatchObject([{ record: { updatedAt: resumeTime } }]);
});

test('keeps an edit that is made during a pull', async () => {
  const { server, item, runSync, renameItem, listItems } = await createSyncedClient();
  await server.pushChanges({ items: [item] });

  await runSync({
    pullChanges: (since) => renameItem('Local').then(() => server.pullChanges(since)),
  });

  expect(await listItems()).toMatchObject([{ title: 'Local' }]);
});

test('sends a parent in the first batch although its children were written first', async () => {
  const { server, writeRecords, runSync } = await createSyncedClient();
  const classRecord = buildClass();
  await writeRecords(async (writer) => {
    await writer.saveRecords(
      'items',
      Array.from({ length: 600 }, () => buildItem({ classId: classRecord.id })),
    );
    await writer.saveRecords('classes', [classRecord]);
  });
  const pushChanges = jest.fn(server.pushChanges);

  await runSync({ pushChanges });

  expect(
    pushChanges.mock.calls.map(([changes]) => [changes.classes?.length, changes.items.length]),
  ).toEqual([
    [1, 499],
    [undefined, 101],
  ]);
});

test('pulls a page again after it failed halfway', async () => {
  const { server } = await createSyncedClient();
  const client = await createSyncClient(server, getCurrentTime);
  const page = await server.pullChanges(0);
  const unstorablePage = { ...page, changes: { ...page.changes, topics: [{ id: 'incomplete' }] } };
  await expect(client.runSync({ pullChanges: async () => unstorablePage })).rejects.toThrow();

  await client.runSync();

  expect(await client.listItems()).toHaveLength(1);
});

test('keeps the input of a rejected edit', async () => {
  const { server, item, runSync, renameItem, rejectItem, listItems } = await createSyncedClient();
  await renameItem('Rejected');
  await server.pushChanges({ items: [item] });

  await runSync({ pushChanges: rejectItem });

  expect(await listItems()).toMatchObject([{ title: 'Rejected' }]);
});

test("restores the server's version after a rejected edit is discarded", async () => {
  const { database, runSync, renameItem, rejectItem, listItems } = await createSyncedClient();
  await renameItem('Rejected');
  await runSync({ pushChanges: rejectItem });

  await database.write(discardRejectedEntries);
  await runSync();

  expect(await listItems()).toMatchObject([{ title: 'Essay' }]);
});

test('keeps the input of an edit whose class another device deleted', async () => {
  const { server, classes, runSync, renameItem, listOutbox } = await createSyncedClient();
  await renameItem('Orphan');
  await server.pushChanges({ classes: [{ ...classes[0], deletedAt: TEST_TIME }] });

  await runSync();

  expect(await listOutbox()).toMatchObject([
    { rejectionCode: 'parent_deleted', record: { title: 'Orphan' } },
  ]);
});

test('agrees with the server after an item is moved into a class that is then deleted', async () => {
  const { server, classes, item, writeRecords, runSync, listItems } = await createSyncedClient();
  await writeRecords(async (writer) => {
    await writer.updateRecord('items', item.id, { classId: classes[1].id });
    await writer.deleteRecords('classes', [classes[1].id]);
  });

  await runSync();

  expect(server.listRecords('items')).toMatchObject(await listItems());
});

test('restores a deleted record on Undo after its deletion was pushed', async () => {
  const { server, item, writeRecords, runSync } = await createSyncedClient();
  const deletedItems = await writeRecords((writer) => writer.deleteRecords('items', [item.id]));
  await runSync();

  await writeRecords((writer) => writer.saveRecords('items', deletedItems));
  await runSync();

  expect(server.listRecords('items')).toMatchObject([{ id: item.id }]);
});

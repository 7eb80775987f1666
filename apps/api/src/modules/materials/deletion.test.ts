import { afterEach, expect, test, vi } from 'vitest';
import { createAccount, pushChanges, type TestAccount } from '../../../test/accounts';
import { buildAac } from '../../../test/audioFiles';
import { buildParagraph } from '../../../test/blocks';
import { buildPhoto } from '../../../test/pageFiles';
import { createPopulatedAccount } from '../../../test/populatedAccounts';
import { buildRecord, buildTombstone } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import {
  createMaterial,
  listStoredFiles,
  NOTES,
  uploadMaterial,
  uploadPart,
  waitForIdleQueue,
} from '../../../test/uploads';
import { sendSignInCode } from '../auth/code.service';

const server = await startTestServer();
const { database, fileStore, workerPools } = server.dependencies;

const DELETIONS: [string, (account: TestAccount, materialId: string) => Promise<unknown>][] = [
  [
    'material',
    (account, id) =>
      pushChanges(account, {
        materials: [buildTombstone(buildRecord({ id, fileName: 'Notes', reviewedAt: null }))],
      }),
  ],
  ['class', (account) => pushChanges(account, { classes: account.classes.map(buildTombstone) })],
  ['account', (account) => account.request.delete('/me').expect(204)],
];

afterEach(() => vi.restoreAllMocks());

/** Returns every row of every table, by table name. */
async function dumpTables() {
  const { rows: tables } = await database.execute(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const query = `select stored_row::text from ${tablename} as stored_row order by 1`;
    rowsByTable[tablename] = (await database.execute(query)).rows;
  }
  return rowsByTable;
}

async function createAccountWithContent() {
  const account = await createPopulatedAccount(server);
  await uploadMaterial(account, [buildAac(32)], { kind: 'recording' });
  await sendSignInCode(server.dependencies, account.email);
  return account;
}

test('deleting a class leaves none of its text in the tombstones', async () => {
  const account = await createPopulatedAccount(server);

  await pushChanges(account, { classes: account.classes.map(buildTombstone) });

  expect((await account.request.get('/sync')).text).not.toMatch(/biology|essay|basalt|rock/i);
});

test("deleting an account leaves none of its rows, and all of another's", async () => {
  await createAccountWithContent();
  const expectedRows = await dumpTables();
  const account = await createAccountWithContent();

  await account.request.delete('/me').expect(204);

  expect(await dumpTables()).toEqual(expectedRows);
});

test("deleting an account leaves none of its files, and all of another's", async () => {
  const otherAccount = await createAccountWithContent();
  const account = await createAccountWithContent();

  await account.request.delete('/me').expect(204);
  await waitForIdleQueue(server);

  expect(await listStoredFiles(server, account)).toEqual([]);
  expect(await listStoredFiles(server, otherAccount)).toHaveLength(3);
});

test.each(DELETIONS)(
  "deleting the %s removes a material's text and file",
  async (_name, deleteOwner) => {
    const account = await createAccount(server);
    const material = await uploadMaterial(account, ['Zircon essay due March 3'], {
      kind: 'syllabus',
    });

    await deleteOwner(account, material.id);
    await waitForIdleQueue(server);

    expect(JSON.stringify(await dumpTables())).not.toMatch(/zircon/i);
    expect(await listStoredFiles(server, account)).toEqual([]);
  },
);

test.each(DELETIONS)(
  'a job stores nothing if its %s is deleted while it runs',
  async (_name, deleteOwner) => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account);
    const { runTask } = workerPools.extraction;
    const runTaskSpy = vi
      .spyOn(workerPools.extraction, 'runTask')
      .mockImplementation(async (...parameters) => {
        const plan = await runTask(...parameters);
        await deleteOwner(account, materialId);
        return plan;
      });

    await uploadPart(account, materialId, 'Zircon is a mineral.').expect(200);
    await waitForIdleQueue(server);

    expect(runTaskSpy).toHaveResolvedTimes(1);
    expect(JSON.stringify(await dumpTables())).not.toMatch(/zircon/i);
  },
);

test.each(DELETIONS)(
  'a recognition job stores nothing if its %s is deleted while it runs',
  async (_name, deleteOwner) => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account);
    const runTask = vi.spyOn(workerPools.recognition, 'runTask').mockImplementation(async () => {
      await deleteOwner(account, materialId);
      return [buildParagraph('Zircon is a mineral.')];
    });

    await uploadPart(account, materialId, buildPhoto([])).expect(200);
    await waitForIdleQueue(server);

    expect(runTask).toHaveResolvedTimes(1);
    expect(JSON.stringify(await dumpTables())).not.toMatch(/zircon/i);
  },
);

test.each(DELETIONS)(
  'an upload leaves no file if its %s is deleted meanwhile',
  async (name, deleteOwner) => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account);
    const { saveFile } = fileStore;
    vi.spyOn(fileStore, 'saveFile').mockImplementation(async (...parameters) => {
      await deleteOwner(account, materialId);
      await waitForIdleQueue(server);
      await saveFile(...parameters);
    });

    await uploadPart(account, materialId, NOTES).expect(name === 'account' ? 401 : 404);

    expect(await listStoredFiles(server, account)).toEqual([]);
  },
);

test('retries the deletion of files until storage is back', async () => {
  const account = await createAccount(server);
  await uploadMaterial(account, [NOTES]);
  vi.spyOn(fileStore, 'deleteFiles').mockRejectedValueOnce(new Error('EIO'));

  await account.request.delete('/me').expect(204);
  await waitForIdleQueue(server);

  expect(await listStoredFiles(server, account)).toEqual([]);
});

import { setImmediate } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { createAccount } from '../../test/accounts';
import { startTestServer } from '../../test/testServer';
import {
  createMaterial,
  getPassages,
  listStoredFiles,
  NOTES,
  uploadMaterial,
  uploadPart,
  waitForMaterial,
} from '../../test/uploads';
import { AccountWriter } from '../modules/sync/accountWriter';
import { runTransaction } from './connection';

const server = await startTestServer();
const { database } = server.dependencies;

afterEach(() => vi.restoreAllMocks());

/** Ends every other connection to this file's own database, and waits until they are gone. */
async function dropConnections() {
  const { rows } = await database.$client.query(`
    select pid, pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  const processIds = rows.map(({ pid }) => pid);
  await expect
    .poll(() =>
      database.$client.query('select from pg_stat_activity where pid = any($1)', [processIds]),
    )
    .toMatchObject({ rowCount: 0 });
  // The pool discards a dropped client only once it has read that client's socket.
  await setImmediate();
}

/** Drops the connections in the middle of the next transaction that sets a material's `status`. */
function dropConnectionsOnStatus(status: string) {
  const { upsertRows } = AccountWriter.prototype;
  const dropOnce = vi.fn().mockImplementationOnce(dropConnections);
  vi.spyOn(AccountWriter.prototype, 'upsertRows').mockImplementation(
    async function (table, rows, fields) {
      await upsertRows.call(this, table, rows, fields);
      if (rows[0]?.status === status) await dropOnce();
    },
  );
  return dropOnce;
}

test('processes an upload after the idle connections are dropped', async () => {
  const account = await createAccount(server);

  await dropConnections();

  expect(await uploadMaterial(account, [NOTES])).toMatchObject({ status: 'ready' });
});

test('stores a repeated upload once after its first transaction is dropped', async () => {
  const account = await createAccount(server);
  const materialId = await createMaterial(account);
  dropConnectionsOnStatus('processing');
  await uploadPart(account, materialId, NOTES).expect(500);

  await uploadPart(account, materialId, NOTES).expect(200);
  await waitForMaterial(account, materialId);

  expect(await listStoredFiles(server, account)).toHaveLength(1);
});

test("stores a job's result once after its first transaction is dropped", async () => {
  const account = await createAccount(server);
  const materialId = await createMaterial(account);
  const dropOnce = dropConnectionsOnStatus('ready');

  await uploadPart(account, materialId, NOTES);
  // A status request during the drop would lose its own connection.
  await expect.poll(() => dropOnce.mock.settledResults[0]?.type).toBe('fulfilled');
  await waitForMaterial(account, materialId);

  expect(await getPassages(account, materialId)).toMatchObject([{ text: NOTES }]);
});

test('releases a client whose connection ends before BEGIN', async () => {
  const client = await database.$client.connect();
  const release = vi.spyOn(client, 'release');
  await client.end();
  vi.spyOn(database.$client, 'connect').mockResolvedValueOnce(client);

  await expect(runTransaction(database, vi.fn())).rejects.toThrow('begin');

  expect(release).toHaveBeenCalledOnce();
});

import { expect, onTestFinished, test, vi } from 'vitest';
import { createAccount } from '../../test/accounts';
import { startTestServer } from '../../test/testServer';
import { sendMaterial, waitForIdleQueue } from '../../test/uploads';
import { createProductionAdapters } from '../adapters';
import { runTransaction } from '../db/connection';
import { startJobQueue } from './jobQueue';

const PAYLOAD = { userId: 'user', materialId: 'material' };
const server = await startTestServer({}, { PROCESS_ROLE: 'http' });
const { config, database, jobQueue, logger } = server.dependencies;

function enqueueJob() {
  return runTransaction(database, (transaction) =>
    jobQueue.enqueue(transaction, 'extract', PAYLOAD),
  );
}

/** Starts a second queue on the same database, as a jobs process does. */
async function startWorker({ run = vi.fn(), retryDelaysMs = [0] as readonly number[] } = {}) {
  const handler = { concurrency: 1, maxAttempts: 4, run, recordFailure: vi.fn() };
  const workerQueue = await startJobQueue(config.DATABASE_URL, { logger, retryDelaysMs });
  onTestFinished(() => workerQueue.stop(1000));
  await workerQueue.startWorkers({ extract: handler });
  return handler;
}

/** Makes the next scheduled retry due now, and returns the delay that it had. */
async function skipRetryDelay() {
  return vi.waitUntil(async () => {
    const { rows } = await database.execute(`
      with retry as (select id, start_after - created_on as delay from pgboss.job where start_after > now())
      update pgboss.job set start_after = now() from retry where job.id = retry.id
      returning extract(epoch from retry.delay)::int as "delaySec"`);
    return rows[0]?.delaySec;
  }, 30_000);
}

test('discards a job whose transaction rolls back', async () => {
  const write = runTransaction(database, async (transaction) => {
    await jobQueue.enqueue(transaction, 'extract', PAYLOAD);
    throw new Error('Rollback');
  });

  await expect(write).rejects.toThrow('Rollback');
  expect(
    (await database.execute(`select id from pgboss.job where state = 'created'`)).rows,
  ).toEqual([]);
});

test("runs a premium account's job before older free ones", async () => {
  const freeMaterialId = await sendMaterial(await createAccount(server), ['Tides']);
  const premiumMaterialId = await sendMaterial(await createAccount(server, { tier: 'premium' }), [
    'Tides',
  ]);

  const { run } = await startWorker();
  await waitForIdleQueue(server);

  expect(run.mock.calls.map(([job]) => job.materialId)).toEqual([
    premiumMaterialId,
    freeMaterialId,
  ]);
});

test('retries after 10 s, 60 s and 5 min, then records the failure', async () => {
  const { retryDelaysMs } = createProductionAdapters(config);
  const { recordFailure } = await startWorker({
    run: vi.fn().mockRejectedValue(new Error('EIO')),
    retryDelaysMs,
  });

  await enqueueJob();
  const delaysSec = [await skipRetryDelay(), await skipRetryDelay(), await skipRetryDelay()];
  await waitForIdleQueue(server);

  expect(delaysSec).toEqual([10, 60, 300]);
  expect(recordFailure.mock.calls).toEqual([[PAYLOAD]]);
});

test('stops retrying after a successful attempt', async () => {
  const { run, recordFailure } = await startWorker({
    run: vi.fn().mockRejectedValueOnce(new Error('EIO')),
  });

  await enqueueJob();
  await waitForIdleQueue(server);

  expect(run).toHaveBeenCalledTimes(2);
  expect(recordFailure).not.toHaveBeenCalled();
});

test('records a failure again if recording it throws', async () => {
  const { run, recordFailure } = await startWorker({
    run: vi.fn().mockRejectedValue(new Error('EIO')),
  });
  recordFailure.mockRejectedValueOnce(new Error('Connection lost'));

  await enqueueJob();
  await waitForIdleQueue(server);

  expect(run).toHaveBeenCalledTimes(4);
  expect(recordFailure).toHaveBeenCalledTimes(2);
});

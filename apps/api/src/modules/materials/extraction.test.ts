import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { open } from 'node:fs/promises';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { createEndlessFile } from '../../../test/temporaryPaths';
import { startTestServer } from '../../../test/testServer';
import {
  getPassages,
  NOTES,
  sendMaterial,
  uploadMaterial,
  waitForMaterial,
} from '../../../test/uploads';
import { createWorkerPools } from '../../workers/workerPools';

const server = await startTestServer();
const { config, fileStore, workerPools } = server.dependencies;

afterEach(() => vi.restoreAllMocks());

/** Gives this test its own extraction pool, and returns a function that kills the newest process. */
function isolateExtractionPool() {
  const { extraction } = createWorkerPools(config);
  vi.spyOn(workerPools.extraction, 'runTask').mockImplementation(extraction.runTask);
  const recordSpawn = vi.fn();
  subscribe('child_process', recordSpawn);
  onTestFinished(async () => {
    unsubscribe('child_process', recordSpawn);
    await extraction.stop();
  });
  return () => recordSpawn.mock.lastCall[0].process.kill('SIGKILL');
}

test('retries a job whose parser process is killed', async () => {
  const account = await createAccount(server);
  const killParserProcess = isolateExtractionPool();
  const endlessFile = createEndlessFile();
  vi.spyOn(fileStore, 'withLocalFile').mockImplementationOnce((_key, readFile) =>
    readFile(endlessFile),
  );
  const materialId = await sendMaterial(account, [NOTES]);

  // Opening a named pipe for writing waits until the parser has opened it for reading.
  const pipe = await open(endlessFile, 'w');
  killParserProcess();
  await waitForMaterial(account, materialId);
  await pipe.close();

  expect(await getPassages(account, materialId)).toMatchObject([{ text: NOTES }]);
});

test('fails with processing_failed after one run and three retries', async () => {
  const withLocalFile = vi.spyOn(fileStore, 'withLocalFile').mockRejectedValue(new Error('EIO'));

  const material = await uploadMaterial(await createAccount(server), [NOTES]);

  expect(material.error).toBe('processing_failed');
  expect(withLocalFile).toHaveBeenCalledTimes(4);
});

test('makes a failed material ready on retry', async () => {
  const account = await createAccount(server);
  vi.spyOn(fileStore, 'withLocalFile').mockRejectedValue(new Error('EIO'));
  const material = await uploadMaterial(account, [NOTES]);
  vi.restoreAllMocks();

  await account.request.post(`/materials/${material.id}/retry`).expect(200);

  expect(await waitForMaterial(account, material.id)).toMatchObject({
    status: 'ready',
    error: null,
  });
});

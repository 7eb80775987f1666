import { expect, test, vi } from 'vitest';
import { createAccount } from '../test/accounts';
import { createReadyMaterial } from '../test/readyMaterials';
import { GEOLOGY_NOTES, postStudySet } from '../test/studySets';
import { startTestServer } from '../test/testServer';
import { startServer } from './server';

const server = await startTestServer({}, { PROCESS_ROLE: 'http' });
const { config, studyEngine } = server.dependencies;

test('finishes a running job before it stops', async () => {
  const jobServer = await startServer({ ...config, PROCESS_ROLE: 'jobs' }, server.dependencies);
  const stopQueue = vi.spyOn(jobServer.dependencies.jobQueue, 'stop');
  const { generateStudySet } = studyEngine;
  vi.spyOn(studyEngine, 'generateStudySet').mockImplementation(async (request) => {
    await expect.poll(() => stopQueue).toHaveBeenCalled();
    return generateStudySet(request);
  });
  const account = await createAccount(server);
  const materialId = await createReadyMaterial(server, account, GEOLOGY_NOTES);
  const { body: studySet } = await postStudySet(account, materialId);
  await expect.poll(() => studyEngine.generateStudySet).toHaveBeenCalled();

  await jobServer.stop();

  expect((await account.request.get(`/study-sets/${studySet.id}`)).body.status).toBe('ready');
});

import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createDevRoutes } from '../dev/dev.routes';
import { startServerProcess } from '../dev/serverProcess';
import { createAccount, createClient, createEmail, pullRecords } from '../test/accounts';
import { expireHeartbeats } from '../test/jobs';
import { startLlmServer } from '../test/llmServer';
import { createReadyMaterial } from '../test/readyMaterials';
import { buildClass } from '../test/records';
import { GEOLOGY_NOTES, postStudySet, waitUntilGenerated } from '../test/studySets';
import { startTestServer } from '../test/testServer';
import { buildMessage } from '../test/tutorMessages';
import { createMaterial, NOTES, openUpload } from '../test/uploads';
import { startServer } from './server';

// The production entry point runs in its own process, beside this server and on the same database.
const server = await startTestServer(
  { getCurrentTime: () => new Date() },
  { PROCESS_ROLE: 'http' },
);
const { config } = server.dependencies;
const llmServer = await startLlmServer();
const httpProcess = await startServerProcess(config, { PROCESS_ROLE: 'http' });
afterAll(() => httpProcess.stop());

describe('two processes', () => {
  /** Sends 12 requests to each process at once. */
  function sendToBothProcesses(token: string, path: string, buildBody: () => object) {
    const clients = [server, httpProcess].map((target) => createClient(target, token));
    return Promise.all(
      Array.from({ length: 24 }, (_, index) => clients[index % 2].post(path).send(buildBody())),
    );
  }

  test('accept exactly 2 classes of a free account', async () => {
    const account = await createAccount(server, { classCount: 0 });

    await sendToBothProcesses(account.token, '/sync', () => ({
      changes: { classes: [buildClass(account.termId)] },
    }));

    expect(await pullRecords(account, 'classes')).toHaveLength(2);
  });

  test('accept exactly 10 tutor messages of a free account', async () => {
    const account = await createAccount(server);

    const responses = await sendToBothProcesses(account.token, '/tutor/messages', () =>
      buildMessage(account),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(10);
  });

  test('check exactly 10 passwords for one address', async () => {
    const credentials = { email: createEmail(), password: 'incorrect' };

    const responses = await sendToBothProcesses('none', '/auth/login', () => credentials);

    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(10);
  });
});

test.each(createDevRoutes().map(({ definition }) => definition))(
  'has no route $method $path',
  async ({ method, path }) => {
    const { body } = await supertest(httpProcess.baseUrl)[method](path);

    expect(body.error.message).toMatch(/^No route matches/);
  },
);

test('finishes an open upload on SIGTERM before it exits', async () => {
  const serverProcess = await startServerProcess(config, { PROCESS_ROLE: 'http' });
  const account = await createAccount(server);
  const materialId = await createMaterial(account);
  const upload = openUpload(serverProcess, account, materialId, { expect: '100-continue' });
  await once(upload, 'continue');

  const exitCode = serverProcess.stop('SIGTERM');
  await expect.poll(() => fetch(`${serverProcess.baseUrl}/health`).catch(() => null)).toBeNull();
  const [response] = await once(upload.end(NOTES), 'response');

  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});

test('completes a job once after its process is killed', async () => {
  llmServer.createReply = () => ({ isStalled: true });
  const jobProcess = await startServerProcess(config, {
    PROCESS_ROLE: 'jobs',
    LLM_BASE_URL: llmServer.baseUrl,
    LLM_MODEL: 'test-model',
  });
  const account = await createAccount(server);
  const materialId = await createReadyMaterial(server, account, GEOLOGY_NOTES);
  const { body: studySet } = await postStudySet(account, materialId);
  await expect.poll(() => llmServer.requests).not.toEqual([]);

  await jobProcess.stop('SIGKILL');
  await expireHeartbeats(server);
  const replacement = await startServer({ ...config, PROCESS_ROLE: 'jobs' }, server.dependencies);
  onTestFinished(() => replacement.stop());

  const { cards } = await waitUntilGenerated(account, studySet.id);
  expect(cards.filter((card) => card.front === 'Basalt')).toHaveLength(1);
});

import { beforeEach, expect, test } from 'vitest';
import { createAccount } from '../test/accounts';
import { startLlmServer } from '../test/llmServer';
import { createReadyMaterial } from '../test/readyMaterials';
import { createGeneratedSet, GEOLOGY_NOTES } from '../test/studySets';
import { startTestServer } from '../test/testServer';
import { getPassages, NOTES, uploadMaterial, waitForMaterial } from '../test/uploads';

const llmServer = await startLlmServer();
const server = await startTestServer(
  {},
  { LLM_BASE_URL: llmServer.baseUrl, LLM_MODEL: 'test-model' },
);

beforeEach(() => {
  llmServer.createReply = () => ({ status: 503 });
});

test('makes notes ready while the model endpoint is down', async () => {
  const material = await uploadMaterial(await createAccount(server), [NOTES]);

  expect(material.status).toBe('ready');
});

test('fails a study set without storing a card while the model endpoint is down', async () => {
  const account = await createAccount(server);
  const materialId = await createReadyMaterial(server, account, GEOLOGY_NOTES);

  const studySet = await createGeneratedSet(account, materialId);

  expect(studySet).toMatchObject({ error: 'generation_failed', cards: [] });
});

test("stores a syllabus's text once when it is retried after an outage", async () => {
  const account = await createAccount(server);
  const { id, status } = await uploadMaterial(account, ['Essay due March 3'], { kind: 'syllabus' });
  llmServer.createReply = () => ({ content: '{"items":[]}' });

  await account.request.post(`/materials/${id}/retry`).expect(200);

  expect([status, (await waitForMaterial(account, id)).status]).toEqual(['failed', 'ready']);
  expect(await getPassages(account, id)).toHaveLength(1);
});

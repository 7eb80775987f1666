import { describe, expect, onTestFinished, test } from 'vitest';
import { createAccount, type TestAccount } from '../../../test/accounts';
import { buildAac, buildM4a, openAudio } from '../../../test/audioFiles';
import { startTestServer } from '../../../test/testServer';
import { startTranscriptionServer } from '../../../test/transcriptionServer';
import {
  downloadPart,
  getPassages,
  listStoredFiles,
  uploadMaterial,
  waitForIdleQueue,
  waitForMaterial,
} from '../../../test/uploads';

const endpoint = await startTranscriptionServer();
const server = await startTestServer(
  {},
  {
    TRANSCRIPTION_BASE_URL: endpoint.baseUrl,
    TRANSCRIPTION_MODEL: 'small',
    TRANSCRIPTION_API_KEY: 'test-key',
  },
);

function buildReply(requestNumber: number) {
  const text = ` Reply ${requestNumber}.`;
  return { body: { text, segments: [{ start: 2.4, end: 4, text }] } };
}

function uploadRecording(account: TestAccount, ...parts: Buffer[]) {
  return uploadMaterial(account, parts, { kind: 'recording' });
}

async function retryMaterial(account: TestAccount, materialId: string) {
  await account.request.post(`/materials/${materialId}/retry`).expect(200);
  return waitForMaterial(account, materialId);
}

async function getTranscript(account: TestAccount, materialId: string) {
  return (await getPassages(account, materialId)).map(({ location, text }) => [
    location.value,
    text,
  ]);
}

test.each([
  ['.aac', buildAac],
  ['.m4a', buildM4a],
])('sends a 12-minute %s as three playable clips', async (_name, buildAudio) => {
  endpoint.createReply = buildReply;

  await uploadRecording(await createAccount(server), await buildAudio(720));

  expect(endpoint.requests).toEqual(
    Array(3).fill({
      path: '/v1/audio/transcriptions',
      authorization: 'Bearer test-key',
      model: 'small',
      fileName: 'segment.m4a',
      durationSec: 240,
    }),
  );
});

test('runs the timestamps on through segments and parts', async () => {
  const account = await createAccount(server);
  endpoint.createReply = buildReply;

  const material = await uploadRecording(account, buildAac(480), await buildM4a(64));

  expect(await getTranscript(account, material.id)).toEqual([
    [2, 'Reply 1.'],
    [242, 'Reply 2.'],
    [482, 'Reply 3.'],
  ]);
});

test('measures the duration of the recording and of each part', async () => {
  const account = await createAccount(server);
  endpoint.createReply = buildReply;

  const material = await uploadRecording(account, buildAac(32), buildAac(64));

  const { body } = await account.request.get(`/materials/${material.id}/passages`);
  expect([material, ...body.parts]).toMatchObject([
    { durationSec: 96 },
    { durationSec: 32 },
    { durationSec: 64 },
  ]);
});

test('transcribes an .aac that is cut off inside a frame', async () => {
  endpoint.createReply = buildReply;

  const material = await uploadRecording(await createAccount(server), buildAac(64).subarray(0, -3));

  expect(material).toMatchObject({ status: 'ready', durationSec: 64 });
});

test('replaces an .aac with one .m4a', async () => {
  const account = await createAccount(server);
  endpoint.createReply = buildReply;

  const material = await uploadRecording(account, buildAac(32));
  await waitForIdleQueue(server);

  expect((await downloadPart(account, material.id)).type).toBe('audio/mp4');
  expect(await listStoredFiles(server, account)).toHaveLength(1);
});

test('resumes from the failed segment on retry', async () => {
  const account = await createAccount(server);
  endpoint.createReply = (requestNumber) =>
    requestNumber === 1 ? buildReply(1) : { status: 503, body: {} };
  const material = await uploadRecording(account, buildAac(480));
  endpoint.createReply = buildReply;

  await retryMaterial(account, material.id);

  expect(material.error).toBe('processing_failed');
  expect(await getTranscript(account, material.id)).toEqual([
    [2, 'Reply 1.'],
    [242, 'Reply 6.'],
  ]);
});

test('times a reply without segments from the start of its clip', async () => {
  const account = await createAccount(server);
  endpoint.createReply = () => ({ body: { text: 'Good\u0000 morning.' } });

  const material = await uploadRecording(account, buildAac(32));

  expect(await getTranscript(account, material.id)).toEqual([[0, 'Good morning.']]);
});

test('fails a silent recording with no_text', async () => {
  endpoint.createReply = () => ({ body: { text: '', segments: [] } });

  const material = await uploadRecording(await createAccount(server), buildAac(32));

  expect(material.error).toBe('no_text');
});

test('fails audio longer than 6 hours without sending any', async () => {
  const material = await uploadRecording(await createAccount(server), buildAac(6 * 3600 + 1));

  expect(material.error).toBe('file_too_large');
  expect(endpoint.requests).toEqual([]);
});

describe('without an endpoint', () => {
  const { transcriber } = server.dependencies;

  function restoreEndpoint() {
    server.dependencies.transcriber = transcriber;
  }

  function removeEndpoint() {
    server.dependencies.transcriber = null;
    onTestFinished(restoreEndpoint);
  }

  test('fails with transcription_unavailable and keeps the audio', async () => {
    const account = await createAccount(server);
    removeEndpoint();

    const material = await uploadRecording(account, buildAac(32));

    expect(material.error).toBe('transcription_unavailable');
    const keptAudio = openAudio((await downloadPart(account, material.id)).body);
    expect(await keptAudio.computeDuration()).toBeCloseTo(32);
  });

  test('transcribes on retry once an endpoint is set', async () => {
    const account = await createAccount(server);
    removeEndpoint();
    const material = await uploadRecording(account, buildAac(32));
    restoreEndpoint();
    endpoint.createReply = buildReply;

    expect((await retryMaterial(account, material.id)).status).toBe('ready');
  });
});

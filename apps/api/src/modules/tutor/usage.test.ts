import { describe, expect, test, vi } from 'vitest';
import { createAccount, pullRecords, pushChanges } from '../../../test/accounts';
import { buildParagraph } from '../../../test/blocks';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { buildTombstone } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { createEngine } from '../../../test/tutorEngine';
import {
  buildMessage,
  getUsage,
  listEvents,
  postMessage,
  sendMessage,
} from '../../../test/tutorMessages';
import { LlmError } from '../../engines/llm/llmClient';
import { NOT_COVERED_ANSWER } from '../../engines/tutorReplies';

const studyEngine = createEngine();
const answerQuestion = vi.spyOn(studyEngine, 'answerQuestion');
const server = await startTestServer({ studyEngine });

function sendConcurrently(account, count, fields = {}) {
  return Promise.all(Array.from({ length: count }, () => postMessage(account, fields)));
}

async function createAccountWithNotes() {
  const account = await createAccount(server);
  await createReadyMaterial(server, account, [buildParagraph('Osmosis is the flow of water.')]);
  return account;
}

describe('daily limit', () => {
  test('refuses the 11th message of a free account before the stream starts', async () => {
    const account = await createAccount(server);
    await sendConcurrently(account, 10);

    const response = await postMessage(account);

    expect(response).toMatchObject({
      status: 403,
      body: { error: { code: 'tutor_limit_reached' } },
    });
  });

  test('does not limit a premium account', async () => {
    const account = await createAccount(server, { tier: 'premium' });

    await sendConcurrently(account, 11);

    expect(await getUsage(account)).toMatchObject({ usedMessages: 11, remainingMessages: null });
  });

  // In New York, 14 March 2027 has 23 hours and 7 November 2027 has 25.
  test.each([
    ['2027-03-14T05:00:00Z', '2027-03-15T03:59:59Z', 0],
    ['2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z', 10],
    ['2027-11-07T04:00:00Z', '2027-11-08T04:59:59Z', 0],
    ['2027-11-07T04:00:00Z', '2027-11-08T05:00:00Z', 10],
  ])(
    'resets at local midnight: used at %s, at %s has %i left',
    async (usedAt, checkedAt, remainingMessages) => {
      server.setCurrentTime(usedAt);
      const account = await createAccount(server);
      await account.request.patch('/me').send({ timeZone: 'America/New_York' }).expect(200);
      await sendConcurrently(account, 10);

      server.setCurrentTime(checkedAt);

      expect(await getUsage(account)).toMatchObject({ remainingMessages });
    },
  );

  test('does not count a refused message', async () => {
    const account = await createAccount(server);

    await postMessage(account, { text: 'a'.repeat(4001) });

    expect(await getUsage(account)).toEqual({
      date: '2027-02-01',
      usedMessages: 0,
      remainingMessages: 10,
    });
  });

  test('keeps the count when a thread is deleted', async () => {
    const account = await createAccount(server);
    await sendMessage(account);
    const [thread] = await pullRecords(account, 'chatThreads');

    await pushChanges(account, { chatThreads: [buildTombstone(thread)] });

    expect((await getUsage(account)).usedMessages).toBe(1);
  });

  test('refuses messages while a lapsed account has too many active classes', async () => {
    const tierExpiresAt = '2027-02-02T00:00:00.000Z';
    const account = await createAccount(server, { tier: 'premium', tierExpiresAt, classCount: 3 });

    server.setCurrentTime(tierExpiresAt);

    expect((await postMessage(account, { classId: null })).body.error.code).toBe(
      'class_limit_reached',
    );
  });
});

describe('repeated ids', () => {
  test('counts concurrent requests with one id once', async () => {
    const account = await createAccountWithNotes();

    await sendConcurrently(account, 12, buildMessage(account));

    expect((await getUsage(account)).usedMessages).toBe(1);
  });

  test('gives concurrent requests with one id the same answer', async () => {
    const account = await createAccountWithNotes();
    const message = buildMessage(account);

    const answers = await Promise.all(
      Array.from({ length: 12 }, () => sendMessage(account, message)),
    );

    expect([...new Set(answers.map(({ id }) => id))]).toEqual([expect.any(String)]);
  });

  test('replays an answer after the limit is reached', async () => {
    const account = await createAccount(server);
    const message = buildMessage(account);
    const { id } = await sendMessage(account, message);
    await sendConcurrently(account, 9);

    expect(await sendMessage(account, message)).toMatchObject({ id, remainingMessages: 0 });
  });
});

describe('failures', () => {
  test('reports an unavailable model endpoint as an error event', async () => {
    const account = await createAccountWithNotes();
    answerQuestion.mockRejectedValueOnce(new LlmError('unavailable', 'Status 503'));

    expect(await listEvents(account)).toMatchObject([
      { name: 'error', payload: { code: 'engine_unavailable' } },
    ]);
  });

  test('refunds a message that the server fails to answer', async () => {
    const account = await createAccountWithNotes();
    answerQuestion.mockRejectedValueOnce(new Error('Simulated failure'));

    await sendMessage(account);

    expect((await getUsage(account)).usedMessages).toBe(0);
  });

  test('answers and counts the retry of a failed message', async () => {
    const account = await createAccountWithNotes();
    const message = buildMessage(account);
    answerQuestion.mockRejectedValueOnce(new Error('Simulated failure'));
    await sendMessage(account, message);

    expect(await sendMessage(account, message)).toMatchObject({
      isCovered: true,
      remainingMessages: 9,
    });
  });

  test('does not refund a failed request if another request answered its message', async () => {
    const account = await createAccountWithNotes();
    const message = buildMessage(account);
    answerQuestion.mockImplementationOnce(async () => {
      await sendMessage(account, message);
      throw new Error('Simulated failure');
    });

    await sendMessage(account, message);

    expect((await getUsage(account)).usedMessages).toBe(1);
  });

  test('stores the answer after the client disconnects', async () => {
    const account = await createAccountWithNotes();
    const request = postMessage(account);
    answerQuestion.mockImplementationOnce(async () => {
      request.abort();
      return NOT_COVERED_ANSWER;
    });

    await request.catch(() => undefined);

    await expect.poll(() => pullRecords(account, 'chatMessages')).toHaveLength(2);
  });

  test('stores no thread under a class that is deleted during the answer', async () => {
    const account = await createAccountWithNotes();
    answerQuestion.mockImplementationOnce(async () => {
      await pushChanges(account, { classes: [buildTombstone(account.classes[0])] });
      return NOT_COVERED_ANSWER;
    });

    await sendMessage(account);

    expect(await pullRecords(account, 'chatThreads')).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createAccount, pullRecords, pushChanges } from '../../../test/accounts';
import { buildParagraph } from '../../../test/blocks';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { buildTombstone } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { buildMessage, listEvents, postMessage, sendMessage } from '../../../test/tutorMessages';

const server = await startTestServer();

const OSMOSIS = 'Osmosis is the movement of water across a membrane.';
const LOCATION = { kind: 'page', value: 4 };

async function createAccountWithNotes(options = {}) {
  const account = await createAccount(server, options);
  const blocks = [buildParagraph(OSMOSIS, { location: LOCATION })];
  return { ...account, materialId: await createReadyMaterial(server, account, blocks) };
}

describe('answers', () => {
  test('streams the answer, then a done event with its citation', async () => {
    const account = await createAccountWithNotes();

    const [delta, done] = await listEvents(account);

    expect(delta).toEqual({ name: 'delta', payload: { text: done.payload.text } });
    expect(done).toMatchObject({
      name: 'done',
      payload: {
        text: expect.stringContaining('movement of water'),
        isCovered: true,
        citations: [{ materialId: account.materialId, location: LOCATION, snippet: OSMOSIS }],
        remainingMessages: 9,
      },
    });
  });

  test('declines a question that the material does not cover', async () => {
    const account = await createAccountWithNotes();

    const answer = await sendMessage(account, { text: 'Who painted the Sistine Chapel?' });

    expect(answer).toMatchObject({ isCovered: false, citations: [] });
  });

  test('replies to a greeting without a citation', async () => {
    const account = await createAccount(server);

    const answer = await sendMessage(account, { text: 'hey there!' });

    expect(answer).toMatchObject({
      text: expect.stringMatching(/^Hi/),
      isCovered: true,
      citations: [],
    });
  });

  test('treats query syntax in a question as text', async () => {
    const account = await createAccountWithNotes();

    const answer = await sendMessage(account, { text: "osmosis:* & !(' | \\ %_" });

    expect(answer.isCovered).toBe(true);
  });

  test('refuses a message of more than 4,000 characters', async () => {
    const account = await createAccount(server);

    const response = await postMessage(account, { text: 'a'.repeat(4001) });

    expect(response.body.error.code).toBe('message_too_long');
  });
});

describe('scope', () => {
  test("does not retrieve another account's passages", async () => {
    await createAccountWithNotes();
    const account = await createAccount(server);

    expect((await sendMessage(account, { classId: null })).isCovered).toBe(false);
  });

  test('retrieves nothing for an account without classes', async () => {
    await createAccountWithNotes();
    const account = await createAccount(server, { classCount: 0 });

    expect((await sendMessage(account, { classId: null })).isCovered).toBe(false);
  });

  test("does not retrieve another class's passages", async () => {
    const account = await createAccountWithNotes({ classCount: 2 });
    const classId = account.classes[1].id;
    const blocks = [buildParagraph('Osmosis is on the reading list.')];
    const materialId = await createReadyMaterial(server, account, blocks, { classId });

    const answer = await sendMessage(account, { classId });

    expect(answer.citations).toMatchObject([{ materialId }]);
  });

  test('retrieves from every class when classId is null', async () => {
    const account = await createAccountWithNotes({ classCount: 2 });

    expect((await sendMessage(account, { classId: null })).isCovered).toBe(true);
  });

  test("does not retrieve a deleted material's passages", async () => {
    const account = await createAccountWithNotes();
    const [material] = await pullRecords(account, 'materials');
    await pushChanges(account, { materials: [buildTombstone(material)] });

    expect((await sendMessage(account)).isCovered).toBe(false);
  });

  test("returns 404 for another account's class", async () => {
    const owner = await createAccountWithNotes();
    const account = await createAccount(server);

    expect((await postMessage(account, { classId: owner.classId })).status).toBe(404);
  });

  test('refuses a message for an inactive class', async () => {
    const account = await createAccount(server);
    await account.request.put('/me/active-classes').send({ classIds: [] }).expect(204);

    expect((await postMessage(account)).body.error.code).toBe('class_read_only');
  });
});

describe('threads', () => {
  test('syncs a thread that is titled by its first question', async () => {
    const account = await createAccountWithNotes();
    const threadId = randomUUID();

    await sendMessage(account, { threadId, text: 'What is\nosmosis?' });
    await sendMessage(account, { threadId, text: 'thanks' });

    expect(await pullRecords(account, 'chatThreads')).toMatchObject([
      { id: threadId, classId: account.classId, title: 'What is osmosis?' },
    ]);
  });

  test('syncs the question and its answer', async () => {
    const account = await createAccountWithNotes();
    const message = buildMessage(account);

    const { id, text, citations } = await sendMessage(account, message);

    expect(await pullRecords(account, 'chatMessages')).toMatchObject([
      { id: message.id, role: 'user', text: message.text, replyToId: null },
      { id, role: 'assistant', text, citations, replyToId: message.id },
    ]);
  });

  test('gives messages of the same instant increasing createdAt values', async () => {
    const account = await createAccountWithNotes();
    const threadId = randomUUID();

    await sendMessage(account, { threadId });
    await sendMessage(account, { threadId });

    const times = (await pullRecords(account, 'chatMessages')).map((record) => record.createdAt);
    expect([...new Set(times)].sort()).toEqual(times);
  });

  test('replays the stored answer for a repeated id', async () => {
    const account = await createAccountWithNotes();
    const message = buildMessage(account);
    const answer = await sendMessage(account, message);

    expect(await sendMessage(account, { ...message, text: 'hello' })).toEqual(answer);
  });

  test.each(['id', 'threadId'])("returns 404 for another account's %s", async (field) => {
    const owner = await createAccountWithNotes();
    const message = buildMessage(owner);
    await sendMessage(owner, message);

    const response = await postMessage(await createAccount(server), { [field]: message[field] });

    expect(response.status).toBe(404);
  });

  test('refuses a message in a deleted thread', async () => {
    const account = await createAccountWithNotes();
    await sendMessage(account);
    const [thread] = await pullRecords(account, 'chatThreads');
    await pushChanges(account, { chatThreads: [buildTombstone(thread)] });

    const response = await postMessage(account, { threadId: thread.id });

    expect(response.body.error.code).toBe('parent_deleted');
  });
});

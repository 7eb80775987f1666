import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createAccount, pullRecords, pushChanges } from '../../../test/accounts';
import { buildParagraph } from '../../../test/blocks';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { buildRecord, editRecord } from '../../../test/records';
import { createGeneratedSet, GEOLOGY_NOTES, postStudySet } from '../../../test/studySets';
import { startTestServer, TEST_TIME } from '../../../test/testServer';

const server = await startTestServer();

async function createAccountWithNotes(accountOptions = {}, materialFields = {}) {
  const account = await createAccount(server, accountOptions);
  const materialId = await createReadyMaterial(server, account, GEOLOGY_NOTES, materialFields);
  return { account, materialId };
}

describe('POST /study-sets', () => {
  test("returns a generating set with its material's title", async () => {
    const { account, materialId } = await createAccountWithNotes();

    const { body } = await postStudySet(account, materialId);

    expect(body).toMatchObject({ status: 'generating', title: 'Rocks and Rivers' });
  });

  test('keeps a given title', async () => {
    const { account, materialId } = await createAccountWithNotes();

    const { body } = await postStudySet(account, materialId, { title: 'Midterm prep' });

    expect(body.title).toBe('Midterm prep');
  });

  test('creates nothing for a repeated id', async () => {
    const { account, materialId } = await createAccountWithNotes();
    const first = await createGeneratedSet(account, materialId);

    const second = await createGeneratedSet(account, materialId, { id: first.id });

    expect(second).toEqual(first);
  });

  test.each(['practice_exam', 'guide', 'drill'])('rejects %s on the free tier', async (type) => {
    const { account, materialId } = await createAccountWithNotes();

    const { body } = await postStudySet(account, materialId, { type, topicIds: [randomUUID()] });

    expect(body.error.code).toBe('premium_required');
  });

  test('rejects an inactive class', async () => {
    const { account, materialId } = await createAccountWithNotes();
    await account.request.put('/me/active-classes').send({ classIds: [] });

    const { body } = await postStudySet(account, materialId);

    expect(body.error.code).toBe('class_read_only');
  });

  test('rejects a material that is not ready', async () => {
    const { account, materialId } = await createAccountWithNotes({}, { status: 'processing' });

    const { body } = await postStudySet(account, materialId);

    expect(body.error.code).toBe('material_not_ready');
  });

  test("rejects another class's material", async () => {
    const { account, materialId } = await createAccountWithNotes({ classCount: 2 });

    await postStudySet(account, materialId, { classId: account.classes[1].id }).expect(404);
  });

  test("rejects another account's material", async () => {
    const { materialId } = await createAccountWithNotes();

    await postStudySet(await createAccount(server), materialId).expect(404);
  });

  test("rejects the id of another account's set", async () => {
    const owner = await createAccountWithNotes();
    const { id } = await createGeneratedSet(owner.account, owner.materialId);
    const { account, materialId } = await createAccountWithNotes();

    await postStudySet(account, materialId, { id }).expect(404);
  });

  test('rejects a drill without topics', async () => {
    const { account, materialId } = await createAccountWithNotes({ tier: 'premium' });

    await postStudySet(account, materialId, { type: 'drill' }).expect(400);
  });

  test("rejects a drill on another account's topic", async () => {
    const owner = await createAccountWithNotes();
    const { cards } = await createGeneratedSet(owner.account, owner.materialId);
    const { account, materialId } = await createAccountWithNotes({ tier: 'premium' });

    const fields = { type: 'drill', topicIds: [cards[0].topicId] };

    await postStudySet(account, materialId, fields).expect(404);
  });
});

describe('a generated set', () => {
  test('has new cards that are due now', async () => {
    const { account, materialId } = await createAccountWithNotes();

    const { cards } = await createGeneratedSet(account, materialId);

    expect(cards[0]).toMatchObject({
      front: 'Basalt',
      ease: 2.5,
      intervalDays: 1,
      dueAt: TEST_TIME,
      firstReviewedAt: null,
    });
  });

  test('arrives in a pull', async () => {
    const { account, materialId } = await createAccountWithNotes();

    const { cards, questions, ...record } = await createGeneratedSet(account, materialId);

    expect(await pullRecords(account, 'studySets')).toEqual([record]);
    expect(await pullRecords(account, 'cards')).toEqual(cards);
  });

  test('has cards that a push accepts', async () => {
    const { account, materialId } = await createAccountWithNotes();
    const { cards } = await createGeneratedSet(account, materialId);

    const reviewedCards = cards.map((card) => editRecord(card, { intervalDays: 3 }));

    expect(await pushChanges(account, { cards: reviewedCards })).toEqual([]);
  });

  test('has at most size questions', async () => {
    const { account, materialId } = await createAccountWithNotes();

    const studySet = await createGeneratedSet(account, materialId, { type: 'questions', size: 5 });

    expect(studySet.questions).toHaveLength(5);
  });

  test('fails with insufficient_material when there is nothing to study', async () => {
    const account = await createAccount(server);
    const materialId = await createReadyMaterial(server, account, [
      buildParagraph('See you soon!'),
    ]);

    const studySet = await createGeneratedSet(account, materialId);

    expect(studySet).toMatchObject({ status: 'failed', error: 'insufficient_material' });
  });

  test.each([
    ['get', ''],
    ['post', '/retry'],
  ])('is hidden from another account on %s /study-sets/:id%s', async (method, suffix) => {
    const { account, materialId } = await createAccountWithNotes();
    const { id } = await createGeneratedSet(account, materialId);
    const otherAccount = await createAccount(server);

    await otherAccount.request[method](`/study-sets/${id}${suffix}`).expect(404);
  });
});

describe('topics', () => {
  test('are reused within a class by normalized name', async () => {
    const { account, materialId } = await createAccountWithNotes();
    const topic = buildRecord({ classId: account.classId, name: 'rock  types' });
    await pushChanges(account, { topics: [topic] });

    const { cards } = await createGeneratedSet(account, materialId);

    expect(cards[0].topicId).toBe(topic.id);
    expect(await pullRecords(account, 'topics')).toHaveLength(2);
  });

  test('restrict a drill', async () => {
    const { account, materialId } = await createAccountWithNotes({ tier: 'premium' });
    const { topicId } = (await createGeneratedSet(account, materialId)).cards[0];

    const fields = { type: 'drill', topicIds: [topicId] };
    const { questions } = await createGeneratedSet(account, materialId, fields);

    expect(new Set(questions.map((question) => question.topicId))).toEqual(new Set([topicId]));
  });

  test('under another name than their heading are drilled from the passages that their cards cite', async () => {
    const { account, materialId } = await createAccountWithNotes({ tier: 'premium' });
    const { cards } = await createGeneratedSet(account, materialId);
    const topic = buildRecord({ classId: account.classId, name: 'Stones' });
    await pushChanges(account, {
      topics: [topic],
      cards: [editRecord(cards[0], { topicId: topic.id })],
    });

    const fields = { type: 'drill', topicIds: [topic.id] };
    const { questions } = await createGeneratedSet(account, materialId, fields);

    expect(questions.map((question) => question.topicId)).toEqual(Array(4).fill(topic.id));
  });
});

import { beforeEach, expect, test, vi } from 'vitest';
import { createAccount, pullRecords, pushChanges } from '../../../test/accounts';
import { buildListItem } from '../../../test/blocks';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { buildTombstone, editRecord } from '../../../test/records';
import {
  createGeneratedSet,
  GEOLOGY_NOTES,
  postStudySet,
  waitUntilGenerated,
} from '../../../test/studySets';
import { startTestServer } from '../../../test/testServer';
import { generateStudySet } from '../../engines/extractive/generation/generateStudySet';
import { setTier } from '../account/account.service';
import { createStudySetJobs } from './studySets.jobs';

const ONE_TERM_NOTE = [buildListItem('Slate: a gray rock that splits into thin flat sheets')];

const studyEngine = {
  generateStudySet: vi.fn(generateStudySet),
  parseSyllabus: vi.fn(),
  answerQuestion: vi.fn(),
};
const server = await startTestServer({ studyEngine });
const serverWithoutWorkers = await startTestServer({ studyEngine }, { PROCESS_ROLE: 'http' });

beforeEach(() => {
  studyEngine.generateStudySet.mockReset();
});

async function createAccountWithNotes(targetServer = server) {
  const account = await createAccount(targetServer, { tier: 'premium' });
  return { account, materialId: await createReadyMaterial(targetServer, account, GEOLOGY_NOTES) };
}

async function createFailedSet(fields = {}) {
  const { account, materialId } = await createAccountWithNotes();
  studyEngine.generateStudySet.mockRejectedValue(new Error('Engine failure'));
  return { account, studySet: await createGeneratedSet(account, materialId, fields) };
}

/** `runJob` calls `interrupt` after the job has read its input and before it saves the result. */
async function createPendingJob() {
  const { account, materialId } = await createAccountWithNotes(serverWithoutWorkers);
  const { body: studySet } = await postStudySet(account, materialId);
  const { generate } = createStudySetJobs(serverWithoutWorkers.dependencies);
  const runJob = (interrupt?: () => unknown) => {
    studyEngine.generateStudySet.mockImplementationOnce(async (request) => {
      await interrupt?.();
      return generateStudySet(request);
    });
    return generate?.run({ userId: account.userId, studySetId: studySet.id });
  };
  return { account, materialId, studySet, runJob };
}

test("a source with one term gets wrong choices from the class's cards", async () => {
  const { account, materialId } = await createAccountWithNotes();
  await createGeneratedSet(account, materialId);
  const noteId = await createReadyMaterial(server, account, ONE_TERM_NOTE);

  const { questions } = await createGeneratedSet(account, noteId, { type: 'questions' });

  expect(questions[0].choices).toHaveLength(4);
});

test("another class's cards supply no wrong choices", async () => {
  const other = await createAccountWithNotes();
  await createGeneratedSet(other.account, other.materialId);
  const account = await createAccount(server, { tier: 'premium' });
  const noteId = await createReadyMaterial(server, account, ONE_TERM_NOTE);

  const { questions } = await createGeneratedSet(account, noteId, { type: 'questions' });

  expect(questions).toMatchObject([{ kind: 'short' }]);
});

test('a set fails on its third failed attempt', async () => {
  const { studySet } = await createFailedSet();

  expect(studySet).toMatchObject({ status: 'failed', error: 'generation_failed' });
  expect(studyEngine.generateStudySet).toHaveBeenCalledTimes(3);
});

test('a set is ready if its third attempt succeeds', async () => {
  const { account, materialId } = await createAccountWithNotes();
  const error = new Error('Engine failure');
  studyEngine.generateStudySet.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  expect(await createGeneratedSet(account, materialId)).toMatchObject({ status: 'ready' });
});

test('a retry generates a failed set with its original options', async () => {
  const { account, studySet } = await createFailedSet({ size: 3 });
  studyEngine.generateStudySet.mockReset();

  await account.request.post(`/study-sets/${studySet.id}/retry`).expect(200);

  const retriedSet = await waitUntilGenerated(account, studySet.id);
  expect(retriedSet).toMatchObject({ status: 'ready', error: null });
  expect(retriedSet.cards).toHaveLength(3);
});

test('a retry leaves a ready set unchanged', async () => {
  const { account, materialId } = await createAccountWithNotes();
  const { cards, questions, ...record } = await createGeneratedSet(account, materialId);

  await account.request.post(`/study-sets/${record.id}/retry`).expect(200, record);
});

test('a retry of a premium type is rejected after premium lapses', async () => {
  const { account, studySet } = await createFailedSet({ type: 'guide' });
  await setTier(server.dependencies.database, account.email, 'free', null);

  const { body } = await account.request.post(`/study-sets/${studySet.id}/retry`);

  expect(body.error.code).toBe('premium_required');
});

test('two overlapping attempts save the cards once', async () => {
  const { account, runJob } = await createPendingJob();

  await runJob(() => runJob());

  expect(await pullRecords(account, 'cards')).toHaveLength(8);
});

test('a rename during the job is kept', async () => {
  const { account, studySet, runJob } = await createPendingJob();

  await runJob(() =>
    pushChanges(account, { studySets: [editRecord(studySet, { title: 'Quiz 2' })] }),
  );

  expect(await pullRecords(account, 'studySets')).toMatchObject([
    { title: 'Quiz 2', status: 'ready' },
  ]);
});

test('a set that is deleted during its job gets no cards', async () => {
  const { account, studySet, runJob } = await createPendingJob();

  await runJob(() => pushChanges(account, { studySets: [buildTombstone(studySet)] }));

  expect(await pullRecords(account, 'cards')).toEqual([]);
});

test('a class that is deleted during the job gets no topics', async () => {
  const { account, runJob } = await createPendingJob();

  await runJob(() => pushChanges(account, { classes: account.classes.map(buildTombstone) }));

  expect(await pullRecords(account, 'topics')).toEqual([]);
});

test('the job ends without an error if the account is deleted during it', async () => {
  const { account, runJob } = await createPendingJob();

  await expect(runJob(() => account.request.delete('/me').expect(204))).resolves.toBeUndefined();
});

test('a set whose material is deleted during its job gets its cards once', async () => {
  const { account, runJob } = await createPendingJob();
  const materials = (await pullRecords(account, 'materials')).map(buildTombstone);

  await runJob(() => pushChanges(account, { materials }));

  expect(await pullRecords(account, 'cards')).toHaveLength(8);
});

test('a set whose only material is deleted before its job has insufficient material', async () => {
  const { account, runJob } = await createPendingJob();
  const materials = (await pullRecords(account, 'materials')).map(buildTombstone);
  await pushChanges(account, { materials });

  await runJob();

  expect(await pullRecords(account, 'studySets')).toMatchObject([
    { error: 'insufficient_material' },
  ]);
});

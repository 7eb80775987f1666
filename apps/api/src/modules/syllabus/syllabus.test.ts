import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { createAccount, pullRecords, pushChanges } from '../../../test/accounts';
import { buildParagraph } from '../../../test/blocks';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { buildTombstone, editRecord } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { getPassages } from '../../../test/uploads';
import { syllabusItems } from '../../db/schema/syllabus';
import { processSyllabus } from './syllabus.service';

const SYLLABUS = 'Essay 1 (20%) due March 5 at 5 pm\nFinal exam: TBA';

const server = await startTestServer();
const { dependencies } = server;

afterEach(() => vi.restoreAllMocks());

/** Returns the material once it is ready or failed. */
async function uploadSyllabus({ request, classId }, text = SYLLABUS) {
  const id = randomUUID();
  const bytes = Buffer.from(text);
  const fields = { kind: 'syllabus', fileName: 'Syllabus.txt', sizeBytes: bytes.length };
  await request
    .post('/materials')
    .send({ id, classId, ...fields })
    .expect(200);
  await request
    .put(`/materials/${id}/file`)
    .type('application/octet-stream')
    .send(bytes)
    .expect(200);
  return vi.waitUntil(
    async () => {
      const { body: material } = await request.get(`/materials/${id}`);
      return material.status !== 'processing' && material;
    },
    { timeout: 45_000 },
  );
}

function createUnparsedSyllabus(account) {
  const fields = { kind: 'syllabus', status: 'processing' };
  return createReadyMaterial(server, account, [buildParagraph('Quiz 1: March 5')], fields);
}

function getSyllabus(account, materialId) {
  return account.request.get(`/materials/${materialId}/syllabus`);
}

function countStoredItems(materialId) {
  return dependencies.database.$count(syllabusItems, eq(syllabusItems.materialId, materialId));
}

function deleteClass(account) {
  return pushChanges(account, { classes: [buildTombstone(account.classes[0])] });
}

async function deleteMaterials(account) {
  const materials = (await pullRecords(account, 'materials')).map(buildTombstone);
  return pushChanges(account, { materials });
}

test('returns the items of an uploaded syllabus', async () => {
  const account = await createAccount(server);
  const { id } = await uploadSyllabus(account);

  const response = await getSyllabus(account, id).expect(200);

  expect(response.body.items).toMatchObject([
    {
      title: 'Essay 1',
      type: 'assignment',
      dueDate: '2027-03-05',
      dueTime: '17:00',
      weightPct: 20,
      citation: { materialId: id, snippet: 'Essay 1 (20%) due March 5 at 5 pm' },
    },
    { title: 'Final exam', type: 'exam', dueDate: null, flags: ['needs_date'] },
  ]);
});

test('syncs the ready material with its number of items', async () => {
  const account = await createAccount(server);

  await uploadSyllabus(account);

  expect(await pullRecords(account, 'materials')).toMatchObject([
    { status: 'ready', stage: null, deadlineCount: 2 },
  ]);
});

test('makes a syllabus without deadlines ready', async () => {
  const material = await uploadSyllabus(await createAccount(server), 'Welcome to the course.');

  expect(material).toMatchObject({ status: 'ready', deadlineCount: 0 });
});

test("dates a week's exam from the class's only meeting day", async () => {
  const account = await createAccount(server);
  const meetings = [{ weekday: 3, start: '10:00', end: '12:00' }];
  await pushChanges(account, { classes: [editRecord(account.classes[0], { meetings })] });
  const { id } = await uploadSyllabus(account, 'Week of March 1: Midterm');

  const response = await getSyllabus(account, id);

  expect(response.body.items).toMatchObject([{ dueDate: '2027-03-03', flags: ['inferred'] }]);
});

test('fails the material after four failed attempts', async () => {
  const parseSyllabus = vi.spyOn(dependencies.studyEngine, 'parseSyllabus');
  parseSyllabus.mockRejectedValue(new Error('The engine is unavailable'));

  const material = await uploadSyllabus(await createAccount(server));

  expect(material).toMatchObject({ status: 'failed', error: 'processing_failed' });
  expect(parseSyllabus).toHaveBeenCalledTimes(4);
});

test('fails a syllabus with more items than the limit', async () => {
  const text = 'Essay due March 5\n'.repeat(1001);

  const material = await uploadSyllabus(await createAccount(server), text);

  expect(material).toMatchObject({ status: 'failed', error: 'too_complex' });
});

test('stores the items once when the job runs twice', async () => {
  const account = await createAccount(server);
  const job = { userId: account.userId, materialId: await createUnparsedSyllabus(account) };

  await Promise.all([processSyllabus(dependencies, job), processSyllabus(dependencies, job)]);

  expect(await countStoredItems(job.materialId)).toBe(1);
});

test('stores the passages once when parsing succeeds on a retry', async () => {
  const account = await createAccount(server);
  vi.spyOn(dependencies.studyEngine, 'parseSyllabus').mockRejectedValueOnce(
    new Error('The parser process ended'),
  );

  const { id } = await uploadSyllabus(account);

  expect(await getPassages(account, id)).toHaveLength(1);
});

test.each([
  ['material', deleteMaterials],
  ['class', deleteClass],
  ['account', (account) => account.request.delete('/me').expect(204)],
])('stores nothing when the %s is deleted during parsing', async (_, deleteOwner) => {
  const account = await createAccount(server);
  const materialId = await createUnparsedSyllabus(account);
  const { parseSyllabus } = dependencies.studyEngine;
  vi.spyOn(dependencies.studyEngine, 'parseSyllabus').mockImplementation(async (request) => {
    await deleteOwner(account);
    return parseSyllabus(request);
  });

  await processSyllabus(dependencies, { userId: account.userId, materialId });

  expect(await countStoredItems(materialId)).toBe(0);
});

test('deletes the items with their class', async () => {
  const account = await createAccount(server);
  const { id } = await uploadSyllabus(account);

  await deleteClass(account);

  expect(await countStoredItems(id)).toBe(0);
});

test('refuses a syllabus that is still processing', async () => {
  const account = await createAccount(server);

  const response = await getSyllabus(account, await createUnparsedSyllabus(account));

  expect(response.body.error.code).toBe('material_not_ready');
});

test('returns 404 for a material of another kind', async () => {
  const account = await createAccount(server);
  const materialId = await createReadyMaterial(server, account, [buildParagraph('Notes')]);

  expect((await getSyllabus(account, materialId)).status).toBe(404);
});

test("returns 404 for another account's syllabus", async () => {
  const { id } = await uploadSyllabus(await createAccount(server));

  expect((await getSyllabus(await createAccount(server), id)).status).toBe(404);
});

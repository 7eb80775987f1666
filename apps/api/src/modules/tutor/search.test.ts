import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createAccount, pullRecords, pushChanges } from '../../../test/accounts';
import { buildHeading, buildParagraph } from '../../../test/blocks';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { buildTombstone } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { classTerms } from '../../db/schema/passages';

const server = await startTestServer();

const MORAINE = 'A moraine is a ridge of debris that a glacier leaves.';
const NOTES = [
  buildHeading('Last Glacial Maximum'),
  buildParagraph(`Ice carries rock for miles. ${MORAINE}`, { boldTerms: ['moraine'] }),
  buildHeading('Rivers'),
  buildParagraph('Sedimentation builds a delta where a river meets the sea.'),
];

async function createAccountWithNotes() {
  const account = await createAccount(server);
  await createReadyMaterial(server, account, NOTES);
  return account;
}

async function searchClass(account, text) {
  const response = await account.request
    .get('/search')
    .query({ classId: account.classId, text })
    .expect(200);
  return response.body.results;
}

async function listStarters(account) {
  const response = await account.request
    .get('/tutor/starters')
    .query({ classId: account.classId })
    .expect(200);
  return response.body.starters;
}

async function deleteFirstMaterial(account) {
  const [material] = await pullRecords(account, 'materials');
  await pushChanges(account, { materials: [buildTombstone(material)] });
}

describe('search', () => {
  test('returns the heading and the matching sentence', async () => {
    const results = await searchClass(await createAccountWithNotes(), 'moraines');

    expect(results).toMatchObject([
      { heading: 'Last Glacial Maximum', citation: { snippet: MORAINE } },
    ]);
  });

  test.each(['se', 'sedim', 'sedimentat', 'river del', 'sedimentaton'])(
    'finds a passage for the input "%s"',
    async (text) => {
      expect(await searchClass(await createAccountWithNotes(), text)).toMatchObject([
        { heading: 'Rivers' },
      ]);
    },
  );

  test("expands a heading's acronym", async () => {
    expect(await searchClass(await createAccountWithNotes(), 'lgm')).toMatchObject([
      { heading: 'Last Glacial Maximum' },
    ]);
  });

  test.each(['', '%', '_', 'volcano'])('finds nothing for the input "%s"', async (text) => {
    expect(await searchClass(await createAccountWithNotes(), text)).toEqual([]);
  });

  test('ranks the definition first among many mentions', async () => {
    const account = await createAccount(server);
    const mentions = Array.from({ length: 60 }, (_, index) => [
      buildHeading(`Stop ${index}`),
      buildParagraph('We crossed a moraine.'),
    ]);
    await createReadyMaterial(server, account, [...mentions.flat(), ...NOTES]);

    const [result] = await searchClass(account, 'moraine');

    expect(result.citation.snippet).toBe(MORAINE);
  });

  test.each(['/search', '/tutor/starters'])(
    "%s returns 404 for another account's class",
    async (path) => {
      const { classId } = await createAccountWithNotes();
      const account = await createAccount(server);

      expect((await account.request.get(path).query({ classId, text: 'moraine' })).status).toBe(
        404,
      );
    },
  );
});

describe('vocabulary', () => {
  test("keeps none of a deleted material's words", async () => {
    const account = await createAccountWithNotes();

    await deleteFirstMaterial(account);

    expect(
      await server.dependencies.database.$count(
        classTerms,
        eq(classTerms.classId, account.classId),
      ),
    ).toBe(0);
  });

  test('keeps a word that another material has', async () => {
    const account = await createAccountWithNotes();
    const materialId = await createReadyMaterial(server, account, NOTES);

    await deleteFirstMaterial(account);

    expect(await searchClass(account, 'moraine')).toMatchObject([{ citation: { materialId } }]);
  });
});

describe('starters', () => {
  test("asks about the material's key terms", async () => {
    expect(await listStarters(await createAccountWithNotes())).toEqual(['What is a moraine?']);
  });

  test('asks about the names that a transcript introduces', async () => {
    const account = await createAccount(server);
    await createReadyMaterial(server, account, [
      buildParagraph('So the ice melts, and that loss is called ablation.'),
    ]);

    expect(await listStarters(account)).toEqual(['Explain ablation']);
  });

  test('asks only the syllabus questions that the syllabus answers', async () => {
    const account = await createAccount(server);
    await createReadyMaterial(server, account, [buildParagraph('Office hours: Monday 2:00-3:00')], {
      kind: 'syllabus',
    });

    expect(await listStarters(account)).toEqual(['When are office hours?']);
  });

  test('has no starter for a class without material', async () => {
    expect(await listStarters(await createAccount(server))).toEqual([]);
  });
});

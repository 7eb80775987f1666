import { rm } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createAccount, pullRecords, pushChanges, type TestAccount } from '../../../test/accounts';
import { buildM4a } from '../../../test/audioFiles';
import { buildCard, buildItem, buildRecord, buildTombstone } from '../../../test/records';
import { startTestServer, TEST_TIME } from '../../../test/testServer';
import { listStoredFiles, uploadMaterial } from '../../../test/uploads';
import { TABLE_NAMES } from '../sync/syncedTable';

const server = await startTestServer();

/** Returns the archive's files as text, by path. */
async function exportAccount(account: TestAccount) {
  const response = await account.request
    .get('/me/export')
    .responseType('blob')
    .expect('Content-Type', 'application/zip');
  return Object.fromEntries(
    Object.entries(unzipSync(response.body)).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}

async function createCard(account: TestAccount, front: string, back: string) {
  const { classId } = account;
  const studySet = buildRecord({ classId, title: 'Week 1', createdAt: TEST_TIME });
  const card = buildCard(classId, studySet.id, { front, back });
  await pushChanges(account, { studySets: [studySet], cards: [card] });
}

test('holds the records of every synced table', async () => {
  const account = await createAccount(server);
  await createCard(account, 'Osmosis', 'Diffusion of water');

  const files = await exportAccount(account);

  for (const tableName of TABLE_NAMES) {
    expect(JSON.parse(files[`records/${tableName}.json`])).toEqual(
      await pullRecords(account, tableName),
    );
  }
});

test('holds a table that is longer than one page', async () => {
  const account = await createAccount(server);
  for (const length of [1000, 1000, 1]) {
    await pushChanges(account, { items: Array.from({ length }, () => buildItem(account.classId)) });
  }

  expect(JSON.parse((await exportAccount(account))['records/items.json'])).toHaveLength(2001);
});

test('holds the profile without credentials', async () => {
  const account = await createAccount(server);

  expect(JSON.parse((await exportAccount(account))['records/account.json'])).toEqual({
    id: account.userId,
    email: account.email,
    displayName: null,
    timeZone: 'UTC',
    tier: 'free',
    tierExpiresAt: null,
    createdAt: TEST_TIME,
  });
});

test("omits deleted records and other accounts' content", async () => {
  const [account, otherAccount] = [await createAccount(server), await createAccount(server)];
  await pushChanges(account, {
    items: [buildTombstone(buildItem(account.classId, { title: 'Zircon' }))],
  });
  await pushChanges(otherAccount, {
    items: [buildItem(otherAccount.classId, { title: 'Zircon' })],
  });
  await createCard(otherAccount, 'Zircon', 'A mineral');
  await uploadMaterial(otherAccount, ['Zircon']);

  expect(JSON.stringify(await exportAccount(account))).not.toContain('Zircon');
});

test('holds each uploaded file and its extracted text', async () => {
  const account = await createAccount(server);
  await uploadMaterial(account, ['# Tides'], { fileName: 'Week 1.txt' });
  const recordingParts = [await buildM4a(1), await buildM4a(2)];
  await uploadMaterial(account, recordingParts, { fileName: 'Lecture' });

  expect(await exportAccount(account)).toMatchObject({
    'files/Cell Biology/Week 1.txt': '# Tides',
    'text/Cell Biology/Week 1.txt': 'Tides',
    'files/Cell Biology/Lecture/1.m4a': strFromU8(recordingParts[0]),
    'files/Cell Biology/Lecture/2.m4a': strFromU8(recordingParts[1]),
  });
});

test('breaks off the download if a file cannot be read', async () => {
  const account = await createAccount(server);
  await uploadMaterial(account, ['Tides']);
  for (const filePath of await listStoredFiles(server, account)) await rm(filePath);

  await expect(exportAccount(account)).rejects.toThrow('aborted');
});

test('writes one calendar event for each dated item, with its title as text', async () => {
  const account = await createAccount(server);
  const items = [{ title: 'Essay; part 1\rEND:VEVENT\nx' }, { dueAt: null }].map((fields) =>
    buildItem(account.classId, fields),
  );
  await pushChanges(account, { items });

  const calendar = (await exportAccount(account))['calendar.ics'];

  expect(calendar.match(/^(?:DTSTART|SUMMARY|END:VEVENT).*/gm)).toEqual([
    'DTSTART:20270301T170000Z',
    String.raw`SUMMARY:Essay\; part 1\nEND:VEVENT\nx (Cell Biology)`,
    'END:VEVENT',
  ]);
});

test("keeps a card's HTML, formula, tab and line break as text for Anki", async () => {
  const account = await createAccount(server);
  await createCard(account, '=A1\t<b>', 'a "b" &\n[sound:c]');

  expect(
    (await exportAccount(account))['flashcards/anki/Cell Biology/Week 1.txt'].split('\n'),
  ).toEqual([
    '#separator:tab',
    '#html:true',
    '#deck column:3',
    '"&#61;A1&#9;&#60;b&#62;"\t"a &#34;b&#34; &#38;<br>&#91;sound:c]"\t"Syllacat::Cell Biology::Week 1"',
    '',
  ]);
});

test('keeps a card on one line with one tab and no formula for Quizlet', async () => {
  const account = await createAccount(server);
  await createCard(account, 'a\tb', '=c\nd');

  expect((await exportAccount(account))['flashcards/quizlet/Cell Biology/Week 1.txt']).toBe(
    'a b\t =c d\n',
  );
});

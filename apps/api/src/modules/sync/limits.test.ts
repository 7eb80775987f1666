import { expect, test } from 'vitest';
import { createAccount, pushChanges } from '../../../test/accounts';
import { buildItem, editRecord } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer({}, { ACCOUNT_RECORDS_PER_TABLE: '1000' });

function buildItems(classId: string, itemCount: number) {
  return Array.from({ length: itemCount }, () => buildItem(classId));
}

async function createFullAccount() {
  const account = await createAccount(server);
  const items = buildItems(account.classId, 1000);
  await pushChanges(account, { items });
  return { account, items };
}

test('refuses a push of 1,001 records', async () => {
  const { request, classId, classes } = await createAccount(server);
  const changes = { classes, items: buildItems(classId, 1000) };

  const { body } = await request.post('/sync').send({ changes });

  expect(body.error.code).toBe('too_many_records');
});

test('refuses a push of more than 10 MB', async () => {
  const { request, classId } = await createAccount(server);
  const items = [buildItem(classId, { title: 'x'.repeat(10 * 1024 ** 2) })];

  const { body } = await request.post('/sync').send({ changes: { items } });

  expect(body.error.code).toBe('request_too_large');
});

test.each([
  ['empty objects', `${'{},'.repeat(1_000_000)}{}`],
  ['nested arrays', '['.repeat(1_000_000) + ']'.repeat(1_000_000)],
])('refuses a push of a million %s before parsing it', async (_name, itemsJson) => {
  const { request } = await createAccount(server);

  const { body } = await request
    .post('/sync')
    .type('json')
    .send(`{"changes":{"items":[${itemsJson}]}}`);

  expect(body.error.code).toBe('request_too_large');
});

test("does not count the punctuation in a record's text as JSON values", async () => {
  const account = await createAccount(server);
  const items = Array.from({ length: 600 }, () =>
    buildItem(account.classId, { calendarUid: '"'.padEnd(500, ',') }),
  );

  expect(await pushChanges(account, { items })).toEqual([]);
});

test('rejects a new record at ACCOUNT_RECORDS_PER_TABLE', async () => {
  const { account } = await createFullAccount();

  const rejected = await pushChanges(account, { items: [buildItem(account.classId)] });

  expect(rejected).toMatchObject([{ code: 'storage_limit_reached' }]);
});

test('accepts an edit at ACCOUNT_RECORDS_PER_TABLE', async () => {
  const { account, items } = await createFullAccount();

  const rejected = await pushChanges(account, { items: [editRecord(items[0], { title: 'Lab' })] });

  expect(rejected).toEqual([]);
});

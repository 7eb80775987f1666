import { expect, test } from 'vitest';
import { createAccount, type TestAccount } from '../../test/accounts';
import { startS3Server } from '../../test/s3Server';
import { startTestServer } from '../../test/testServer';
import {
  downloadPart,
  getPassages,
  listStoredFiles,
  NOTES,
  uploadMaterial,
  waitForIdleQueue,
} from '../../test/uploads';

const bucket = await startS3Server('materials');
const server = await startTestServer(
  {},
  {
    S3_BUCKET: 'materials',
    S3_ENDPOINT: bucket.endpoint,
    S3_ACCESS_KEY_ID: 'test-id',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  },
);

function listObjects(account: TestAccount) {
  return [...bucket.objects]
    .filter(([key]) => key.startsWith(account.userId))
    .map(([, content]) => content.toString());
}

test('stores an upload in the bucket instead of on disk', async () => {
  const account = await createAccount(server);

  await uploadMaterial(account, [NOTES]);

  expect(listObjects(account)).toEqual([NOTES]);
  expect(await listStoredFiles(server, account)).toEqual([]);
});

test('extracts a file from the bucket', async () => {
  const account = await createAccount(server);

  const material = await uploadMaterial(account, [NOTES]);

  expect(await getPassages(account, material.id)).toMatchObject([{ text: NOTES }]);
});

test('serves a byte range from the bucket', async () => {
  const account = await createAccount(server);
  const material = await uploadMaterial(account, [NOTES]);

  const response = await downloadPart(account, material.id).set('Range', 'bytes=6-9');

  expect(response.body.toString()).toBe('rise');
});

test("deletes an account's objects and no others", async () => {
  const [account, otherAccount] = [await createAccount(server), await createAccount(server)];
  await uploadMaterial(account, [NOTES]);
  await uploadMaterial(otherAccount, [NOTES]);

  await account.request.delete('/me').expect(204);
  await waitForIdleQueue(server);

  expect([listObjects(account), listObjects(otherAccount)]).toEqual([[], [NOTES]]);
});

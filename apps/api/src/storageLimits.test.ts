import { expect, test } from 'vitest';
import { createAccount } from '../test/accounts';
import { buildHeading } from '../test/blocks';
import { createReadyMaterial } from '../test/readyMaterials';
import { startTestServer } from '../test/testServer';
import { postMessage } from '../test/tutorMessages';
import { createMaterial, getCreationError, NOTES, uploadPart } from '../test/uploads';

const server = await startTestServer(
  {},
  { ACCOUNT_STORAGE_MB: '1', ACCOUNT_RECORDS_PER_TABLE: '2' },
);

test('refuses a declared size beyond the storage limit', async () => {
  expect(await getCreationError(await createAccount(server), { sizeBytes: 1024 ** 2 + 1 })).toBe(
    'storage_limit_reached',
  );
});

test('counts the stored bytes toward the storage limit, whatever was declared', async () => {
  const account = await createAccount(server);
  const notes = NOTES.padEnd(700_000);
  await uploadPart(account, await createMaterial(account), notes).expect(200);

  const response = await uploadPart(account, await createMaterial(account), notes);

  expect(response.body.error.code).toBe('storage_limit_reached');
});

test('refuses a file once the passages reach ACCOUNT_RECORDS_PER_TABLE', async () => {
  const account = await createAccount(server);
  await createReadyMaterial(server, account, Array(2).fill(buildHeading('Tides')));

  const response = await uploadPart(account, await createMaterial(account), NOTES);

  expect(response.body.error.code).toBe('storage_limit_reached');
});

test('refuses a material at ACCOUNT_RECORDS_PER_TABLE, even if none has a file', async () => {
  const account = await createAccount(server);
  await Promise.all([createMaterial(account), createMaterial(account)]);

  expect(await getCreationError(account)).toBe('storage_limit_reached');
});

test('refuses a tutor message at ACCOUNT_RECORDS_PER_TABLE before the stream starts', async () => {
  const account = await createAccount(server);
  await postMessage(account).expect(200);

  const response = await postMessage(account);

  expect(response.body.error.code).toBe('storage_limit_reached');
});

import { expect, test } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { buildHeading } from '../../../test/blocks';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { postStudySet } from '../../../test/studySets';
import { startTestServer } from '../../../test/testServer';
import { createMaterial, getCreationError, NOTES, uploadPart } from '../../../test/uploads';
import { MAX_PENDING_JOBS } from './quota.service';

const server = await startTestServer(
  {},
  { ACCOUNT_STORAGE_MB: '1', ACCOUNT_RECORDS_PER_TABLE: '120' },
);

test('refuses an inactive class', async () => {
  const account = await createAccount(server);
  await account.request.put('/me/active-classes').send({ classIds: [] }).expect(204);

  expect(await getCreationError(account)).toBe('class_read_only');
});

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
  await createReadyMaterial(server, account, Array(120).fill(buildHeading('Tides')));

  const response = await uploadPart(account, await createMaterial(account), NOTES);

  expect(response.body.error.code).toBe('storage_limit_reached');
});

async function createAccountWithMaterials(materialCount: number, status: string) {
  const account = await createAccount(server);
  for (let index = 0; index < materialCount; index += 1) {
    await createReadyMaterial(server, account, [], { status });
  }
  return account;
}

test('refuses a material at ACCOUNT_RECORDS_PER_TABLE, even if none has a file', async () => {
  const account = await createAccountWithMaterials(120, 'queued');

  expect(await getCreationError(account)).toBe('storage_limit_reached');
});

test('refuses a material while MAX_PENDING_JOBS are pending', async () => {
  const account = await createAccountWithMaterials(MAX_PENDING_JOBS, 'processing');

  expect(await getCreationError(account)).toBe('too_many_jobs');
});

test('refuses a study set while MAX_PENDING_JOBS are pending', async () => {
  const account = await createAccountWithMaterials(MAX_PENDING_JOBS, 'processing');

  const response = await postStudySet(account, await createReadyMaterial(server, account, []));

  expect(response.body.error.code).toBe('too_many_jobs');
});

import { describe, expect, test } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { startTestServer } from '../../../test/testServer';
import { createMaterial, getCreationError, uploadPart } from '../../../test/uploads';
import { MAX_PENDING_JOBS } from './quota.service';

const NOTES = 'Tides rise twice a day.';
const server = await startTestServer({}, { ACCOUNT_STORAGE_MB: '1' });

describe('account limits', () => {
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
    const notes = NOTES.repeat(30_000);
    await uploadPart(account, await createMaterial(account), notes).expect(200);

    const response = await uploadPart(account, await createMaterial(account), notes);

    expect(response.body.error.code).toBe('storage_limit_reached');
  });

  test('refuses a material while MAX_PENDING_JOBS are pending', async () => {
    const account = await createAccount(server);
    for (let index = 0; index < MAX_PENDING_JOBS; index += 1) {
      await createReadyMaterial(server, account, [], { status: 'processing' });
    }

    expect(await getCreationError(account)).toBe('too_many_jobs');
  });
});

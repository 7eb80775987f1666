import { expect, test } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { postStudySet } from '../../../test/studySets';
import { startTestServer } from '../../../test/testServer';
import { getCreationError } from '../../../test/uploads';
import { MAX_PENDING_JOBS } from './quota.service';

const server = await startTestServer();
const account = await createAccount(server);
for (let index = 0; index < MAX_PENDING_JOBS; index += 1) {
  await createReadyMaterial(server, account, [], { status: 'processing' });
}

test('refuses a material while MAX_PENDING_JOBS are pending', async () => {
  expect(await getCreationError(account)).toBe('too_many_jobs');
});

test('refuses a study set while MAX_PENDING_JOBS are pending', async () => {
  const response = await postStudySet(account, await createReadyMaterial(server, account, []));

  expect(response.body.error.code).toBe('too_many_jobs');
});

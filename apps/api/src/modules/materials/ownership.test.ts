import { describe, expect, test } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { startTestServer } from '../../../test/testServer';
import { getCreationError, uploadMaterial } from '../../../test/uploads';

const NOTES = 'Tides rise twice a day.';
const server = await startTestServer();

describe('another account', () => {
  test.each([
    ['get', ''],
    ['get', '/passages'],
    ['get', '/file'],
    ['put', '/file'],
    ['post', '/retry'],
  ] as const)('gets a 404 for %s /materials/:id%s', async (method, suffix) => {
    const material = await uploadMaterial(await createAccount(server), [NOTES]);
    const otherAccount = await createAccount(server);

    await otherAccount.request[method](`/materials/${material.id}${suffix}`).expect(404);
  });

  test.each(['id', 'classId'])('cannot create a material with the same %s', async (field) => {
    const material = await uploadMaterial(await createAccount(server), [NOTES]);

    expect(await getCreationError(await createAccount(server), { [field]: material[field] })).toBe(
      'not_found',
    );
  });
});

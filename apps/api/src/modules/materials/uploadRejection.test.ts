import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { buildAac } from '../../../test/audioFiles';
import { buildCompoundFile } from '../../../test/officeFiles';
import { buildPdf, buildPhoto } from '../../../test/pageFiles';
import { startTestServer } from '../../../test/testServer';
import {
  createMaterial,
  getCreationError,
  getMaterial,
  listStoredFiles,
  NOTES,
  openUpload,
  uploadPart,
} from '../../../test/uploads';
import { SIZE_LIMITS } from '../account/account.rules';

const server = await startTestServer();

test.each([
  [0, 'file_empty'],
  [SIZE_LIMITS.maxFileBytes + 1, 'file_too_large'],
])('refuses sizeBytes %i with %s', async (sizeBytes, code) => {
  expect(await getCreationError(await createAccount(server), { sizeBytes })).toBe(code);
});

test.each([
  ['an empty body', 'file_empty', Buffer.alloc(0)],
  ['a body over the size limit', 'file_too_large', Buffer.alloc(SIZE_LIMITS.maxFileBytes + 1)],
  ['an encrypted PDF', 'file_encrypted', await buildPdf([NOTES], { isEncrypted: true })],
  ['an encrypted Office file', 'file_encrypted', buildCompoundFile('EncryptedPackage')],
  ['a legacy Word file', 'file_unsupported', buildCompoundFile('WordDocument')],
  ['an RTF file', 'file_unsupported', Buffer.from('{\\rtf1\\ansi Tides}')],
  [
    'a saved web page',
    'file_unsupported',
    Buffer.from('<!DOCTYPE html><html><p>Sign in</p></html>'),
  ],
  ['unknown binary data', 'file_unsupported', Buffer.alloc(999, '0300009f01fe0007b1', 'hex')],
])('refuses %s with %s', async (_name, code, content) => {
  const account = await createAccount(server);
  const materialId = await createMaterial(account);

  const response = await uploadPart(account, materialId, content);

  expect(response.body.error.code).toBe(code);
});

test('refuses an inactive class', async () => {
  const account = await createAccount(server);
  await account.request.put('/me/active-classes').send({ classIds: [] }).expect(204);

  expect(await getCreationError(account)).toBe('class_read_only');
});

test('fails the material of a refused file', async () => {
  const account = await createAccount(server);
  const materialId = await createMaterial(account);

  await uploadPart(account, materialId, buildCompoundFile('EncryptedPackage'));

  expect(await getMaterial(account, materialId)).toMatchObject({
    status: 'failed',
    error: 'file_encrypted',
  });
});

test('stores no refused file', async () => {
  const account = await createAccount(server);
  const materialId = await createMaterial(account);

  await uploadPart(account, materialId, buildCompoundFile('EncryptedPackage'));

  expect(await listStoredFiles(server, account)).toEqual([]);
});

test('refuses a body of undeclared length as soon as it passes the size limit', async () => {
  const account = await createAccount(server);
  const upload = openUpload(server, account, await createMaterial(account));

  upload.write(Buffer.alloc(SIZE_LIMITS.maxFileBytes + 1));
  const [response] = await once(upload, 'response');

  expect(await json(response)).toMatchObject({ error: { code: 'file_too_large' } });
  upload.destroy();
});

test('refuses a photo as a part of a recording', async () => {
  const account = await createAccount(server);
  const materialId = await createMaterial(account, { partCount: 2 });
  await uploadPart(account, materialId, buildAac(5)).expect(200);

  const response = await uploadPart(account, materialId, buildPhoto([]), 1);

  expect(response.body.error.code).toBe('file_unsupported');
});

test('refuses a partIndex beyond partCount', async () => {
  const account = await createAccount(server);

  await uploadPart(account, await createMaterial(account), NOTES, 1).expect(400);
});

test('refuses a file that is shorter than its sizeBytes', async () => {
  const account = await createAccount(server);

  await uploadPart(account, await createMaterial(account, { sizeBytes: 999 }), NOTES).expect(400);

  expect(await listStoredFiles(server, account)).toEqual([]);
});

test('refuses to retry a material whose file was rejected', async () => {
  const account = await createAccount(server);
  const materialId = await createMaterial(account);
  await uploadPart(account, materialId, '');

  const response = await account.request.post(`/materials/${materialId}/retry`);

  expect(response.body.error.code).toBe('material_not_ready');
});

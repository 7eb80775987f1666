import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { createAccount, pullRecords, type TestAccount } from '../../../test/accounts';
import { buildAac } from '../../../test/audioFiles';
import { buildCompoundFile } from '../../../test/officeFiles';
import { buildPdf, buildPhoto } from '../../../test/pageFiles';
import { createReadyMaterial } from '../../../test/readyMaterials';
import { startTestServer } from '../../../test/testServer';
import {
  buildNewMaterial,
  createMaterial,
  downloadPart,
  getMaterial,
  getPassages,
  listStoredFiles,
  uploadMaterial,
  uploadPart,
  waitForIdleQueue,
  waitForMaterial,
} from '../../../test/uploads';
import { SIZE_LIMITS } from '../account/account.rules';
import { MAX_PENDING_JOBS } from './quota.service';

const NOTES = 'Tides rise twice a day.';
const server = await startTestServer({}, { ACCOUNT_STORAGE_MB: '1' });

function openUpload(account: TestAccount, materialId: string, headers = {}) {
  return createRequest(`${server.baseUrl}/materials/${materialId}/file`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${account.token}`, ...headers },
  });
}

async function getCreationError(account: TestAccount, fields = {}) {
  return (await account.request.post('/materials').send(buildNewMaterial(account, fields))).body
    .error?.code;
}

describe('uploading', () => {
  test('makes a file ready, with its passages and blocks', async () => {
    const account = await createAccount(server);

    const material = await uploadMaterial(account, [`# Tides\n${NOTES}`]);

    expect(await getPassages(account, material.id)).toMatchObject([
      { heading: 'Tides', text: NOTES, blocks: [{ type: 'heading' }, { type: 'paragraph' }] },
    ]);
  });

  test('syncs the record that the routes return', async () => {
    const account = await createAccount(server);

    const material = await uploadMaterial(account, [NOTES]);

    expect(await pullRecords(account, 'materials')).toEqual([
      { ...material, status: 'ready', stage: null, partCount: 1 },
    ]);
  });

  test('takes the type from the bytes', async () => {
    const account = await createAccount(server);

    const material = await uploadMaterial(account, [await buildPdf([NOTES])], {
      fileName: 'notes.txt',
      mimeType: 'text/plain',
    });

    expect(material).toMatchObject({ status: 'ready', mimeType: 'application/pdf' });
  });

  test('returns the stored material for a repeated id', async () => {
    const account = await createAccount(server);
    const material = await uploadMaterial(account, [NOTES]);

    const response = await account.request
      .post('/materials')
      .send(buildNewMaterial(account, { id: material.id }));

    expect(response.body).toEqual(material);
  });

  test('keeps one copy of a part that is sent twice at once', async () => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account);

    await Promise.all([1, 2].map(() => uploadPart(account, materialId, NOTES).expect(200)));
    await waitForIdleQueue(server);

    expect(await listStoredFiles(server, account)).toHaveLength(1);
    expect(await getPassages(account, materialId)).toHaveLength(1);
  });

  test('starts processing once every part has arrived, in any order', async () => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account, { partCount: 2 });

    const first = await uploadPart(account, materialId, buildAac(5), 1);
    const second = await uploadPart(account, materialId, buildAac(5), 0);

    expect([first.body.status, second.body.status]).toEqual(['uploading', 'processing']);
  });
});

describe('rejections', async () => {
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
    const upload = openUpload(account, await createMaterial(account));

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
});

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

describe('faults', () => {
  test('accepts the whole file after an upload was cut off', async () => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account);
    const upload = openUpload(account, materialId, { 'content-length': NOTES.length });
    upload.write(NOTES.slice(0, 5), () => upload.destroy());
    await once(upload, 'error');

    await uploadPart(account, materialId, NOTES).expect(200);
    await waitForMaterial(account, materialId);

    expect(await getPassages(account, materialId)).toMatchObject([{ text: NOTES }]);
    expect(await listStoredFiles(server, account)).toHaveLength(1);
  });

  test('accepts the file once unwritable storage is repaired', async () => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account);
    const accountDirectory = join(server.dependencies.config.STORAGE_DIRECTORY, account.userId);
    await writeFile(accountDirectory, '');
    await uploadPart(account, materialId, NOTES).expect(500);

    await rm(accountDirectory);
    await uploadPart(account, materialId, NOTES).expect(200);

    expect((await waitForMaterial(account, materialId)).status).toBe('ready');
  });
});

describe('downloading', () => {
  test('returns the uploaded bytes as an attachment', async () => {
    const account = await createAccount(server);
    const pdf = await buildPdf([NOTES]);
    const material = await uploadMaterial(account, [pdf]);

    const response = await downloadPart(account, material.id);

    expect(response.body).toEqual(pdf);
    expect(response.headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment',
    });
  });

  test('returns a file of many chunks unchanged', async () => {
    const account = await createAccount(server);
    const content = Buffer.concat([await buildPdf([NOTES]), randomBytes(900_000)]);
    const material = await uploadMaterial(account, [content]);

    const response = await downloadPart(account, material.id);

    expect(content.equals(response.body)).toBe(true);
  });

  test('returns a byte range', async () => {
    const account = await createAccount(server);
    const material = await uploadMaterial(account, [NOTES]);

    const response = await downloadPart(account, material.id).set('Range', 'bytes=6-9').expect(206);

    expect(response.body.toString()).toBe('rise');
  });
});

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

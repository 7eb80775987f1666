import { once } from 'node:events';
import { rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { createAccount, pullRecords } from '../../../test/accounts';
import { buildAac } from '../../../test/audioFiles';
import { buildPdf } from '../../../test/pageFiles';
import { startTestServer } from '../../../test/testServer';
import {
  buildNewMaterial,
  createMaterial,
  getPassages,
  listStoredFiles,
  NOTES,
  openUpload,
  uploadMaterial,
  uploadPart,
  waitForIdleQueue,
  waitForMaterial,
} from '../../../test/uploads';

const server = await startTestServer();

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

describe('faults', () => {
  test('accepts the whole file after an upload was cut off', async () => {
    const account = await createAccount(server);
    const materialId = await createMaterial(account);
    const upload = openUpload(server, account, materialId, { 'content-length': NOTES.length });
    upload.write(NOTES.slice(0, 5), () => upload.destroy());
    await once(upload, 'error');

    await uploadPart(account, materialId, NOTES).expect(200);
    await waitForMaterial(account, materialId);

    expect(await getPassages(account, materialId)).toMatchObject([{ text: NOTES }]);
    expect(await listStoredFiles(server, account)).toHaveLength(1);
  });

  test('keeps no partial file from an upload that finds the storage full', async () => {
    const account = await createAccount(server);
    const { fileStore } = server.dependencies;
    const { saveFile } = fileStore;
    vi.spyOn(fileStore, 'saveFile').mockImplementationOnce(async (key, filePath) => {
      await truncate(filePath, 5);
      await saveFile(key, filePath, 5);
      throw new Error('ENOSPC');
    });

    await uploadPart(account, await createMaterial(account), NOTES).expect(500);

    expect(await listStoredFiles(server, account)).toEqual([]);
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

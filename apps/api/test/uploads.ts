import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import type { TestAccount } from './accounts';
import type { TestServer } from './testServer';

export const NOTES = 'Tides rise twice a day.';

export function buildNewMaterial(account: TestAccount, fields = {}) {
  return {
    id: randomUUID() as string,
    classId: account.classId,
    kind: 'notes',
    fileName: 'Notes',
    mimeType: 'application/octet-stream',
    sizeBytes: 1,
    ...fields,
  };
}

/** Creates a material that waits for its file, and returns its id. */
export async function createMaterial(account: TestAccount, fields = {}) {
  const newMaterial = buildNewMaterial(account, fields);
  await account.request.post('/materials').send(newMaterial).expect(200);
  return newMaterial.id;
}

export function uploadPart(
  account: TestAccount,
  materialId: string,
  content: Buffer | string,
  partIndex = 0,
) {
  return account.request
    .put(`/materials/${materialId}/file`)
    .query({ partIndex })
    .type('application/octet-stream')
    .send(Buffer.from(content));
}

export function downloadPart(account: TestAccount, materialId: string, partIndex = 0) {
  return account.request
    .get(`/materials/${materialId}/file`)
    .query({ partIndex })
    .responseType('blob');
}

export async function getMaterial(account: TestAccount, materialId: string) {
  return (await account.request.get(`/materials/${materialId}`).expect(200)).body;
}

/** Returns the material once it is ready or failed. */
export function waitForMaterial(account: TestAccount, materialId: string) {
  return vi.waitUntil(
    async () => {
      const material = await getMaterial(account, materialId);
      return ['ready', 'failed'].includes(material.status) && material;
    },
    { timeout: 45_000, interval: 20 },
  );
}

/** Uploads every part, and returns the material's id without waiting for its jobs. */
export async function sendMaterial(account: TestAccount, parts: (Buffer | string)[], fields = {}) {
  const sizeBytes = parts.reduce((total, part) => total + Buffer.byteLength(part), 0);
  const materialId = await createMaterial(account, {
    sizeBytes,
    partCount: parts.length,
    ...fields,
  });
  for (const [partIndex, part] of parts.entries()) {
    await uploadPart(account, materialId, part, partIndex).expect(200);
  }
  return materialId;
}

export async function uploadMaterial(
  account: TestAccount,
  parts: (Buffer | string)[],
  fields = {},
) {
  return waitForMaterial(account, await sendMaterial(account, parts, fields));
}

export async function getPassages(account: TestAccount, materialId: string) {
  return (await account.request.get(`/materials/${materialId}/passages`).expect(200)).body.passages;
}

export async function listStoredFiles(server: TestServer, account: TestAccount) {
  const directory = join(server.dependencies.config.STORAGE_DIRECTORY, account.userId);
  const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(
    () => [],
  );
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export async function waitForIdleQueue(server: TestServer) {
  const { database } = server.dependencies;
  await expect
    .poll(
      async () =>
        (await database.execute(`select name from pgboss.job where state < 'completed'`)).rows,
    )
    .toEqual([]);
}

export function openUpload(
  server: { baseUrl: string },
  account: TestAccount,
  materialId: string,
  headers = {},
) {
  return createRequest(`${server.baseUrl}/materials/${materialId}/file`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${account.token}`, ...headers },
  });
}

export async function getCreationError(account: TestAccount, fields = {}) {
  return (await account.request.post('/materials').send(buildNewMaterial(account, fields))).body
    .error?.code;
}

import { randomUUID } from 'node:crypto';
import { materials } from '../src/db/schema/materials';
import type { Block } from '../src/documents/blocks';
import { createPassages, replacePassages } from '../src/modules/materials/passages.service';
import { writeToAccount } from '../src/modules/sync/accountWriter';
import type { TestAccount } from './accounts';
import { TEST_TIME, type TestServer } from './testServer';

/** Stores a ready material with `blocks`, without an upload, and returns its id. */
export async function createReadyMaterial(
  server: TestServer,
  account: TestAccount,
  blocks: Block[],
  fields = {},
) {
  const material = {
    id: randomUUID(),
    userId: account.userId,
    classId: account.classId,
    kind: 'notes',
    fileName: 'Notes.txt',
    mimeType: 'text/plain',
    sizeBytes: 1,
    status: 'ready',
    createdAt: TEST_TIME,
    ...fields,
  } as const;
  await writeToAccount(server.dependencies, account.userId, async (writer) => {
    await writer.insertRows(materials, [material]);
    await replacePassages(writer.transaction, material, await createPassages(material.id, blocks));
  });
  return material.id;
}

import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { pushChanges } from '../test/accounts';
import { listIdFields, OPEN_API_DOCUMENT, OPERATIONS } from '../test/openApiDocument';
import {
  buildRecordsByTable,
  createPopulatedAccount,
  type PopulatedAccount,
} from '../test/populatedAccounts';
import { startTestServer } from '../test/testServer';
import { buildMessage } from '../test/tutorMessages';
import { buildNewMaterial } from '../test/uploads';
import { createOpenApiDocument } from './http/openApi';
import { ROUTES } from './modules/registry';

// The cases come from openapi.json. A new route that takes an id fails until `buildRequests` has a
// request for it, and a new synced table until `buildRecordsByTable` has a record for it.

const PUBLIC_PATHS = ['/health', '/auth/magic', '/auth/verify', '/auth/login'];

const server = await startTestServer();
const owner = await createPopulatedAccount(server);
const otherAccount = await createPopulatedAccount(server);

/** Returns a valid request for each operation that takes an id. */
function buildRequests(account: PopulatedAccount) {
  const { classId, notes, syllabus, card } = account;
  return {
    setActiveClasses: { body: { classIds: [classId] } },
    createMaterial: { body: buildNewMaterial(account) },
    uploadMaterialFile: { path: { id: notes.id }, body: 'Tides' },
    downloadMaterialFile: { path: { id: notes.id } },
    getMaterial: { path: { id: notes.id } },
    getPassages: { path: { id: notes.id } },
    retryMaterial: { path: { id: notes.id } },
    getSyllabus: { path: { id: syllabus.id } },
    createStudySet: {
      body: {
        id: randomUUID(),
        classId,
        type: 'drill',
        sourceMaterialIds: [notes.id],
        topicIds: [card.topicId],
      },
    },
    getStudySet: { path: { id: card.studySetId } },
    retryStudySet: { path: { id: card.studySetId } },
    sendTutorMessage: { body: buildMessage(account) },
    getTutorStarters: { query: { classId } },
    searchPassages: { query: { classId, text: 'basalt' } },
  };
}

function sendRequest(account: PopulatedAccount, operation, { path, query = {}, body }) {
  return account.request[operation.method](operation.path.replace('{id}', path?.id))
    .query(query)
    .send(body);
}

/** Returns `target` with the value that `source` has at the dotted `path`. */
function copyField(target: object, source: object, path: string): object {
  const [name, ...innerNames] = path.split('.');
  const value =
    innerNames.length === 0
      ? source[name]
      : copyField(target[name], source[name], innerNames.join('.'));
  return { ...target, [name]: value };
}

test('openapi.json describes the current routes', () => {
  expect(OPEN_API_DOCUMENT).toEqual(createOpenApiDocument(ROUTES));
});

test.each(OPERATIONS.filter(({ path }) => !PUBLIC_PATHS.includes(path)))(
  '$method $path requires a token',
  async ({ method, path }) => {
    const { body } = await server.request[method](path.replace('{id}', owner.notes.id));

    expect(body.error.code).toBe('unauthorized');
  },
);

describe("another account's id", () => {
  const routeCases = OPERATIONS.filter(({ operationId }) => operationId !== 'pushChanges').flatMap(
    (operation) => operation.idFields.map((field) => ({ operation, field })),
  );
  const tableCases = Object.entries(
    OPEN_API_DOCUMENT.components.schemas.PushedChanges.properties,
  ).flatMap(([table, schema]) => listIdFields(schema).map((field) => ({ table, field })));

  test.each(routeCases)(
    'is not found as $field of $operation.operationId',
    async ({ operation, field }) => {
      const ownerRequest = buildRequests(owner)[operation.operationId];
      expect((await sendRequest(owner, operation, ownerRequest)).ok).toBe(true);
      const validRequest = buildRequests(otherAccount)[operation.operationId];

      const { body } = await sendRequest(
        otherAccount,
        operation,
        copyField(validRequest, ownerRequest, field),
      );

      expect(body.error?.code).toBe('not_found');
    },
  );

  test.each(tableCases)('is not found as $field of pushed $table', async ({ table, field }) => {
    const ownerRecord = buildRecordsByTable(owner)[table];
    expect(await pushChanges(owner, { [table]: [ownerRecord] })).toEqual([]);
    const record = copyField(buildRecordsByTable(otherAccount)[table], ownerRecord, field);

    const rejected = await pushChanges(otherAccount, { [table]: [record] });

    expect(rejected).toMatchObject([{ code: 'not_found' }]);
  });

  test('is in no pulled record', async () => {
    const pullIds = async (account: PopulatedAccount) =>
      (await account.request.get('/sync')).text.match(/[\da-f-]{36}/g);
    const ownerIds = await pullIds(owner);

    const pulledIds = await pullIds(otherAccount);

    expect(pulledIds.filter((id) => ownerIds.includes(id))).toEqual([]);
  });
});

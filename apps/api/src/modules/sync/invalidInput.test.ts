import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pushChanges } from '../../../test/accounts';
import { buildRecordsByTable, createPopulatedAccount } from '../../../test/populatedAccounts';
import { buildItem } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { pullResponseSchema } from './sync.schemas';

const PROPERTY_OPTIONS = { seed: 20_270_201, numRuns: 200 };
const BOUNDARY_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308];
const BOUNDARY_STRINGS = ['', ' ', '\0', 'a\0b', 'a\ud800', '\\u0000', `'"\\{,}`, 'x'.repeat(5000)];
const BOUNDARY_DATES = [
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.9999999-23:59',
  '2027-02-01T15:00:00.123456789+05:45',
];

const server = await startTestServer();

const valueArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_NUMBERS),
  fc.constantFrom(...BOUNDARY_STRINGS),
  fc.constantFrom(...BOUNDARY_DATES),
  fc.constantFrom(undefined, null, [], [null], [2 ** 31], {}),
  fc.uuid().map((id) => id.toUpperCase()),
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
);

/** Copies of `record` at any time, some with one field replaced. */
function createVariantArbitrary(record: object) {
  const instantArbitrary = fc
    .date({ min: new Date('2027-01-01'), max: new Date('2027-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const replacementArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(record), 'userId', 'version'),
    valueArbitrary,
    { maxKeys: 1 },
  );
  return fc
    .tuple(instantArbitrary, replacementArbitrary)
    .map(([updatedAt, replacement]) => ({ ...record, updatedAt, ...replacement }));
}

test('answers a push of arbitrary JSON with 200 or 400', async () => {
  const account = await createPopulatedAccount(server);
  const changesArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(buildRecordsByTable(account))),
    fc.array(valueArbitrary, { maxLength: 3 }),
    { maxKeys: 2 },
  );
  const bodyArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.record({ changes: fc.oneof(valueArbitrary, changesArbitrary) }),
  );

  await fc.assert(
    fc.asyncProperty(bodyArbitrary, async (body) => {
      const response = await account.request.post('/sync').type('json').send(JSON.stringify(body));

      expect(response.status).toBeOneOf([200, 400]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('stores only valid records from a push of nearly valid ones', async () => {
  const account = await createPopulatedAccount(server);
  const changesArbitrary = fc.oneof(
    ...Object.entries(buildRecordsByTable(account)).map(([table, record]) =>
      fc.record({ [table]: fc.array(createVariantArbitrary(record), { minLength: 5 }) }),
    ),
  );
  let since = 0;

  await fc.assert(
    fc.asyncProperty(changesArbitrary, async (changes) => {
      await pushChanges(account, changes);

      const { body } = await account.request.get('/sync').query({ since });
      since = body.cursor;
      expect(pullResponseSchema.safeParse(body).error).toBeUndefined();
    }),
    { ...PROPERTY_OPTIONS, endOnFailure: true },
  );
});

test('answers a pull with an arbitrary cursor with 200 or 400', async () => {
  const account = await createPopulatedAccount(server);
  const cursorArbitrary = fc.oneof(fc.string(), fc.double(), fc.bigInt(), fc.nat(100));

  await fc.assert(
    fc.asyncProperty(cursorArbitrary, async (since) => {
      const response = await account.request.get('/sync').query({ since: String(since) });

      expect(response.status).toBeOneOf([200, 400]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects an array of 200,000 elements by its length alone', async () => {
  const account = await createPopulatedAccount(server);
  const item = buildItem(account.classId, { materialIds: Array(200_000).fill(0) });

  const rejected = await pushChanges(account, { items: [item] });

  expect(rejected).toMatchObject([{ message: expect.stringContaining('at most 200 elements') }]);
});

import { describe, expect, test } from 'vitest';
import { createAccount, pullRecords, pushChanges } from '../../../test/accounts';
import {
  buildClass,
  buildItem,
  buildPreferences,
  buildStudyBlock,
  editRecord,
} from '../../../test/records';
import { startTestServer, TEST_TIME } from '../../../test/testServer';

const server = await startTestServer();
const EXPIRY_TIME = '2027-03-01T00:00:00.000Z';

describe('PATCH /me', () => {
  test('stores the time zone', async () => {
    const account = await createAccount(server);

    await account.request.patch('/me').send({ timeZone: 'Asia/Tokyo' });

    expect((await account.request.get('/me')).body.timeZone).toBe('Asia/Tokyo');
  });

  test('rejects an unknown time zone', async () => {
    const account = await createAccount(server);

    const { body } = await account.request.patch('/me').send({ timeZone: 'Mars/Olympus' });

    expect(body.error.code).toBe('invalid_request');
  });
});

describe('tiers', () => {
  test('returns the free limits once premium has expired', async () => {
    const account = await createAccount(server, { tier: 'premium', tierExpiresAt: EXPIRY_TIME });
    server.setCurrentTime(EXPIRY_TIME);

    const { body } = await account.request.get('/me');

    expect(body).toMatchObject({ tier: 'free', limits: { maxActiveClasses: 2 } });
  });

  test('rejects an eighth active class on the premium tier', async () => {
    const account = await createAccount(server, { tier: 'premium', classCount: 7 });

    const rejected = await pushChanges(account, { classes: [buildClass(account.termId)] });

    expect(rejected).toMatchObject([{ code: 'class_limit_reached' }]);
  });

  describe.each([
    { tier: 'free', expectedRejections: [{ code: 'premium_required' }] },
    { tier: 'premium', expectedRejections: [] },
  ] as const)('premium records on the $tier tier', ({ tier, expectedRejections }) => {
    test('an item with custom reminder offsets', async () => {
      const account = await createAccount(server, { tier });
      const item = buildItem(account.classId, { reminderOffsetsMin: [30] });

      expect(await pushChanges(account, { items: [item] })).toMatchObject(expectedRejections);
    });

    test('custom reminder defaults', async () => {
      const account = await createAccount(server, { tier });
      const record = buildPreferences(account.userId);

      expect(await pushChanges(account, { preferences: [record] })).toMatchObject(
        expectedRejections,
      );
    });

    test('a study block', async () => {
      const account = await createAccount(server, { tier });
      const block = buildStudyBlock(account.classId);

      expect(await pushChanges(account, { studyBlocks: [block] })).toMatchObject(
        expectedRejections,
      );
    });
  });

  test.each([
    { updatedAt: TEST_TIME, expectedRejections: [] },
    { updatedAt: EXPIRY_TIME, expectedRejections: [{ code: 'premium_required' }] },
  ])(
    'after a lapse, checks a study block by the tier at its updatedAt $updatedAt',
    async ({ updatedAt, expectedRejections }) => {
      const account = await createAccount(server, { tier: 'premium', tierExpiresAt: EXPIRY_TIME });
      const block = buildStudyBlock(account.classId, { updatedAt });
      server.setCurrentTime(EXPIRY_TIME);

      expect(await pushChanges(account, { studyBlocks: [block] })).toMatchObject(
        expectedRejections,
      );
    },
  );

  test('accepts an edit that keeps custom reminder offsets after a lapse', async () => {
    const account = await createAccount(server, { tier: 'premium', tierExpiresAt: EXPIRY_TIME });
    const item = buildItem(account.classId, { reminderOffsetsMin: [30] });
    await pushChanges(account, { items: [item] });
    server.setCurrentTime(EXPIRY_TIME);

    expect(
      await pushChanges(account, {
        items: [editRecord(item, { status: 'done', updatedAt: EXPIRY_TIME })],
      }),
    ).toEqual([]);
  });
});

describe('active classes', () => {
  test('deactivates the classes that are not listed', async () => {
    const account = await createAccount(server, { classCount: 2 });

    await account.request.put('/me/active-classes').send({ classIds: [account.classId] });

    const activeClasses = (await pullRecords(account, 'classes')).filter(
      (record) => record.isActive,
    );
    expect(activeClasses).toMatchObject([{ id: account.classId }]);
  });

  test('rejects more active classes than the tier allows', async () => {
    const account = await createAccount(server, {
      tier: 'premium',
      tierExpiresAt: EXPIRY_TIME,
      classCount: 3,
    });
    server.setCurrentTime(EXPIRY_TIME);

    const { body } = await account.request
      .put('/me/active-classes')
      .send({ classIds: account.classes.map(({ id }) => id) });

    expect(body.error.code).toBe('class_limit_reached');
  });

  test('rejects a new item in an inactive class', async () => {
    const account = await createAccount(server);
    await account.request.put('/me/active-classes').send({ classIds: [] });

    expect(await pushChanges(account, { items: [buildItem(account.classId)] })).toMatchObject([
      { code: 'class_read_only' },
    ]);
  });

  test('accepts a late edit in an inactive class', async () => {
    const account = await createAccount(server);
    const item = buildItem(account.classId);
    await pushChanges(account, { items: [item] });
    await account.request.put('/me/active-classes').send({ classIds: [] });

    expect(await pushChanges(account, { items: [editRecord(item, { status: 'done' })] })).toEqual(
      [],
    );
  });
});

import { buildItem } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { buildPdfFile, pickFiles } from './support/materials';

const DATED_LINES = [
  'Lab report 1 due February 12 (10%)',
  'Quiz 1 on February 15 (5%)',
  'Midterm 1 on February 19 (20%)',
  'Lab report 2 due February 23 (10%)',
  'Research poster due February 25 (25%)',
];

test('acceptance 2: an undated syllabus item blocks confirmation until it has a date', async ({
  app,
  account,
}) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}`);
  await app.pressButton('Add your syllabus');
  await pickFiles(
    app,
    /^Choose/,
    await buildPdfFile('Syllabus.pdf', DATED_LINES, ['Final exam: date TBA (30%)']),
  );
  await app.pressButton('Find my deadlines');

  await expect(app.getText('I found 6 deadlines')).toBeVisible({ timeout: 60_000 });
  await expect(app.page.getByText('Needs date', { exact: true })).toHaveCount(1);
  await expect(app.getControl('button', 'Add 6 to calendar')).toBeDisabled();
  await app.checkScreen('review');

  await app.pickDateOrTime(/^Pick a date for Final exam/i, '2027-02-26');
  await app.pressButton('Add 6 to calendar');

  const titlesByDay = {
    12: 'Lab report 1',
    15: 'Quiz 1',
    19: 'Midterm 1',
    23: 'Lab report 2',
    25: 'Research poster',
    26: 'Final exam',
  };
  for (const [day, title] of Object.entries(titlesByDay)) {
    await app.pressButton(new RegExp(`February ${day}\\b`));
    await expect(app.getText(title)).toBeVisible();
  }
  await expect.poll(() => account.listRecords('items')).toHaveLength(6);
});

test('the undated rows of a syllabus are left out with one tap', async ({ app, account }) => {
  await account.create();
  const lines = [DATED_LINES[0], 'Midterm exam: date TBA (20%)', 'Final exam: date TBA (30%)'];
  const materialId = await account.uploadMaterial('syllabus', 'Syllabus.txt', lines.join('\n\n'));
  await app.signIn(account);
  await app.navigateTo(`/material/${materialId}/review`);

  await app.pressButton('Leave them out');
  await app.checkScreen('review-left-out');
  await app.pressButton('Add 1 to calendar');

  await expect.poll(() => account.listRecords('items')).toMatchObject([{ title: 'Lab report 1' }]);
});

test('a revised syllabus moves an item in place and removes nothing unasked', async ({
  app,
  account,
}) => {
  await account.create();
  const fields = { classId: account.classId, source: 'syllabus' };
  const movedItem = buildItem({ ...fields, title: 'Lab report 2', status: 'in_progress' });
  const unlistedItem = buildItem({ ...fields, title: 'Field trip journal' });
  await account.pushChanges({
    items: [
      movedItem,
      unlistedItem,
      buildItem({ ...fields, title: 'Lab report 1', weightPct: 10 }),
    ],
  });
  const materialId = await account.uploadMaterial(
    'syllabus',
    'Syllabus v2.txt',
    [DATED_LINES[0], ...DATED_LINES.slice(3)].join('\n\n'),
  );
  await app.signIn(account);
  await app.navigateTo(`/material/${materialId}/review`);
  await checkState(app, 'review-revision', /^Was Fri, Feb 12/);

  await app.pressButton('Apply 2 changes');

  await expect.poll(() => account.listRecords('items')).toHaveLength(4);
  expect(await account.listRecords('items')).toContainEqual(
    expect.objectContaining({
      id: movedItem.id,
      status: 'in_progress',
      dueAt: '2027-02-24T04:59:00.000Z',
    }),
  );
});

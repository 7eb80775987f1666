import { buildItem } from '../test/records';
import { expect, test } from './support/fixtures';

test('no items, no weights, a target out of reach, and too much weight', async ({
  app,
  account,
}) => {
  await account.create();
  async function addItem(fields: object) {
    await account.pushChanges({ items: [buildItem({ classId: account.classId, ...fields })] });
    await app.syncNow();
  }
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}/grades`);
  await expect(app.getText('Nothing graded yet')).toBeVisible();
  await app.checkScreen('grades-empty');

  await addItem({ title: 'Lab report 1' });
  await expect(app.getText('No weights yet')).toBeVisible();
  await app.checkScreen('grades-no-weights');

  await addItem({ title: 'Midterm', type: 'exam', weightPct: 60, status: 'done', scoreEarned: 65 });
  await expect(app.getText('That’s out of reach')).toBeVisible();
  await app.checkScreen('grades-out-of-reach');

  await addItem({ title: 'Final exam', type: 'exam', weightPct: 50 });
  await expect(app.getText('Weights add up to 110%')).toBeVisible();
  await app.checkScreen('grades-excess-weight');
});

import { buildItem } from '../test/records';
import { checkState } from './support/checkState';
import { test } from './support/fixtures';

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
  await checkState(app, 'grades-empty', 'Nothing graded yet');

  await addItem({ title: 'Lab report 1' });
  await checkState(app, 'grades-no-weights', 'No weights yet');

  await addItem({ title: 'Midterm', type: 'exam', weightPct: 60, status: 'done', scoreEarned: 65 });
  await checkState(app, 'grades-out-of-reach', 'That’s out of reach');

  await addItem({ title: 'Final exam', type: 'exam', weightPct: 50 });
  await checkState(app, 'grades-excess-weight', 'Weights add up to 110%');
});

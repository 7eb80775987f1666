import { buildItem } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('a score changes the weighted grade and what the target needs', async ({ app, account }) => {
  await account.create();
  const { classId } = account;
  await account.pushChanges({
    items: [
      buildItem({
        classId,
        title: 'Midterm 1',
        type: 'exam',
        weightPct: 30,
        status: 'done',
        scoreEarned: 84,
      }),
      buildItem({ classId, title: 'Lab report 1', weightPct: 20, status: 'done' }),
      buildItem({
        classId,
        title: 'Final exam',
        type: 'exam',
        weightPct: 40,
        dueAt: '2027-05-10T14:00:00.000Z',
      }),
    ],
  });
  await app.signIn(account);
  await app.navigateTo(`/class/${classId}`);
  await app.pressButton(/^Grades · 84% so far/);

  await app.pressButton(/^Lab report 1/);
  await app.fillField('Your score', '47');
  await app.fillField('Out of', '50');
  await app.checkScreen('grades-score-sheet');
  await app.pressButton('Save');

  await expect(app.getText('88%')).toBeVisible();
  await checkState(app, 'grades', 'You need 92%');
});

test('a typed score stays when the student keeps editing', async ({ app, account }) => {
  await account.create();
  const { classId } = account;
  await account.pushChanges({ items: [buildItem({ classId, title: 'Essay', weightPct: 20 })] });
  await app.signIn(account);
  await app.navigateTo(`/class/${classId}/grades`);
  await app.pressButton(/^Essay/);
  await app.fillField('Your score', '47');

  await app.pressButton('Close');
  await app.pressButton('Keep editing');

  await expect(app.getControl('textbox', 'Your score')).toHaveValue('47');
});

import { buildItem } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

/** The plan then has one block a day until Thursday, from 4:00 PM. */
async function openPlanWithExam(app, account, estHours = 3) {
  await account.create({ tier: 'premium' });
  const exam = { title: 'Midterm 1', type: 'exam', estHours, dueAt: '2027-02-12T15:00:00.000Z' };
  await account.pushChanges({ items: [buildItem({ ...exam, classId: account.classId })] });
  await app.signIn(account);
  await app.navigateTo('/study-plan');
  await expect(app.getControl('button', 'Rebuild')).toBeVisible();
}

test('acceptance 7: the Study Plan reports overload', async ({ app, account }) => {
  await openPlanWithExam(app, account, 10);
  await app.pressButton('Study hours');
  await expect(app.page.getByRole('slider')).toHaveCount(7);
  for (const slider of await app.page.getByRole('slider').all()) {
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width / 7.5, y: height / 2 } });
  }
  await expect(app.getText(/^7 h a week/)).toBeVisible();
  await checkState(app, 'study-hours', /^Overloaded by 7 h$/);
  await app.pressButton('Done');

  await app.pressButton('Rebuild');

  await expect(app.getText('Your plan is up to date.')).toBeVisible();
  await expect(app.getText(/^3 h scheduled$/)).toBeVisible();
  await expect(app.getText(/^Overloaded by 7 h$/)).toBeVisible();
  await expect(app.getText('Midterm 1 won’t fit')).toBeVisible();
});

test('a dragged block snaps to a quarter hour and syncs', async ({ app, account }) => {
  await openPlanWithExam(app, account);
  const { x, y, height } = await app.getControl('button', /^Midterm 1 prep · 4:00/).boundingBox();

  await app.page.mouse.move(x + 40, y + 20);
  await app.page.mouse.down();
  await expect
    .poll(async () => (await app.getControl('button', /^Midterm 1 prep/).boundingBox()).height)
    .toBeGreaterThan(height);
  await app.page.mouse.move(x + 40, y + 20 + height, { steps: 8 });
  // The block catches up with the pointer, so the last move ends inside it.
  await expect
    .poll(async () => (await app.getControl('button', /^Midterm 1 prep/).boundingBox()).y)
    .toBeGreaterThan(y + 0.9 * height);
  await app.page.mouse.move(x + 40, y + 20 + 1.45 * height);
  await app.page.mouse.up();

  await expect(app.getControl('button', /^Midterm 1 prep · 5:30 – 6:30 PM/)).toBeVisible();
  await expect
    .poll(() => account.listRecords('studyBlocks'))
    .toMatchObject([{ status: 'planned', start: '2027-02-09T22:30:00.000Z' }]);
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('the focus timer survives a restart and logs the minutes spent', async ({ app, account }) => {
  await openPlanWithExam(app, account);
  await app.pressButton(/^Midterm 1 prep/);
  await app.pressButton('Start');
  await expect(app.getControl('button', 'Pause')).toBeVisible();
  const { clockOffsetMs } = await app.getFakeState('system');

  await app.updateFakeState('system', { clockOffsetMs: clockOffsetMs + 39.5 * 60_000 });
  await app.restart();
  await app.navigateTo('/focus');
  await app.pressButton('Pause');
  await checkState(app, 'focus-paused', /^Paused$/);
  await app.pressButton('Finish');

  await expect(app.getText('40 min logged')).toBeVisible();
  await app.syncNow();
  const [{ status, start, end }] = await account.listRecords('studyBlocks');
  expect([status, Date.parse(end) - Date.parse(start)]).toEqual(['done', 40 * 60_000]);
});

test('a running focus timer has a notification for its end, and a paused one has none', async ({
  app,
  account,
}) => {
  const getNotification = async () => (await app.getFakeState('notifications')).focusNotification;
  await openPlanWithExam(app, account);
  await app.pressButton(/^Midterm 1 prep/);

  await app.pressButton('Start');
  await expect.poll(getNotification).toMatchObject({
    fireAt: expect.stringMatching(/^2027-02-09T16:0/),
    body: expect.stringContaining('Midterm 1 prep'),
  });

  await app.pressButton('Pause');
  await expect.poll(getNotification).toBeNull();
});

import { buildItem } from '../test/records';
import type { AppDriver } from './support/AppDriver';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

async function listReminders(app: AppDriver) {
  return (await app.getFakeState('notifications')).scheduled;
}

test('acceptance 9: with notifications denied, an item due tomorrow is saved and Home offers to enable them', async ({
  app,
  account,
}) => {
  await account.create();
  await app.signIn(account, { notifications: { permission: 'blocked' } });

  await app.selectTab('Calendar');
  await app.pressButton(/^Wednesday, February 10/);
  await app.pressButton('Add item');
  await app.fillField('Title', 'Lab report');
  await app.pressButton('Add item');
  await app.selectTab('Home');

  await expect(app.getText('BIOL 110 · Tomorrow, 11:59 PM')).toBeVisible();
  await checkState(app, 'home-reminders-blocked', 'Reminders are off');
  expect(await listReminders(app)).toEqual([]);

  await app.pressButton('Open Settings');
  expect(await app.getFakeState('system')).toMatchObject({ hasOpenedSettings: true });
  await app.updateFakeState('notifications', { permission: 'granted' });
  await app.returnToForeground();

  await expect(app.getText('Reminders are off')).toBeHidden();
  await expect
    .poll(() => listReminders(app))
    .toMatchObject([{ title: 'Lab report', fireAt: '2027-02-10T04:59:00.000Z' }]);
});

test('an offline edit survives a restart and then syncs', async ({ app, account }) => {
  await account.create();
  await account.pushChanges({ items: [buildItem({ classId: account.classId })] });
  await app.signIn(account);
  await app.pressButton(/^Essay/);

  await app.setOnline(false);
  await app.fillField('Title', 'Final essay');
  await app.pressButton('Save');
  await expect(app.getControl('button', /^Final essay/)).toBeVisible();
  await app.restart();

  await expect(app.getText('You’re offline')).toBeVisible();
  await expect(app.getControl('button', /^Final essay/)).toBeVisible();
  expect(await account.listRecords('items')).toMatchObject([{ title: 'Essay' }]);
  await app.setOnline(true);
  await expect.poll(() => account.listRecords('items')).toMatchObject([{ title: 'Final essay' }]);
});

test('an edit on one device moves the item and its reminder on a second', async ({
  app,
  otherApp,
  account,
}) => {
  const dueAt = '2027-02-16T04:59:00.000Z';
  await account.create();
  await account.pushChanges({ items: [buildItem({ classId: account.classId })] });
  await app.signIn(account);
  await otherApp.signIn(account);
  await expect(otherApp.getText('BIOL 110 · Fri, 11:59 PM')).toBeVisible();

  await app.pressButton(/^Essay/);
  await app.pickDateOrTime(/^Due date/, '2027-02-15');
  await app.pressButton('Save');
  await expect.poll(() => account.listRecords('items')).toMatchObject([{ dueAt }]);
  await otherApp.returnToForeground();

  await expect(otherApp.getText('BIOL 110 · Mon, 11:59 PM')).toBeVisible();
  await expect
    .poll(() => listReminders(otherApp))
    .toMatchObject([{ fireAt: '2027-02-15T04:59:00.000Z' }]);
});

test('a reminder that launches the app opens its item above Home', async ({ app, account }) => {
  await account.create();
  const item = buildItem({ classId: account.classId });
  await account.pushChanges({ items: [item] });
  await app.signIn(account);

  await app.updateFakeState('notifications', { launchItemId: item.id });
  await app.restart();

  await expect(app.getControl('textbox', 'Title')).toHaveValue('Essay');
  await app.pressButton('Back');
  await expect(app.getText('Good morning')).toBeVisible();
});

test('the agenda names the month that it scrolls to, and leaves the selected day unchanged', async ({
  app,
  account,
}) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo('/calendar?view=agenda');
  await app.getControl('heading', 'Tomorrow, Feb 10').hover();

  await app.page.mouse.wheel(0, 1800);
  await expect(app.getControl('heading', 'March')).toBeVisible();
  await app.page.mouse.wheel(0, 600);
  await app.selectTab('Month');
  await app.pressButton('Add item');

  await expect(app.getControl('button', 'Due date, Today')).toBeVisible();
});

test('the calendar follows a link, a swipe and the same link again', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo('/calendar?date=2027-03-12');
  await expect(app.getControl('heading', 'Fri, Mar 12')).toBeVisible();

  await app.page.mouse.move(320, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(80, 300, { steps: 8 });
  await app.page.mouse.up();
  await expect(app.getControl('heading', 'April')).toBeVisible();

  await app.navigateTo('/calendar?date=2027-03-12');
  await expect(app.getControl('heading', 'Fri, Mar 12')).toBeVisible();
  await app.pressButton('Today');
  await expect(app.getControl('heading', 'Today, Feb 9')).toBeVisible();
});

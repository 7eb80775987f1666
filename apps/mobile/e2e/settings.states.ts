import { buildTerm } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('the account settings of a free student', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.pressButton('Settings');
  await checkState(app, 'settings', 'Free plan');

  await app.pressButton(/^Name/);
  await app.fillField('What should we call you?', 'Ada');
  await app.pressButton('Save');
  await app.getControl('button', 'Delete account').scrollIntoViewIfNeeded();
  await expect(app.getControl('button', 'Name, Ada')).toBeVisible();
  await app.checkScreen('settings-account');

  await app.pressButton(/^Password/);
  await app.fillField('New password', 'short');
  await app.pressButton('Save');
  await checkState(app, 'settings-password', 'Use at least 8 characters.');
});

test('denied calendar access and a new term', async ({ app, account }) => {
  await account.create({ tier: 'premium' });
  await app.signIn(account, { deviceCalendar: { dialogResult: 'blocked' } });
  await app.pressButton('Settings');
  await app.getControl('switch', 'Calendar sync').click();
  await checkState(app, 'settings-calendar-denied', 'No calendar access');

  await app.pressButton('Start a new term');
  await app.pressButton('Start term');
  await checkState(app, 'settings-new-term', 'Done with your current classes?');
  await app.pressButton('Make them read-only');
  await expect(app.getText('Summer 2027 · 0 of 7 classes')).toBeVisible();
});

test('earlier terms', async ({ app, account }) => {
  await account.create();
  await account.pushChanges({
    terms: [
      buildTerm({ name: 'Fall 2026', startDate: '2026-08-24', endDate: '2026-12-18' }),
      buildTerm({ name: 'Spring 2026', startDate: '2026-01-12', endDate: '2026-05-15' }),
    ],
  });
  await app.signIn(account);
  await app.pressButton('Settings');
  await app.pressButton('Earlier terms');
  await checkState(app, 'settings-earlier-terms', 'Fall 2026');

  await app.pressButton(/^Fall 2026/);
  await expect(app.getControl('textbox', 'Term name')).toHaveValue('Fall 2026');
});

test('an edit, an export and a sign-out while offline', async ({ app, account }) => {
  await account.create();
  await app.signIn(account, { notifications: { permission: 'blocked' } });
  await app.pressButton('Settings');
  await app.setOnline(false);
  await app.pressButton(/^Spring 2027/);
  await app.fillField('Term name', 'Second semester of the academic year 2026–2027, in Lisbon');
  await app.checkScreen('settings-edit-term');

  await app.pressButton('Save');
  await app.pressButton(/^Export everything/);
  await checkState(app, 'settings-export-offline', /^Can’t reach Syllacat/);

  await app.pressButton('Sign out');
  await checkState(app, 'settings-sign-out-unsynced', 'Some work isn’t saved yet');
});

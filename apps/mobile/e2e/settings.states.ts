import { expect, test } from './support/fixtures';

test('the account settings of a free student', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.pressButton('Settings');
  await expect(app.getText('Free plan')).toBeVisible();
  await app.checkScreen('settings');

  await app.pressButton(/^Name/);
  await app.fillField('What should we call you?', 'Ada');
  await app.pressButton('Save');
  await app.getControl('button', 'Delete account').scrollIntoViewIfNeeded();
  await expect(app.getControl('button', 'Name, Ada')).toBeVisible();
  await app.checkScreen('settings-account');

  await app.pressButton(/^Password/);
  await app.fillField('New password', 'short');
  await app.pressButton('Save');
  await expect(app.getText('Use at least 8 characters.')).toBeVisible();
  await app.checkScreen('settings-password');
});

test('denied calendar access and a new term', async ({ app, account }) => {
  await account.create({ tier: 'premium' });
  await app.signIn(account, { deviceCalendar: { dialogResult: 'blocked' } });
  await app.pressButton('Settings');
  await app.getControl('switch', 'Calendar sync').click();
  await expect(app.getText('No calendar access')).toBeVisible();
  await app.checkScreen('settings-calendar-denied');

  await app.pressButton('Start a new term');
  await app.pressButton('Start term');
  await expect(app.getText('Done with your current classes?')).toBeVisible();
  await app.checkScreen('settings-new-term');
  await app.pressButton('Make them read-only');
  await expect(app.getText('Summer 2027 · 0 of 7 classes')).toBeVisible();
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
  await expect(app.getText(/^Can’t reach Syllacat/)).toBeVisible();
  await app.checkScreen('settings-export-offline');

  await app.pressButton('Sign out');
  await expect(app.getText('Some work isn’t saved yet')).toBeVisible();
  await app.checkScreen('settings-sign-out-unsynced');
});

import { buildClass } from '../test/records';
import { expect, test } from './support/fixtures';

test('sign-in and onboarding errors', async ({ app, account }) => {
  await app.launch({ connectivity: { isOnline: false } });
  await app.fillField('Email', account.email);
  await app.pressButton('Email me a code');
  await expect(app.getText(/^Can’t reach Syllacat/)).toBeVisible();
  await app.checkScreen('welcome-unreachable');

  await app.setOnline(true);
  await app.pressButton('Retry');
  await app.fillField('Code', '00000000');
  await expect(app.getText(/wrong or has expired/)).toBeVisible();
  await app.checkScreen('code-entry-wrong');

  await app.fillField('Code', await account.getLatestCode());
  await app.pickDateOrTime(/^Last day/, '2027-01-01');
  await expect(app.getText('The last day can’t be before the first day.')).toBeVisible();
  await app.checkScreen('onboarding-term-error');

  await app.pressButton(/^Time zone/);
  await expect(app.getText('Chicago')).toBeVisible();
  await app.checkScreen('time-zone-sheet');
});

test('a rejected change and an expired session', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.setOnline(false);
  await account.pushChanges({
    classes: [buildClass({ termId: account.semester.terms[0].id, name: 'Statistics', code: null })],
  });
  await app.navigateTo('/class/new');
  await app.fillField('Class name', 'Advanced Topics in Comparative Politics of Southeast Asia II');
  await app.pressButton('Add class');
  await expect(app.getControl('tab', 'Items')).toBeVisible();
  await app.checkScreen('class-long-name');
  await app.pressButton('Back');
  await app.setOnline(true);
  await app.pressButton('See why');
  await expect(app.getText(/more active classes than your plan/)).toBeVisible();
  await app.checkScreen('rejected-changes');

  await account.sendRequest('PUT', '/me/password', { password: 'revokes other tokens' });
  await app.pressButton('Try again');
  await expect(app.getText('Please sign in again')).toBeVisible();
  await app.checkScreen('welcome-session-expired');
});

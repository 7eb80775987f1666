import { buildClass } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('sign-in and onboarding errors', async ({ app, account }) => {
  await app.launch({ connectivity: { isOnline: false } });
  await app.fillField('Email', account.email);
  await app.pressButton('Email me a code');
  await checkState(app, 'welcome-unreachable', /^Can’t reach Syllacat/);

  await app.setOnline(true);
  await app.pressButton('Retry');
  await app.fillField('Code', '00000000');
  await checkState(app, 'code-entry-wrong', /wrong or has expired/);

  await app.fillField('Code', await account.getLatestCode());
  await app.pickDateOrTime(/^Last day/, '2027-01-01');
  await checkState(app, 'onboarding-term-error', 'The last day can’t be before the first day.');

  await app.pressButton(/^Time zone/);
  await checkState(app, 'time-zone-sheet', 'Chicago');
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
  await checkState(app, 'rejected-changes', /more active classes than your plan/);

  await account.sendRequest('PUT', '/me/password', { password: 'revokes other tokens' });
  await app.pressButton('Try again');
  await checkState(app, 'welcome-session-expired', 'Please sign in again');
});

test('a first sync that fails, and a phone in another time zone', async ({ app, account }) => {
  await account.create();
  await app.launch({ connectivity: { isOnline: false }, system: { timeZone: 'America/Denver' } });
  await app.page.evaluate(
    (result) => globalThis.testControls.sessionManager.signIn(result),
    await account.createSession(),
  );
  await checkState(app, 'first-sync-offline', 'That didn’t work');

  await app.setOnline(true);
  await app.pressButton('Review');
  await checkState(app, 'time-zone-question', 'Switch to Denver time?');
});

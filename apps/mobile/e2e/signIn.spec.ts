import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('a new student signs in with a code and sets up a term', async ({ app, account }) => {
  await app.launch();
  await app.fillField('Email', account.email);
  await app.checkScreen('welcome');
  await app.pressButton('Email me a code');
  await app.fillField('Code', '1234');
  await app.checkScreen('code-entry');
  await app.fillField('Code', await account.getLatestCode());

  await app.pickDateOrTime(/^Last day/, '2027-05-07');
  await app.checkScreen('onboarding-term');
  await app.pressButton('Continue');
  await checkState(app, 'onboarding-reminders', 'Never miss a deadline');
  await app.pressButton('Turn on reminders');

  await expect(app.getControl('textbox', 'Class name')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getControl('tab', 'Home')).toBeVisible();
});

test('a returning student signs in with a password and sees their classes', async ({
  app,
  account,
}) => {
  await account.create({ tier: 'premium', classCount: 4 });
  await account.sendRequest('PUT', '/me/password', { password: 'correct horse' });
  await app.launch();

  await app.fillField('Email', account.email);
  await app.pressButton('Use a password');
  await app.fillField('Password', 'correct horse');
  await app.checkScreen('password-sign-in');
  await app.pressButton('Sign in');
  await app.selectTab('Classes');

  await checkState(app, 'classes-without-items', 'Microeconomics');
});

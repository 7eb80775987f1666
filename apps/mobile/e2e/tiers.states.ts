import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

async function openUpgradeSheet(app, account, billingState = {}) {
  await account.create();
  await app.signIn(account, { billing: billingState });
  await app.navigateTo('/study-plan');
  await app.pressButton('Unlock with Premium');
}

test('the answers of the store', async ({ app, account }) => {
  await openUpgradeSheet(app, account);
  await app.pressButton('Restore purchase');
  await checkState(app, 'upgrade-nothing-to-restore', 'Nothing to restore');

  for (const [outcome, title] of [
    ['refused', 'The store declined that'],
    ['timed_out', 'The store didn’t answer'],
    ['pending', 'Waiting for approval'],
  ]) {
    await app.updateFakeState('billing', { outcome });
    await app.pressButton('Get Premium');
    await checkState(app, `upgrade-${outcome.replace('_', '-')}`, title);
  }
});

test('no store', async ({ app, account }) => {
  await openUpgradeSheet(app, account, { outcome: 'unavailable' });
  await checkState(app, 'upgrade-unavailable', 'Not available yet');
});

test('a connection that drops before and during a purchase', async ({ app, account }) => {
  await openUpgradeSheet(app, account, { responseDelayMs: 3000 });
  await app.setOnline(false);
  await expect(app.getControl('button', 'Get Premium')).toBeDisabled();
  await app.checkScreen('upgrade-offline');

  await app.setOnline(true);
  await app.pressButton('Get Premium');
  await app.setOnline(false);
  await checkState(app, 'upgrade-unsent', 'Your purchase is safe');

  await app.setOnline(true);
  await expect(app.getText('Welcome to Premium')).toBeVisible();
});

test('premium at its class limit, and a lapse while offline', async ({ app, account }) => {
  await account.create({ tier: 'premium', classCount: 7 });
  await account.setTier('premium', '2027-02-10T00:00:00.000Z');
  await app.signIn(account);
  await app.selectTab('Classes');
  await app.pressButton('Add class');
  await checkState(app, 'upgrade-class-limit', 'That’s a full load');

  await app.pressButton('Choose active classes');
  await expect(app.getControl('checkbox', /^Cell Biology/)).toBeChecked();
  await app.checkScreen('active-classes');

  await app.setOnline(false);
  await app.setTime('2027-02-10T15:00:00.000Z');
  await checkState(app, 'lapse-prompt-offline', 'Pick 2 active classes');
  await app.pressButton('Not now');
  await expect(app.getText('Pick 2 active classes')).toBeHidden();
});

import { buildClass } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new free account is blocked at 2 classes', async ({ app, account }) => {
  await account.create({ classCount: 0 });
  await app.signIn(account);
  await app.selectTab('Classes');
  for (const name of ['Cell Biology', 'Microeconomics']) {
    await app.pressButton('Add class');
    await app.fillField('Class name', name);
    await app.pressButton('Add class');
    await expect(app.getControl('button', 'Edit class')).toBeVisible();
    await app.pressButton('Back');
  }

  await app.pressButton('Add class');

  await checkState(app, 'upgrade', 'Room for every class');
  await expect(app.getControl('textbox', 'Class name')).toBeHidden();
  await app.syncNow();
  expect(await account.listRecords('classes')).toHaveLength(2);
});

test('a purchase unlocks a third class', async ({ app, account }) => {
  await account.create({ classCount: 2 });
  await app.signIn(account);
  await app.selectTab('Classes');
  await app.pressButton('Add class');

  await app.getControl('radio', /^Monthly/).click();
  await app.pressButton('Get Premium');

  await checkState(app, 'upgrade-purchased', 'Welcome to Premium');
  expect(await account.sendRequest('GET', '/me')).toMatchObject({
    tier: 'premium',
    tierExpiresAt: expect.stringMatching(/^2027-03-11/),
  });
  await app.pressButton('Add your next class');
  await expect(app.getControl('textbox', 'Class name')).toBeVisible();
});

test('acceptance 10: lapsed premium keeps 2 classes until it is renewed', async ({
  app,
  account,
}) => {
  const listActiveNames = async () =>
    (await account.listRecords('classes'))
      .filter(({ isActive }) => isActive)
      .map(({ name }) => name)
      .sort();
  await account.create({ tier: 'premium', classCount: 5 });
  await account.setTier('premium', '2027-02-10T00:00:00.000Z');
  await app.signIn(account);

  await app.setTime('2027-02-10T15:00:00.000Z');
  await app.restart();

  await expect(app.getText('Pick 2 active classes')).toBeVisible();
  await app.getControl('checkbox', /^Cell Biology/).click();
  await app.getControl('checkbox', /^Microeconomics/).click();
  await app.checkScreen('lapse-prompt');
  await app.pressButton('Keep these 2 active');
  await app.selectTab('Classes');
  await expect(app.page.getByRole('button', { name: /Read-only/ })).toHaveCount(3);
  expect(await listActiveNames()).toEqual(['Cell Biology', 'Microeconomics']);

  await account.setTier('premium');
  await app.syncNow();

  await expect(app.getText('5 of 7 classes')).toBeVisible();
  expect(await listActiveNames()).toHaveLength(5);
});

test('a class that was rejected at the limit syncs once another is made read-only', async ({
  app,
  account,
}) => {
  await account.create();
  await app.signIn(account);
  await app.setOnline(false);
  await account.pushChanges({
    classes: [buildClass({ termId: account.semester.terms[0].id, name: 'Statistics' })],
  });
  await app.navigateTo('/class/new');
  await app.fillField('Class name', 'Drawing');
  await app.pressButton('Add class');
  await expect(app.getControl('tab', 'Items')).toBeVisible();
  await app.pressButton('Back');
  await app.setOnline(true);

  await app.pressButton('See why');
  await app.pressButton('Choose active classes');
  await app.getControl('checkbox', /^Statistics/).click();
  await app.pressButton('Save');

  await expect
    .poll(() => account.listRecords('classes'))
    .toContainEqual(expect.objectContaining({ name: 'Drawing', isActive: true }));
});

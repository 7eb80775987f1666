import { buildItem } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('adds a class with meeting times', async ({ app, account }) => {
  await account.create({ classCount: 0 });
  await app.signIn(account);
  await app.selectTab('Classes');
  await app.checkScreen('classes-empty');

  await app.pressButton('Add class');
  await app.fillField('Class name', 'Cell Biology');
  await app.fillField('Code (optional)', 'BIOL 110');
  await app.pressButton('Add meeting time');
  await app.getControl('checkbox', 'Monday').click();
  await app.pickDateOrTime(/^Starts/, '13:30');
  await app.checkScreen('class-form');
  await app.pressButton('Add class');

  await expect(app.getText('BIOL 110 · Mon 1:30 PM')).toBeVisible();
  await expect
    .poll(() => account.listRecords('classes'))
    .toMatchObject([{ meetings: [{ weekday: 1, start: '13:30', end: '14:20' }] }]);
});

test('deleting a class removes its items', async ({ app, account }) => {
  await account.create();
  await account.pushChanges({ items: [buildItem({ classId: account.classId })] });
  await app.signIn(account);
  await app.selectTab('Classes');
  await app.pressButton(/^Cell Biology/);
  await app.pressButton('Edit class');

  await app.pressButton('Delete class');
  await checkState(app, 'class-delete-confirmation', 'Delete Cell Biology?');
  await app.pressButton('Delete class');

  await expect(app.getText('Nothing to chase yet')).toBeVisible();
  await expect.poll(() => account.listRecords('items')).toEqual([]);
});

import { addMinutes } from '../src/lib/time';
import { buildItem, TEST_TIME } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('the errors of the class form, and leaving it', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo('/class/new');
  await app.pressButton('Add meeting time');
  await app.pressButton('Add class');
  await checkState(app, 'class-form-errors', 'Give your class a name.');

  await app.pressButton('Back');
  await checkState(app, 'class-form-discard', 'Discard your changes?');
});

test('a dismissed lapse prompt, read-only classes and an ended term', async ({ app, account }) => {
  await account.create({ tier: 'premium', classCount: 4 });
  await account.pushChanges({ items: [buildItem({ classId: account.classId })] });
  await account.setTier('free');
  await app.signIn(account);
  await app.pressButton('Not now');
  await app.selectTab('Classes');
  await checkState(app, 'classes-over-limit', 'Premium has ended');

  await app.pressButton('Choose');
  await app.getControl('checkbox', /^Cell Biology/).click();
  await app.checkScreen('active-classes-over-limit');

  await app.getControl('checkbox', /^US History/).click();
  await app.pressButton('Save');
  await expect(app.getText('Read-only classes')).toBeVisible();
  await app.setTime('2027-05-15T15:00:00.000Z');
  await checkState(app, 'classes-read-only', 'Spring 2027 is over');

  await app.pressButton(/^Cell Biology/);
  await checkState(app, 'class-read-only', 'Essay');
});

test('hundreds of items', async ({ app, account }) => {
  await account.create({ tier: 'premium', classCount: 2 });
  const items = Array.from({ length: 400 }, (_, index) =>
    buildItem({
      classId: account.semester.classes[index % 2].id,
      title: `Worksheet ${index + 1}`,
      dueAt: addMinutes(TEST_TIME, (index - 120) * 360),
    }),
  );
  await account.pushChanges({ items });
  await app.signIn(account);
  await app.navigateTo('/calendar?view=week');
  await checkState(app, 'calendar-week-crowded', 'Worksheet 121');

  await app.selectTab('Agenda');
  await app.getControl('checkbox', /overdue$/).click();
  await expect(app.getControl('button', 'Mark all done')).toBeVisible();
  await app.checkScreen('calendar-overdue');

  await app.pressButton('Mark all done');
  await checkState(app, 'calendar-overdue-cleared', 'Nothing is overdue');

  await app.navigateTo('/study-plan/hours');
  await app.getText('What doesn’t fit').scrollIntoViewIfNeeded();
  await app.checkScreen('study-hours-overloaded');
});

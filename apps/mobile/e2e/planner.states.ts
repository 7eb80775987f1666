import { getInstant } from '../src/lib/time';
import { buildItem, TEST_TIME_ZONE } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import type { ServerAccount } from './support/ServerAccount';

const LONG_TITLE = 'Annotated bibliography on the causes of the War of 1812, with primary sources';

/** Each row has a class index, a title, a type, a local due time and other fields. */
const SAMPLE_ITEMS = [
  [
    0,
    'Lab report 1',
    'assignment',
    '02-02 23:59',
    { status: 'done', weightPct: 5, scoreEarned: 46, scorePossible: 50 },
  ],
  [1, 'Problem Set 4', 'assignment', '02-05 23:59', { status: 'done', weightPct: 4 }],
  [0, 'Lab report 2', 'assignment', '02-08 23:59', { weightPct: 5 }],
  [2, 'Map quiz', 'quiz', '02-08 13:00', { status: 'done' }],
  [1, 'Problem Set 5', 'assignment', '02-09 23:59', { weightPct: 4, status: 'in_progress' }],
  [2, 'Read chapter 9', 'reading', '02-10 13:00'],
  [3, 'Quiz 3', 'quiz', '02-11 15:00', { weightPct: 5 }],
  [0, 'Midterm 1', 'exam', '02-12 10:00', { weightPct: 20, estHours: 6 }],
  [2, LONG_TITLE, 'assignment', '02-12 23:59', { weightPct: 10 }],
  [3, 'Journal entry', 'other', '02-12 23:59'],
  [1, 'Problem Set 6', 'assignment', '02-16 23:59', { weightPct: 4 }],
  [2, 'Midterm essay', 'exam', '02-24 13:00', { weightPct: 25 }],
  [0, 'Research poster', 'assignment', '03-19 23:59', { weightPct: 25 }],
  [0, 'Final exam', 'exam', null, { weightPct: 30 }],
] as const;

async function createSemester(account: ServerAccount) {
  await account.create({ tier: 'premium', classCount: 5 });
  const items = SAMPLE_ITEMS.map(([classIndex, title, type, due, fields]) =>
    buildItem({
      classId: account.semester.classes[classIndex].id,
      title,
      type,
      dueAt:
        due && getInstant({ date: `2027-${due.slice(0, 5)}`, time: due.slice(6) }, TEST_TIME_ZONE),
      estHours: 1,
      ...fields,
    }),
  );
  await account.pushChanges({ items });
  return Object.fromEntries(items.map(({ title, id }) => [title, id]));
}

test('Home states', async ({ app, account }) => {
  await createSemester(account);
  await account.sendRequest('PATCH', '/me', { displayName: 'Ada Lovelace' });
  await app.signIn(account);
  await expect(app.getControl('button', 'Start')).toBeVisible();
  await app.checkScreen('home');

  await app.getControl('checkbox', 'Mark Journal entry done').click();
  await app.getText('Linear Algebra').scrollIntoViewIfNeeded();
  await expect(app.getControl('button', 'Undo')).toBeVisible();
  await app.checkScreen('home-end');
});

test('states without items', async ({ app, account }) => {
  await account.create({ classCount: 0 });
  await app.signIn(account, { notifications: { permission: 'requestable' } });
  await app.setOnline(false);
  await checkState(app, 'home-empty-offline', 'Nothing to chase yet');

  await app.setOnline(true);
  await app.pressButton('Turn on');
  await app.selectTab('Calendar');
  await checkState(app, 'calendar-empty-month', 'Nothing on this day');
  await app.selectTab('Agenda');
  await checkState(app, 'calendar-empty-agenda', 'Nothing ahead');
  await app.pressButton('Add item');
  await checkState(app, 'item-no-classes', 'Start with a class');
});

test('states of a new class', async ({ app, account }) => {
  await account.create({ classCount: 2 });
  await app.signIn(account);
  await checkState(app, 'home-first-syllabus', 'Next step · BIOL 110');

  await app.navigateTo(`/class/${account.classId}`);
  await checkState(app, 'class-items-empty', 'Start with the syllabus');

  await app.pressButton('Add an item');
  await app.fillField('Title', 'Lab quiz');
  await app.getControl('radio', 'Quiz').click();
  await app.pickDateOrTime(/^Due date/, '2027-02-24');
  await app.pickDateOrTime(/^Repeat weekly until/, '2027-04-28');
  await checkState(app, 'item-new', 'Adds 10 items');

  await app.pressButton('Add item');
  await expect(app.getText('Upcoming')).toBeVisible();
  await app.restart();
  await checkState(app, 'home-caught-up', 'All caught up');
});

test('Calendar states', async ({ app, account }) => {
  await createSemester(account);
  await app.signIn(account);
  await app.selectTab('Calendar');
  await checkState(app, 'calendar-month', 'Midterm 1 prep');

  await app.selectTab('Week');
  await checkState(app, 'calendar-week', /^ECON$/);

  await app.selectTab('Agenda');
  await checkState(app, 'calendar-agenda', '1 with no date');

  await app.getControl('checkbox', '1 overdue').click();
  await expect(app.getText('Lab report 2')).toBeVisible();
  await app.pressButton('All classes');
  await checkState(app, 'calendar-filter', 'Show on the calendar');
});

test('item states', async ({ app, account }) => {
  const itemIds = await createSemester(account);
  const activeClasses = account.semester.classes.slice(0, 3);
  await account.sendRequest('PUT', '/me/active-classes', {
    classIds: activeClasses.map(({ id }) => id),
  });
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}`);
  await checkState(app, 'class-items', 'Research poster');

  await app.pressButton(/^Midterm 1 · Exam/);
  await checkState(app, 'item-exam', 'Exam readiness');
  await app.pressButton(/^Reminders/);
  await checkState(app, 'item-reminders', 'Use the default');
  await app.pressButton('Done');
  await app.pressButton('Back');

  await app.navigateTo(`/item/${itemIds['Lab report 1']}`);
  await expect(app.getControl('textbox', 'Your score')).toHaveValue('46');
  await app.fillField('Weight (% of grade)', '120');
  await app.pressButton('Save');
  await checkState(app, 'item-score-and-error', 'Enter a number from 0 to 100');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(app.getText('Research poster')).toBeVisible();

  await app.navigateTo(`/item/${itemIds['Quiz 3']}`);
  await checkState(app, 'item-read-only', 'Read-only');

  await app.navigateTo(`/item/${crypto.randomUUID()}`);
  await checkState(app, 'item-deleted', 'This was deleted');
});

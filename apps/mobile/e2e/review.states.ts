import { buildItem } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

const SCHEDULE = `Date | Topic | Reading | Due
Jan 20 | Cells | Chapter 1 | Homework 1
Feb 17 | Membranes | Chapter 2 | Homework 2
Mar 3 | Enzymes | Chapter 3 | Annotated bibliography for the independent research project

Essay due Monday, March 9

Final exam on May 20`;

test('flags, readings, past dates and the row editor', async ({ app, account }) => {
  await account.create();
  const materialId = await account.uploadMaterial('syllabus', 'Schedule.txt', SCHEDULE);
  await app.signIn(account);
  await app.navigateTo(`/material/${materialId}/review`);
  await checkState(app, 'review-flags', 'Outside your term');

  await app.pressButton('Extend it');
  await expect(app.getText('Outside your term')).toBeHidden();
  await app.pressButton(/^Add 3 readings/);
  await app.page.mouse.wheel(0, 2000);
  await app.checkScreen('review-readings');

  await app.pressButton('Add one I missed');
  await app.fillField('Title', 'Lab safety form');
  await app.pickDateOrTime(/^Due date/, '2027-02-20');
  await app.checkScreen('review-row-editor');
  await app.pressButton('Done');
  await expect(app.getControl('button', 'Add 9 to calendar')).toBeEnabled();
});

test('no deadlines, and offline', async ({ app, account }) => {
  await account.create();
  const materialId = await account.uploadMaterial(
    'syllabus',
    'Policies.txt',
    'Be kind to your classmates, and bring a notebook.',
  );
  await app.signIn(account);
  await app.setOnline(false);
  await app.navigateTo(`/material/${materialId}/review`);
  await checkState(app, 'review-offline', 'That didn’t work');

  await app.setOnline(true);
  await app.pressButton('Retry');
  await checkState(app, 'review-no-deadlines', 'No deadlines in this one');
});

test('loading, and a syllabus that is already on the calendar', async ({ app, account }) => {
  await account.create();
  await account.pushChanges({ items: [buildItem({ classId: account.classId })] });
  const materialId = await account.uploadMaterial(
    'syllabus',
    'Syllabus.txt',
    'Essay due February 12',
  );
  await app.signIn(account);
  const { promise: heldRoute, resolve: holdRoute } = Promise.withResolvers();
  await app.page.route(`**/materials/${materialId}/syllabus`, holdRoute, { times: 1 });
  await app.navigateTo(`/material/${materialId}/review`);
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
  await app.checkScreen('review-loading');

  await (await heldRoute).continue();
  await checkState(app, 'review-up-to-date', 'You’re up to date');
});

test('more syllabi to review than Home lists', async ({ app, account }) => {
  await account.create();
  for (const name of ['Lecture', 'Lab', 'Seminar', 'Field trip'])
    await account.uploadMaterial('syllabus', `${name} syllabus.txt`, 'Essay due February 12');
  await app.signIn(account);
  await app.pressButton('See all 4');
  await checkState(app, 'home-all-jobs', 'Lecture syllabus.txt');

  await app.pressButton('Review');
  await expect(app.getControl('button', 'Add 1 to calendar')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await expect(app.getText('Free plan')).toBeVisible();
});

import { buildItem } from '../test/records';
import { buildAttempts, buildCard, buildStudySet, buildTopic } from '../test/studyRecords';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

async function openBusyPlan(app, account) {
  await account.create({ tier: 'premium', classCount: 4 });
  const [biology, economics, history] = account.semester.classes;
  const topics = ['Glycolysis', 'Osmosis'].map((name) => buildTopic(biology.id, name));
  const snippet = 'Glycolysis splits glucose, and osmosis moves water across a membrane.';
  const materialId = await account.uploadMaterial('notes', 'Cells.txt', snippet);
  const citation = { materialId, passageId: crypto.randomUUID(), location: null, snippet };
  const studySet = buildStudySet(biology.id);
  await account.pushChanges({
    topics,
    studySets: [studySet],
    cards: topics.map(({ id }) => buildCard(studySet, { topicId: id, citation })),
    attempts: topics.flatMap((topic, index) => buildAttempts(topic, [false, false, index > 0])),
    items: [
      {
        classId: economics.id,
        title: 'Problem Set 5',
        estHours: 0.75,
        dueAt: '2027-02-10T04:59:00.000Z',
      },
      {
        classId: history.id,
        title: 'Read chapter 9 and the letters of Abigail Adams',
        type: 'reading',
        estHours: 0.4,
        dueAt: '2027-02-11T04:59:00.000Z',
      },
      {
        classId: biology.id,
        title: 'Midterm 1',
        type: 'exam',
        estHours: 10,
        dueAt: '2027-02-12T15:00:00.000Z',
      },
    ].map((fields) => buildItem(fields)),
  });
  await app.signIn(account);
  await app.navigateTo('/study-plan');
  await expect(app.getControl('button', 'Rebuild')).toBeVisible();
}

test('the plan of a free account, and an empty plan', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo('/study-plan');
  await checkState(app, 'study-plan-locked', 'A plan that builds itself');

  await account.setTier('premium');
  await app.syncNow();
  await checkState(app, 'study-plan-empty', 'Nothing to plan yet');

  await app.navigateTo('/focus');
  await checkState(app, 'focus-empty', 'No timer running');
});

test('a busy day and the menu of a block', async ({ app, account }) => {
  await openBusyPlan(app, account);
  await app.pressButton(/^Problem Set 5/);
  await app.pressButton('Mark done');
  await expect(app.getText('Done · 45 min')).toBeVisible();
  await expect(app.getControl('button', 'Undo')).toBeHidden();
  await app.checkScreen('study-plan');

  await app.pressButton(/^Midterm 1 prep/);
  await checkState(app, 'study-block-menu', 'Focus on these');

  await app.pressButton('Move to another time');
  await app.pickDateOrTime(/^Starts/, '15:00');
  await checkState(app, 'study-block-move', 'You have a class then.');

  await app.pressButton('Close');
  await app.selectTab(/^Saturday, February 13/);
  await checkState(app, 'study-plan-free-day', 'Nothing planned');
});

test('the focus timer', async ({ app, account }) => {
  await openBusyPlan(app, account);
  await app.pressButton(/^Midterm 1 prep/);
  await app.pressButton('Start');
  await expect(app.getText('Focusing now')).toBeVisible();
  await app.setTime('2027-02-09T15:18:00.000Z');
  await app.checkScreen('focus');

  await app.setTime('2027-02-09T18:00:00.000Z');
  await checkState(app, 'focus-ended', 'Time’s up!');
});

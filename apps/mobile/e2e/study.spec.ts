import { buildCard, buildStudySet } from '../test/studyRecords';
import { expect, test } from './support/fixtures';
import { buildPdfFile, pickFiles } from './support/materials';
import {
  answerQuizQuestion,
  CELL_NOTES,
  enterResponse,
  generateStudySet,
  gradeCard,
  openStudyHub,
  setGenerationFault,
  uploadNotes,
} from './support/study';

const DAY_MS = 86_400_000;

test('acceptance 4: Good on a card with interval 2 and ease 2.5 gives 5 days', async ({
  app,
  account,
}) => {
  await account.create();
  const studySet = buildStudySet(account.classId);
  const card = buildCard(studySet, { intervalDays: 2, ease: 2.5 });
  await account.pushChanges({ studySets: [studySet], cards: [card] });
  await app.signIn(account);
  await app.pressButton(/^1 card to review/);

  await app.pressButton('Show answer');
  await app.pressButton('Good, 5 days');

  await expect.poll(() => account.listRecords('cards')).toMatchObject([{ intervalDays: 5 }]);
  const [{ dueAt }] = await account.listRecords('cards');
  const [{ answeredAt }] = await account.listRecords('attempts');
  expect(Date.parse(dueAt) - Date.parse(answeredAt)).toBe(5 * DAY_MS);
});

test('acceptance 6: a correct answer raises mastery from 0.5 to 0.65', async ({ app, account }) => {
  await account.create();
  const { id, questions } = await generateStudySet(
    account,
    await uploadNotes(account),
    'questions',
  );
  const topic = (await account.listRecords('topics')).find(
    (record) => record.id === questions[0].topicId,
  );
  await app.signIn(account);
  await app.navigateTo(`/quiz?studySetId=${id}`);

  await answerQuizQuestion(app, questions[0], true);
  await app.checkScreen('quiz-correct');
  await app.pressButton('Close');
  await app.selectTab('Progress');

  await expect(app.getControl('button', `${topic.name}, 65%`)).toBeVisible();
});

test('acceptance 11: a set whose generation fails 3 times shows Failed with Retry', async ({
  app,
  account,
}) => {
  await account.create();
  await uploadNotes(account);
  await setGenerationFault(account, true);
  await app.signIn(account);
  await openStudyHub(app, account);

  await app.pressButton('Flashcards');
  await app.pressButton('Generate');
  await expect(app.getText('Generation failed')).toBeVisible();
  await app.checkScreen('study-set-failed');
  await app.pressButton('Back');
  await expect(app.getText('Failed. Nothing was lost.')).toBeVisible();

  await setGenerationFault(account, false);
  await app.pressButton('Retry');
  await expect(app.getText(/^\d+ cards$/)).toBeVisible();
});

test('generates cards from uploaded notes, and studies them offline', async ({ app, account }) => {
  await account.create();
  await uploadNotes(account);
  await app.signIn(account);
  await openStudyHub(app, account);
  await app.pressButton('Flashcards');
  await app.selectTab('10');
  await app.checkScreen('study-generate-sheet');
  await app.pressButton('Generate');
  await expect(app.getText('10 cards · 10 new')).toBeVisible();

  await app.setOnline(false);
  await app.pressButton('Study');
  await gradeCard(app, 'Again');
  for (let index = 0; index < 9; index += 1) await gradeCard(app, 'Good');
  await gradeCard(app, 'Got it');
  await expect(app.getText('9 of 10 remembered')).toBeVisible();
  await app.checkScreen('flashcards-summary');
  await app.setOnline(true);

  await expect.poll(() => account.listRecords('attempts')).toHaveLength(11);
});

test('a practice exam keeps its answers and its timer across a restart', async ({
  app,
  account,
}) => {
  await account.create({ tier: 'premium' });
  const { id, questions } = await generateStudySet(
    account,
    await uploadNotes(account),
    'practice_exam',
    { size: 10 },
  );
  await app.signIn(account);
  await app.navigateTo(`/study-set/${id}`);
  await app.setTime('2027-02-09T16:00:00.000Z');
  await app.pressButton('Start exam');
  await enterResponse(app, questions[0], true);
  await app.pressButton('Next');
  await enterResponse(app, questions[1], false);
  await app.checkScreen('practice-exam');

  await app.setTime('2027-02-09T16:04:45.000Z');
  await app.restart();
  await app.selectTab('Classes');
  await app.navigateTo(`/study-set/${id}`);
  await app.pressButton('Resume exam');

  await expect(app.getControl('timer', /^5:\d\d left$/)).toBeVisible();
  await expect(app.getText('Question 2 of 10')).toBeVisible();
  await app.setTime('2027-02-09T16:30:00.000Z');
  await expect(app.getText('1 of 10 correct')).toBeVisible();
  await expect.poll(() => account.listRecords('attempts')).toHaveLength(2);
});

test('five presses lead from Home to the first flashcard of a PDF', async ({ app, account }) => {
  await account.create();
  const file = await buildPdfFile('Week 3.pdf', CELL_NOTES.replace(/#+ /g, '').split('\n'));
  await app.signIn(account);

  await app.pressButton('Add material');
  await pickFiles(app, 'Choose files', file);
  await app.pressButton('Upload');
  await app.pressButton('Make flashcards');
  await app.pressButton('Study');

  await expect(app.getControl('button', 'Show answer')).toBeVisible();
});

test('writes cards into a blank set', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await openStudyHub(app, account);
  await app.pressButton('New blank set');
  await app.fillField('Name', 'Lab terms');
  await app.pressButton('Save');

  await app.pressButton('Add your first card');
  await app.fillField('Front', 'Pipette');
  await app.fillField('Back', 'Moves a measured volume of liquid.');
  await app.pressButton('Add another');
  await expect(app.getControl('textbox', 'Front')).toBeEmpty();
  await app.fillField('Front', 'Centrifuge');
  await app.fillField('Back', 'Separates a sample by spinning it.');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');

  await expect(app.getText('2 cards · 2 new')).toBeVisible();
  await expect.poll(() => account.listRecords('cards')).toHaveLength(2);
});

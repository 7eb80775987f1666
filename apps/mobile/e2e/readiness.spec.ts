import { buildItem } from '../test/records';
import { expect, test } from './support/fixtures';
import { MEMBRANE_NOTES } from './support/sampleNotes';

test('readiness follows the study of what an exam covers, and offers later cards as practice', async ({
  app,
  account,
}) => {
  await account.create();
  const exam = buildItem({
    classId: account.classId,
    title: 'Midterm 1',
    type: 'exam',
    dueAt: '2027-02-12T15:00:00.000Z',
  });
  await account.pushChanges({ items: [exam] });
  await account.uploadMaterial('notes', 'Membranes notes.txt', MEMBRANE_NOTES);
  await app.signIn(account);
  await app.pressButton(/^Midterm 1 · Exam readiness/);
  await app.checkScreen('readiness-without-sets');

  await app.pressButton('Make flashcards');
  await app.pressButton(/^Study( \d.*)?$/);
  await app.pressButton('Show answer');
  await app.pressButton(/^Easy/);
  await app.navigateTo(`/exam/${exam.id}`);

  await expect(app.getControl('progressbar', 'Your mastery')).toHaveText('65%');
  await expect(app.getText('1 card won’t come up before the exam')).toBeVisible();
  await app.checkScreen('readiness');
});

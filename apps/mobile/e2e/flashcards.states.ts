import { buildStudySet } from '../test/studyRecords';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { generateStudySet, gradeCard, uploadNotes } from './support/study';

test('flashcards', async ({ app, account }) => {
  await account.create();
  const { id } = await generateStudySet(account, await uploadNotes(account), 'flashcards');
  await app.signIn(account);
  await app.navigateTo(`/study-set/${id}`);
  await app.pressButton('Study');
  await gradeCard(app, 'Good');
  await checkState(app, 'flashcards-front', 'Show answer');
  await app.pressButton('Show answer');
  await checkState(app, 'flashcards-back', 'How well did you know it?');
  await app.pressButton('Edit card');
  await checkState(app, 'flashcards-editor', 'Topic (optional)');
  await app.fillField(
    'Back',
    'Water crosses the membrane until both sides are in balance. '.repeat(40),
  );
  await app.fillField(
    'Topic (optional)',
    'Passive transport across selectively permeable membranes',
  );
  await app.pressButton('Save');
  await expect(app.getControl('button', 'Save')).toBeHidden();
  await checkState(app, 'flashcards-long-text', 'Water crosses');
  await app.pressButton('Close');
  await checkState(app, 'flashcards-set', 'In 3 days');
  await app.pressButton('Practice all');
  await app.pressButton('Show answer');
  await checkState(app, 'flashcards-practice', 'Just practice.');
});

test('empty flashcards', async ({ app, account }) => {
  await account.create();
  const studySet = buildStudySet(account.classId);
  await account.pushChanges({ studySets: [studySet] });
  await app.signIn(account);
  await app.navigateTo('/flashcards');
  await checkState(app, 'flashcards-caught-up', 'All caught up');
  await app.navigateTo(`/study-set/${studySet.id}`);
  await checkState(app, 'flashcards-set-empty', 'No cards yet');
});

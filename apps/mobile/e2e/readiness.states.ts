import { buildItem } from '../test/records';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { MEMBRANE_NOTES } from './support/sampleNotes';
import { generateStudySet, uploadNotes } from './support/study';

test('materials of an exam', async ({ app, account }) => {
  await account.create();
  const exam = buildItem({
    classId: account.classId,
    title: 'Midterm 1',
    type: 'exam',
    materialIds: [],
  });
  await account.pushChanges({ items: [exam] });
  await account.uploadMaterial('notes', 'Membranes notes.txt', MEMBRANE_NOTES);
  await generateStudySet(account, await uploadNotes(account), 'flashcards');
  await app.signIn(account);
  await app.navigateTo(`/exam/${exam.id}`);

  await app.pressButton('Choose what it covers');
  await app.pressButton('Select all');
  await expect(app.getControl('checkbox', 'Membranes notes.txt')).toBeChecked();
  await app.checkScreen('readiness-materials');

  await app.pressButton('Done');
  await checkState(app, 'readiness-material-without-cards', '1 material has no cards yet.');
});

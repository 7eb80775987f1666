import { buildCard, buildStudySet, buildTopic } from '../test/studyRecords';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { generateStudySet, openStudyHub, uploadNotes } from './support/study';

test('study hub', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await openStudyHub(app, account);
  await checkState(app, 'study-hub-empty', 'Add something to study');

  const materialId = await uploadNotes(account);
  await account.sendRequest('POST', '/study-sets', {
    id: crypto.randomUUID(),
    classId: account.classId,
    type: 'flashcards',
    sourceMaterialIds: [
      await account.uploadMaterial('notes', 'Enzymes.txt', 'Ask about this later.'),
    ],
  });
  await generateStudySet(account, materialId, 'summary', { title: 'Respiration' });
  await generateStudySet(account, materialId, 'flashcards', { title: 'Membranes' });
  await app.syncNow();
  await checkState(app, 'study-hub', 'Failed. Not enough material.');
  await app.pressButton(/^Enzymes/);
  await checkState(app, 'study-set-insufficient', 'There isn’t enough to study');
  await app.pressButton('Back');

  await app.page.route('**/sync?*', (route) => route.abort());
  await app.pressButton('Questions');
  await app.pressButton('Generate');
  await checkState(app, 'study-set-generating', 'You can leave this screen.');
  await app.setOnline(false);
  await app.pressButton('Back');
  await checkState(app, 'study-hub-offline', 'Generating needs a connection.');
});

test('summary, guide and drill', async ({ app, account }) => {
  await account.create({ tier: 'premium' });
  const materialId = await uploadNotes(account);
  const summary = await generateStudySet(account, materialId, 'summary');
  const guide = await generateStudySet(account, materialId, 'guide');
  await app.signIn(account);
  await app.navigateTo(`/study-set/${summary.id}`);
  await checkState(app, 'study-summary', 'min read');
  await app.setOnline(false);
  await checkState(app, 'study-summary-offline', 'Making a quiz needs a connection.');
  await app.setOnline(true);
  await app.pressButton('Back');

  await app.navigateTo(`/study-set/${guide.id}`);
  await checkState(app, 'study-guide', 'Key terms');
  await app.pressButton('Quiz me on this');
  await expect(app.getControl('progressbar', 'Quiz progress')).toBeVisible();

  await openStudyHub(app, account);
  await app.pressButton('Topic drill');
  await checkState(app, 'study-drill-sheet', 'Not started');
  await app.pressButton('Generate');
  await expect(app.getControl('progressbar', 'Quiz progress')).toBeVisible();
});

test('hundreds of sets and topics', async ({ app, account }) => {
  await account.create({ tier: 'premium' });
  const names = Array.from(
    { length: 200 },
    (_, index) => `Lecture ${index + 1}: passive and active transport across the plasma membrane`,
  );
  const topics = names.map((name) => buildTopic(account.classId, name));
  const studySets = names.map((title) => buildStudySet(account.classId, { title }));
  const cards = studySets.map((studySet, index) =>
    buildCard(studySet, { topicId: topics[index].id }),
  );
  await account.pushChanges({ topics, studySets, cards });
  await uploadNotes(account);
  await app.signIn(account);
  await app.syncNow();
  await openStudyHub(app, account);
  await checkState(app, 'study-hub-many-sets', /^Lecture \d+/);

  await app.pressButton('Topic drill');
  await checkState(app, 'study-drill-many-topics', 'Not started');
});

test('read-only class', async ({ app, account }) => {
  await account.create();
  const studySet = buildStudySet(account.classId);
  await account.pushChanges({ studySets: [studySet], cards: [buildCard(studySet)] });
  const quiz = await generateStudySet(account, await uploadNotes(account), 'questions');
  await account.sendRequest('PUT', '/me/active-classes', { classIds: [] });
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}?tab=materials`);
  await checkState(app, 'materials-read-only', 'Week 3 notes.txt');
  await app.selectTab('Study');
  await checkState(app, 'study-read-only-hub', '1 card');
  await app.pressButton(/^Membranes/);
  await checkState(app, 'study-read-only-set', 'What is osmosis?');
  await app.navigateTo(`/study-set/${quiz.id}`);
  await checkState(app, 'study-read-only-questions', 'Correct answer');
});

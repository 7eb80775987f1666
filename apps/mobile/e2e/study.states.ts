import {
  buildAttempts,
  buildCard,
  buildStudySession,
  buildStudySet,
  buildTopic,
} from '../test/studyRecords';
import { expect, test } from './support/fixtures';
import {
  answerQuizQuestion,
  enterResponse,
  generateStudySet,
  gradeCard,
  openStudyHub,
  uploadNotes,
} from './support/study';

async function checkState(app, name: string, text: string | RegExp) {
  await expect(app.getText(text)).toBeVisible();
  await app.checkScreen(name);
}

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

test('quiz', async ({ app, account }) => {
  await account.create();
  const { id, questions } = await generateStudySet(
    account,
    await uploadNotes(account),
    'questions',
  );
  const missedQuestions = ['mcq', 'short'].map((kind) =>
    questions.find((question) => question.kind === kind),
  );
  await app.signIn(account);
  await app.navigateTo(`/study-set/${id}`);
  await app.pressButton('Start quiz');
  for (const question of questions) {
    const isMissed = missedQuestions.includes(question);
    if (isMissed) await checkState(app, `quiz-${question.kind}`, `${question.sortIndex + 1} / `);
    await answerQuizQuestion(app, question, !isMissed);
    if (isMissed) await checkState(app, `quiz-${question.kind}-missed`, 'Not quite');
    await app.pressButton(/^(Next question|See results)$/);
  }
  await checkState(app, 'quiz-results', 'Nice work!');
  await app.pressButton('Review answers');
  await checkState(app, 'quiz-review', 'Correct answer');
  await app.pressButton('Back to results');
  await app.pressButton('Retry missed questions');
  await expect(app.getText('1 / 2')).toBeVisible();
  await app.pressButton('Close');
  await checkState(app, 'quiz-set', /Best \d+%/);
});

test('practice exam, guide and drill', async ({ app, account }) => {
  await account.create({ tier: 'premium' });
  const materialId = await uploadNotes(account);
  const exam = await generateStudySet(account, materialId, 'practice_exam');
  const guide = await generateStudySet(account, materialId, 'guide');
  await app.signIn(account);
  await app.navigateTo(`/study-set/${exam.id}`);
  await checkState(app, 'practice-exam-set', 'Start exam');
  await app.pressButton('Start exam');
  await enterResponse(app, exam.questions[0], true);
  await app.pressButton('Next');
  await app.pressButton('All questions');
  await checkState(app, 'practice-exam-grid', /^1 of \d+ answered/);
  await app.pressButton('Submit exam');
  await expect(app.getText('Submit your exam?')).toBeVisible();
  await app.pressButton('Submit exam');
  await checkState(app, 'practice-exam-results', 'Keep at it!');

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

test('read-only class', async ({ app, account }) => {
  await account.create();
  const studySet = buildStudySet(account.classId);
  await account.pushChanges({ studySets: [studySet], cards: [buildCard(studySet)] });
  await account.sendRequest('PUT', '/me/active-classes', { classIds: [] });
  await app.signIn(account);
  await openStudyHub(app, account);
  await checkState(app, 'study-read-only-hub', '1 card');
  await app.pressButton(/^Membranes/);
  await checkState(app, 'study-read-only-set', 'What is osmosis?');
});

test('progress', async ({ app, account }) => {
  await account.create({ tier: 'premium', classCount: 4 });
  await app.signIn(account);
  await app.selectTab('Progress');
  await checkState(app, 'progress-empty', 'No topics yet');

  const [biology, economics, history] = account.semester.classes;
  const outcomesByTopic = new Map([
    [buildTopic(biology.id, 'Glycolysis'), [true, false, false]],
    [buildTopic(biology.id, 'Osmosis'), [true, true, false]],
    [buildTopic(biology.id, 'Cell structure'), [true, true, true, true, true]],
    [buildTopic(biology.id, 'Photosynthesis'), []],
    [buildTopic(economics.id, 'Price elasticity'), [false, false, true]],
    [buildTopic(history.id, 'The Stamp Act'), [true, true, true]],
  ]);
  const topics = [...outcomesByTopic.keys()];
  const studySet = buildStudySet(biology.id);
  const minutesByDate = {
    '01-05': 95,
    '01-12': 150,
    '01-20': 120,
    '01-27': 205,
    '02-06': 180,
    '02-07': 125,
    '02-08': 120,
  };
  await account.pushChanges({
    topics,
    studySets: [studySet],
    cards: [buildCard(studySet, { topicId: topics[3].id })],
    attempts: [...outcomesByTopic].flatMap(([topic, outcomes]) => buildAttempts(topic, outcomes)),
    studySessions: Object.entries(minutesByDate).map(([date, minutes]) =>
      buildStudySession(biology.id, {
        startedAt: `2027-${date}T20:00:00.000Z`,
        durationSec: minutes * 60,
      }),
    ),
  });
  await app.syncNow();
  await checkState(app, 'progress', '3-day streak');
  await app.selectTab('Home');
  await checkState(app, 'progress-on-home', 'Needs attention');
});

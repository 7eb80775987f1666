import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { answerQuizQuestion, enterResponse, generateStudySet, uploadNotes } from './support/study';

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

  await app.pressButton('Start quiz');
  await answerQuizQuestion(app, questions[0], true);
  await app.pressButton('Close');
  await checkState(app, 'quiz-set-unfinished', 'Start over');
});

test('very long question', async ({ app, account }) => {
  await account.create();
  const { id } = await generateStudySet(account, await uploadNotes(account), 'questions');
  const sentence = 'A pump in the membrane spends energy to move ions against their gradient. ';
  const choices = ['Sodium', 'Potassium', 'Calcium', 'Chloride'].map(
    (ion) => `${ion}: ${sentence.trim()}`,
  );
  const longFields = {
    kind: 'mcq',
    prompt: `Which statement follows?\n${sentence.repeat(6)}`,
    choices,
    answer: choices[0],
    explanation: sentence.repeat(8),
  };
  await app.page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.changes.questions &&= json.changes.questions.map((question) => ({
      ...question,
      ...longFields,
    }));
    await route.fulfill({ response, json });
  });
  await app.signIn(account);
  await app.navigateTo(`/quiz?studySetId=${id}`);
  await checkState(app, 'quiz-long-text', 'Which statement follows?');

  await answerQuizQuestion(app, longFields, false);
  await checkState(app, 'quiz-long-text-missed', 'Not quite');
});

test('practice exam', async ({ app, account }) => {
  await account.create({ tier: 'premium' });
  const exam = await generateStudySet(account, await uploadNotes(account), 'practice_exam');
  await app.signIn(account);
  await app.navigateTo(`/study-set/${exam.id}`);
  await checkState(app, 'practice-exam-set', 'Start exam');
  await app.pressButton('Start exam');
  await enterResponse(app, exam.questions[0], true);
  await app.pressButton('Next');
  await app.pressButton('All questions');
  await checkState(app, 'practice-exam-grid', /^1 of \d+ answered/);
  await app.pressButton('Submit exam');
  await checkState(app, 'practice-exam-confirmation', 'Submit your exam?');
  await app.pressButton('Submit exam');
  await checkState(app, 'practice-exam-results', 'Keep at it!');
});

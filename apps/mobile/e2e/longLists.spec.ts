import { buildQuestion, buildStudySet, buildTopic } from '../test/studyRecords';
import { expect, test } from './support/fixtures';

const TOPIC_COUNT = 200;

test('the results of an exam render only the topics near the screen', async ({
  app,
  account,
  page,
}) => {
  await account.create({ tier: 'premium' });
  const exam = buildStudySet(account.classId, { type: 'practice_exam' });
  const topics = Array.from({ length: TOPIC_COUNT }, (_, index) =>
    buildTopic(account.classId, `Topic ${index}`),
  );
  const questions = topics.map(({ id }, sortIndex) =>
    buildQuestion(exam, { topicId: id, sortIndex }),
  );
  // Only the server creates questions, so the first pull gets them added.
  await page.route('**/sync?since=0', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.changes, { studySets: [exam], topics, questions });
    await route.fulfill({ response, json });
  });
  await app.signIn(account);
  await app.navigateTo(`/study-set/${exam.id}`);
  await app.pressButton('Start exam');
  await app.pressButton('All questions');
  await app.pressButton('Submit exam');
  await expect(app.getText('Submit your exam?')).toBeVisible();

  await app.pressButton('Submit exam');

  const topicScores = page.getByText('0 of 1', { exact: true });
  await expect(topicScores.first()).toBeVisible();
  expect(await topicScores.count()).toBeLessThan(TOPIC_COUNT / 4);
});

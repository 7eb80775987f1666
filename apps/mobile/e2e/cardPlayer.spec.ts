import { buildCard, buildStudySet } from '../test/studyRecords';
import { expect, test } from './support/fixtures';

const LONG_ANSWER = 'Water crosses the membrane. '.repeat(100);

test('a long answer starts at its top after the previous one was scrolled', async ({
  app,
  account,
}) => {
  await account.create();
  const studySet = buildStudySet(account.classId);
  const cards = ['Diffusion', 'Osmosis'].map((front, sortIndex) =>
    buildCard(studySet, { front, back: LONG_ANSWER, sortIndex }),
  );
  await account.pushChanges({ studySets: [studySet], cards });
  await app.signIn(account);
  await app.pressButton(/^2 cards to review/);
  await app.pressButton('Show answer');
  await app.getText(/^Water crosses/).evaluate((element) => element.scrollIntoView(false));

  await app.pressButton(/^Good/);
  await app.pressButton('Show answer');

  await expect(app.getText('Osmosis')).toBeInViewport();
});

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

test('the answer is not painted before the flip', async ({ app, account, page }) => {
  await account.create();
  const studySet = buildStudySet(account.classId);
  const card = buildCard(studySet);
  await account.pushChanges({ studySets: [studySet], cards: [card] });
  await app.signIn(account);

  await app.pressButton(/^1 card to review/);

  const isPainted = await page
    .getByText(card.back)
    .evaluate((element) => element.checkVisibility({ opacityProperty: true }));
  expect(isPainted).toBe(false);
});

import { expect, test } from './support/fixtures';
import { askQuestion, openTutor } from './support/tutor';

test('acceptance 5: the eleventh free message opens the upgrade sheet, and the next day resets the counter', async ({
  app,
  account,
}) => {
  await openTutor(app, account, 10);
  await expect(app.getText('That’s all for today')).toBeVisible();

  await askQuestion(app, 'what is osmosis');

  await expect(app.getText('Keep asking the Cat')).toBeVisible();
  await app.pressButton('Not now');
  await expect(app.getText('Keep asking the Cat')).toBeHidden();
  await expect(app.getControl('textbox', 'Your question')).toHaveValue('what is osmosis');
  expect(await account.listRecords('chatMessages')).toHaveLength(20);
  await app.checkScreen('tutor-daily-limit');

  await app.setTime('2027-02-10T05:00:30.000Z');
  await expect(app.getText('10 of 10 free messages left')).toBeVisible();
});

test("an answer's citation opens its passage", async ({ app, account }) => {
  await openTutor(app, account);

  await askQuestion(app, 'why do cells need active transport');
  await expect(app.getText('9 of 10 free messages left')).toBeVisible();
  await app.checkScreen('tutor-answer');
  await app.pressButton('Membranes notes.txt');

  await expect(app.page).toHaveURL(/material\/.*passageId=/);
  await expect(app.getText(/diffusion only moves a substance down/)).toBeVisible();
});

test('an answer becomes a flashcard', async ({ app, account }) => {
  await openTutor(app, account);
  await askQuestion(app, 'what is osmosis');

  await app.pressButton('Make a flashcard');
  await app.pressButton('Save');

  await expect
    .poll(() => account.listRecords('cards'))
    .toMatchObject([
      {
        front: 'what is osmosis',
        back: expect.stringMatching(/^Osmosis is the movement of water/),
      },
    ]);
});

test('an earlier chat is readable offline', async ({ app, account }) => {
  await openTutor(app, account, 1);
  await app.setOnline(false);
  await app.restart();
  await app.selectTab('Ask The Cat');

  await app.pressButton('Your chats');
  await app.checkScreen('tutor-history');
  await app.pressButton(/^what is glycolysis/);

  await expect(app.getText(/splits glucose/)).toBeVisible();
  await app.checkScreen('tutor-offline');
});

test('a class search lists the matching passage', async ({ app, account }) => {
  await openTutor(app, account);
  await app.navigateTo(`/class/${account.classId}`);

  await app.pressButton('Search this class');
  await app.fillField('Search Cell Biology', 'pyruv');

  await expect(app.getControl('button', /^Cellular respiration/)).toBeVisible();
  await app.checkScreen('search-results');
});

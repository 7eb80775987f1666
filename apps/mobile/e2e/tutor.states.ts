import { expect, test } from './support/fixtures';
import { askQuestion, openTutor } from './support/tutor';

test('conversation states', async ({ app, account }) => {
  await openTutor(app, account);
  await expect(app.getText('What are we learning?')).toBeVisible();
  await app.checkScreen('tutor-empty');
  await app.pressButton('All classes');
  await app.checkScreen('tutor-class-picker');
  await app.getControl('checkbox', /^Cell Biology/).click();

  await askQuestion(app, 'difference between osmosis and active transport');
  await askQuestion(app, 'how does CRISPR work');
  await expect(app.getControl('button', 'Add material')).toBeVisible();
  await app.checkScreen('tutor-not-covered');

  const failRequest = Promise.withResolvers<void>();
  await app.page.route('**/tutor/messages', (route) =>
    failRequest.promise.then(() => route.abort()),
  );
  await askQuestion(app, 'what is fermentation');
  await expect(app.getText('Looking through your material…')).toBeVisible();
  await app.checkScreen('tutor-thinking');
  failRequest.resolve();
  await expect(app.getText(/^Not answered/)).toBeVisible();
  await app.checkScreen('tutor-failed-message');
});

test('states without material', async ({ app, account }) => {
  await account.create({ classCount: 2 });
  await app.signIn(account, { files: { stalledProgress: 0.5 } });
  await app.selectTab('Ask The Cat');
  await expect(app.getText('Give me something to read')).toBeVisible();
  await app.checkScreen('tutor-no-material');

  await app.pressButton('Add material');
  await expect(app.getText('For which class?')).toBeVisible();
  await app.checkScreen('tutor-upload-class');
  await app.pressButton(/^Cell Biology/);
  await app.pressButton('Paste text');
  await app.fillField('Text', 'Osmosis moves water.');
  await app.pressButton('Upload');
  await app.pressButton('I’ll check back later');
  await app.navigateTo(`/class/${account.classId}?tab=study`);
  await expect(app.getText('Still reading your material')).toBeVisible();
  await app.checkScreen('study-hub-processing');

  await app.pressButton('Back');
  await expect(app.getText('Still reading')).toBeVisible();
  await app.checkScreen('tutor-material-processing');

  await app.navigateTo(`/class/${account.classId}/search`);
  await app.getControl('searchbox', 'Search Cell Biology').fill('quasar');
  await expect(app.getText('No match')).toBeVisible();
  await app.checkScreen('search-no-results');
});

test('no class', async ({ app, account }) => {
  await account.create({ classCount: 0 });
  await app.signIn(account);
  await app.selectTab('Ask The Cat');
  await expect(app.getText('I’m ready when you are')).toBeVisible();
  await app.checkScreen('tutor-no-class');
});

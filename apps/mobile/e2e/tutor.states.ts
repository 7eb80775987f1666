import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { askQuestion, openTutor } from './support/tutor';

test('conversation states', async ({ app, account }) => {
  await openTutor(app, account);
  await checkState(app, 'tutor-empty', 'What are we learning?');
  await app.pressButton('Your chats');
  await checkState(app, 'tutor-history-empty', 'No chats yet');
  await app.pressButton('Ask a question');
  await app.pressButton('All classes');
  await app.checkScreen('tutor-class-picker');
  await app.getControl('radio', /^Cell Biology/).click();

  await askQuestion(app, 'difference between osmosis and active transport');
  await askQuestion(app, 'how does CRISPR work');
  await expect(app.getControl('button', 'Add material')).toBeVisible();
  await app.checkScreen('tutor-not-covered');

  const failRequest = Promise.withResolvers<void>();
  await app.page.route('**/tutor/messages', (route) =>
    failRequest.promise.then(() => route.abort()),
  );
  await askQuestion(app, 'what is fermentation');
  await checkState(app, 'tutor-thinking', 'Looking through your material…');
  failRequest.resolve();
  await checkState(app, 'tutor-failed-message', /^Not answered/);
});

test('states without material', async ({ app, account }) => {
  await account.create({ classCount: 2 });
  await app.signIn(account, { files: { stalledProgress: 0.5 } });
  await app.selectTab('Ask The Cat');
  await checkState(app, 'tutor-no-material', 'Give me something to read');

  await app.pressButton('Add material');
  await checkState(app, 'tutor-upload-class', 'For which class?');
  await app.pressButton(/^Cell Biology/);
  await app.pressButton('Paste text');
  await app.fillField('Text', 'Osmosis moves water.');
  await app.pressButton('Upload');
  await app.pressButton('I’ll check back later');
  await app.navigateTo(`/class/${account.classId}?tab=study`);
  await checkState(app, 'study-hub-processing', 'Still reading your material');

  await app.pressButton('Back');
  await checkState(app, 'tutor-material-processing', 'Still reading');
});

test('no class', async ({ app, account }) => {
  await account.create({ classCount: 0 });
  await app.signIn(account);
  await app.selectTab('Ask The Cat');
  await checkState(app, 'tutor-no-class', 'I’m ready when you are');
});

test('read-only class', async ({ app, account }) => {
  await openTutor(app, account, 1);
  await account.sendRequest('PUT', '/me/active-classes', { classIds: [] });
  await app.syncNow();
  await app.pressButton('Your chats');
  await app.pressButton(/^what is glycolysis/);
  await checkState(app, 'tutor-read-only', /splits glucose/);
});

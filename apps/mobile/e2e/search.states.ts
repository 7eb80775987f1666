import { checkState } from './support/checkState';
import { test } from './support/fixtures';
import { uploadNotes } from './support/study';

test('class search', async ({ app, account }) => {
  await account.create();
  await uploadNotes(account);
  await app.signIn(account);
  await app.navigateTo(`/class/${account.classId}/search`);
  await checkState(app, 'search', 'What are you looking for?');

  await app.fillField('Search Cell Biology', 'quasar');
  await checkState(app, 'search-no-results', 'No match');

  await app.page.route('**/search?*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await app.fillField('Search Cell Biology', 'notes');
  await checkState(app, 'search-error', 'Retry');

  await app.setOnline(false);
  await checkState(app, 'search-offline', 'I can find things by name');
});

import { buildCalendar, buildEvent } from '../test/iCalendar';
import { expect, test } from './support/fixtures';

const FEED_ADDRESS = 'courses.school.test/feed.ics';

test('a changed date in a course calendar moves the item, its reminders and its study blocks', async ({
  app,
  account,
}) => {
  let dueDate = '20270212';
  await app.page.route(`https://${FEED_ADDRESS}`, (route) =>
    route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      body: buildCalendar(
        buildEvent('1', 'Lab report [2027SP-BIOL-110]', `DTSTART;VALUE=DATE:${dueDate}`),
        buildEvent('2', 'Bake sale [Chess Club]', 'DTSTART;VALUE=DATE:20270220'),
      ),
    }),
  );
  await account.create({ tier: 'premium' });
  await app.signIn(account);
  await app.navigateTo('/course-calendar');
  await app.fillField('Calendar link', `webcal://${FEED_ADDRESS}`);
  await app.checkScreen('course-calendar-link');
  await app.pressButton('Import from link');
  await expect(app.getControl('button', '2027SP-BIOL-110, 1 event, BIOL 110')).toBeVisible();
  await app.checkScreen('course-calendar-matching');
  await app.pressButton('Continue');
  await app.pressButton('Add 1 to calendar');
  await app.pressButton(/February 13\b/);
  await expect(app.getText(/Lab report/)).toBeHidden();

  dueDate = '20270215';
  await app.selectTab('Home');
  await app.setTime('2027-02-10T15:00:00.000Z');
  await expect(app.getText(/^1 change ·/)).toBeVisible();
  await app.pressButton('Review');
  await app.pressButton('Apply 1 change');

  await expect
    .poll(() => account.listRecords('items'))
    .toMatchObject([{ dueAt: '2027-02-16T04:59:00.000Z' }]);
  await expect
    .poll(() => app.getFakeState('notifications'))
    .toMatchObject({
      scheduled: [{ fireAt: '2027-02-13T04:59:00.000Z' }, { fireAt: '2027-02-15T04:59:00.000Z' }],
    });
  await app.pressButton(/February 13\b/);
  await expect(app.getText(/Lab report/)).toBeVisible();
});

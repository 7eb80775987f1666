import { buildCalendar, buildEvent } from '../test/iCalendar';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';
import { pickFiles } from './support/materials';

const FEED_URL = 'https://courses.school.test/feed.ics';
const CALENDAR = buildCalendar(
  buildEvent('1', 'Lab report [BIOL-110]', 'DTSTART;VALUE=DATE:20270216'),
  buildEvent('2', 'Quiz [BIOL-110]', 'DTSTART;VALUE=DATE:20270212', 'RRULE:FREQ=WEEKLY;COUNT=3'),
);

function buildCalendarFile(text: string) {
  return { name: 'Biology.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) };
}

test('a truncated file, and a complete one', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.navigateTo('/course-calendar');
  await pickFiles(app, /^Choose an/, buildCalendarFile(CALENDAR.slice(0, -30)));
  await checkState(app, 'course-calendar-file-error', /^That isn’t a complete calendar file/);

  await pickFiles(app, /^Choose an/, buildCalendarFile(CALENDAR));
  await app.pressButton('Continue');
  await checkState(app, 'course-calendar-file-review', 'Quiz 3');
});

test('a sign-in page, a saved link, and a link that stopped working', async ({ app, account }) => {
  let response = { status: 200, body: '<!doctype html><title>Sign in</title>' };
  await app.page.route(FEED_URL, (route) =>
    route.fulfill({ ...response, headers: { 'access-control-allow-origin': '*' } }),
  );
  await account.create();
  await app.signIn(account);
  await app.navigateTo('/course-calendar');
  await app.fillField('Calendar link', FEED_URL);
  await app.pressButton('Import from link');
  await checkState(app, 'course-calendar-link-error', /^That link opens a sign-in/);

  response = { status: 200, body: CALENDAR };
  await app.pressButton('Import from link');
  await app.pressButton('Continue');
  await app.pressButton('Add 4 to calendar');
  await expect(app.getControl('tab', 'Month')).toBeVisible();
  await app.navigateTo('/course-calendar');
  await checkState(app, 'course-calendar-saved-link', /^Last checked/);

  response = { status: 404, body: '' };
  await app.pressButton(/^courses\.school\.test/);
  await app.pressButton('Check now');
  await expect(app.getControl('button', /doesn’t work anymore/)).toBeVisible();
  await app.checkScreen('course-calendar-dead-link');
});

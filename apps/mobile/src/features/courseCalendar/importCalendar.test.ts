import { startDevice } from '../../../test/device';
import { buildCalendar, buildEvent } from '../../../test/iCalendar';
import { courseCalendars } from '../../db/schema/courseCalendars';
import { DAY_MS } from '../../lib/time';
import { readCalendarUrl } from './calendarLinks';
import {
  findCourseCalendar,
  listCalendarLinks,
  updateCourseCalendar,
} from './courseCalendar.endpoints';
import { checkCalendarLinksDaily, importCalendarFile, importCalendarLink } from './importCalendar';

const LINK = 'https://courses.example.edu/feed.ics?token=secret';
const CALENDAR = buildCalendar(buildEvent('1', 'Essay [BIOL-110]', 'DTSTART;VALUE=DATE:20270212'));

async function startDeviceWithFeed(createResponse = () => new Response(CALENDAR)) {
  const serveFeed = jest.fn(createResponse);
  return { ...(await startDevice({ routes: { 'GET /feed.ics': serveFeed } })), serveFeed };
}

function advanceOneDay({ system }) {
  system.state.update({ clockOffsetMs: system.state.get().clockOffsetMs + DAY_MS });
}

test('reads a pasted webcal link over https', async () => {
  const { session } = await startDeviceWithFeed();

  const calendarId = await importCalendarLink(session, ` ${LINK.replace('https', 'webcal')}\n`);

  expect(await readCalendarUrl(session, calendarId)).toBe(LINK);
});

test('keeps the link out of the database', async () => {
  const { session } = await startDeviceWithFeed();

  await importCalendarLink(session, LINK);

  const rows = await session.database.read((executor) => executor.select().from(courseCalendars));
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain('secret');
});

test('stores the same link once', async () => {
  const { session } = await startDeviceWithFeed();

  expect(await importCalendarLink(session, LINK)).toBe(await importCalendarLink(session, LINK));
});

test.each([
  ['invalid_link', 'http://courses.example.edu/feed.ics', () => new Response(CALENDAR)],
  ['login_required', LINK, () => new Response('<html>Sign in</html>')],
  ['dead_link', LINK, () => new Response('', { status: 404 })],
  ['too_large', LINK, () => new Response(CALENDAR.padEnd(5 * 1024 ** 2 + 1))],
])('fails with %s and stores nothing', async (code, link, createResponse) => {
  const { session } = await startDeviceWithFeed(createResponse);

  await expect(importCalendarLink(session, link)).rejects.toMatchObject({ code });

  expect(await session.database.read(listCalendarLinks)).toEqual([]);
});

test('rejects a file over 5 MB before reading it', async () => {
  const { session } = await startDevice();
  const file = {
    uri: 'missing',
    name: 'All.ics',
    mimeType: 'text/calendar',
    sizeBytes: 6 * 1024 ** 2,
  };

  await expect(importCalendarFile(session, file)).rejects.toMatchObject({ code: 'too_large' });
});

test.each([
  ['Biology.ics', 1],
  ['History.ics', 0],
])(
  'after Biology.ics was matched, %s starts with %d course matches',
  async (name, expectedCount) => {
    const { session, services } = await startDevice();
    jest.spyOn(services.files, 'readText').mockResolvedValue(CALENDAR);
    const calendarId = await importCalendarFile(session, { name: 'Biology.ics', sizeBytes: 1 });
    const courseMatches = [{ courseName: '', classId: 'biology' }];
    await session.database.write((executor) =>
      updateCourseCalendar(executor, calendarId, { courseMatches }),
    );

    await importCalendarFile(session, { name, sizeBytes: 1 });

    const calendar = await session.database.read((executor) =>
      findCourseCalendar(executor, calendarId),
    );
    expect(calendar.courseMatches).toHaveLength(expectedCount);
  },
);

test('checks a link once a day', async () => {
  const { session, services, serveFeed } = await startDeviceWithFeed();
  await importCalendarLink(session, LINK);
  await checkCalendarLinksDaily(session);
  advanceOneDay(services);

  await checkCalendarLinksDaily(session);
  await checkCalendarLinksDaily(session);

  expect(serveFeed).toHaveBeenCalledTimes(2);
});

test('records that a saved link stopped working', async () => {
  const { session, services, serveFeed } = await startDeviceWithFeed();
  await importCalendarLink(session, LINK);
  serveFeed.mockReturnValue(new Response('', { status: 410 }));
  advanceOneDay(services);

  await checkCalendarLinksDaily(session);

  expect(await session.database.read(listCalendarLinks)).toMatchObject([
    { errorCode: 'dead_link' },
  ]);
});

test('replaces a link that stopped working with a new one to the same site', async () => {
  const { session, services, serveFeed } = await startDeviceWithFeed();
  await importCalendarLink(session, LINK);
  serveFeed.mockReturnValueOnce(new Response('', { status: 410 }));
  advanceOneDay(services);
  await checkCalendarLinksDaily(session);

  const id = await importCalendarLink(session, `${LINK}2`);

  expect(await session.database.read(listCalendarLinks)).toMatchObject([{ id }]);
});

test('removes the link from the secure store on sign-out', async () => {
  const { session, sessionManager } = await startDeviceWithFeed();
  const calendarId = await importCalendarLink(session, LINK);

  await sessionManager.signOut();

  expect(await readCalendarUrl(session, calendarId)).toBeNull();
});

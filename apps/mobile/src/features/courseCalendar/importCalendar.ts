import { replaceRows } from '../../db/bulk';
import { courseCalendars, type CourseEvent } from '../../db/schema/courseCalendars';
import { getLocalDate } from '../../lib/time';
import type { PickedFile } from '../../services/media/pickers';
import { getAccount } from '../../store/account';
import type { Session } from '../../store/session';
import { CalendarError, isLastingFailure } from './calendarError';
import { readCalendarUrl, removeCalendarLink, saveCalendarUrl } from './calendarLinks';
import {
  FILE_CALENDAR_ID,
  findCourseCalendar,
  listCalendarLinks,
  updateCourseCalendar,
} from './courseCalendar.endpoints';
import { listChangedEvents } from './courseCalendar.rules';
import { assertCalendarSize, downloadCalendar, parseCalendarLink } from './downloadCalendar';
import { parseCalendar } from './parseCalendar';

function readClock(session: Session): { now: string; today: string; timeZone: string } {
  const { timeZone } = getAccount(session);
  const now = session.services.getCurrentTime().toISOString();
  return { now, today: getLocalDate(now, timeZone), timeZone };
}

/** Returns the number of unreviewed changes. Without a `name`, only an existing calendar is updated. */
function storeEvents(
  session: Session,
  id: string,
  events: CourseEvent[],
  name?: string,
): Promise<number> {
  const { now, today } = readClock(session);
  return session.database.write(async (executor) => {
    const stored = await findCourseCalendar(executor, id);
    const calendarName = name ?? stored?.name;
    if (calendarName === undefined) return 0;

    // Every file is stored under one id, and another file's review does not apply to this one.
    const { reviewedEvents = [], courseMatches = [] } = stored?.name === calendarName ? stored : {};
    const calendar = {
      reviewedEvents,
      courseMatches,
      id,
      name: calendarName,
      events,
      checkedAt: now,
      errorCode: null,
    };
    const changeCount = listChangedEvents(calendar, today).length;
    await replaceRows(executor, courseCalendars, [{ ...calendar, changeCount }]);
    return changeCount;
  });
}

function parseNonEmptyCalendar(session: Session, text: string): CourseEvent[] {
  const events = parseCalendar(text, readClock(session));
  if (events.length === 0) throw new CalendarError('no_events', 'The calendar has 0 events');
  return events;
}

/** Returns the id of the calendar to review. Stores nothing if it throws. */
export async function importCalendarLink(session: Session, linkText: string): Promise<string> {
  const { href, hostname } = parseCalendarLink(linkText);
  const events = parseNonEmptyCalendar(
    session,
    await downloadCalendar(session.services.fetch, href),
  );
  const calendarId = await saveCalendarUrl(session, href);
  await storeEvents(session, calendarId, events, hostname);

  // A new link to a site replaces the one that stopped working.
  for (const { id, name, errorCode } of await session.database.read(listCalendarLinks)) {
    if (name === hostname && errorCode === 'dead_link') await removeCalendarLink(session, id);
  }
  return calendarId;
}

/** Returns the id of the calendar to review. Stores nothing if it throws. */
export async function importCalendarFile(session: Session, file: PickedFile): Promise<string> {
  assertCalendarSize(file.sizeBytes);
  const events = parseNonEmptyCalendar(session, await session.services.files.readText(file.uri));
  await storeEvents(session, FILE_CALENDAR_ID, events, file.name);
  return FILE_CALENDAR_ID;
}

/** Returns the number of unreviewed changes. A lasting failure is stored as well as thrown. */
export async function checkCalendarLink(session: Session, calendarId: string): Promise<number> {
  const clock = readClock(session);
  try {
    const url = await readCalendarUrl(session, calendarId);
    if (url === null)
      throw new CalendarError(
        'dead_link',
        `The secure store has no link for calendarId ${calendarId}`,
      );
    return await storeEvents(
      session,
      calendarId,
      parseCalendar(await downloadCalendar(session.services.fetch, url), clock),
    );
  } catch (error) {
    if (isLastingFailure(error)) {
      await session.database.write((executor) =>
        updateCourseCalendar(executor, calendarId, { errorCode: error.code, checkedAt: clock.now }),
      );
    }
    throw error;
  }
}

/** Checks each link that has not been checked today. */
export async function checkCalendarLinksDaily(session: Session): Promise<void> {
  const { today, timeZone } = readClock(session);
  const links = await session.database.read(listCalendarLinks);
  const uncheckedLinks = links.filter(({ checkedAt }) => getLocalDate(checkedAt, timeZone) < today);
  await Promise.allSettled(uncheckedLinks.map(({ id }) => checkCalendarLink(session, id)));
}

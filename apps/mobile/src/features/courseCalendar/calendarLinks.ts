import { eq } from 'drizzle-orm';
import { courseCalendars } from '../../db/schema/courseCalendars';
import type { Session } from '../../store/session';
import { listCalendarLinks } from './courseCalendar.endpoints';

// A link grants access to the student's calendar, so it is kept in the secure store alone.

function getLinkKey(calendarId: string): string {
  return `calendarLink.${calendarId}`;
}

export function readCalendarUrl({ services }: Session, calendarId: string): Promise<string | null> {
  return services.secureStore.getItem(getLinkKey(calendarId));
}

/** Stores `url` unless it is stored already, and returns its calendar's id. */
export async function saveCalendarUrl(session: Session, url: string): Promise<string> {
  for (const { id } of await session.database.read(listCalendarLinks)) {
    if ((await readCalendarUrl(session, id)) === url) return id;
  }
  const calendarId = session.services.createId();
  await session.services.secureStore.setItem(getLinkKey(calendarId), url);
  return calendarId;
}

export async function removeCalendarLink(
  { services, database }: Session,
  calendarId: string,
): Promise<void> {
  await services.secureStore.deleteItem(getLinkKey(calendarId));
  await database.write((executor) =>
    executor.delete(courseCalendars).where(eq(courseCalendars.id, calendarId)),
  );
}

export async function removeCalendarLinks(session: Session): Promise<void> {
  for (const { id } of await session.database.read(listCalendarLinks))
    await removeCalendarLink(session, id);
}

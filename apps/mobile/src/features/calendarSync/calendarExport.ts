import { Mutex } from 'async-mutex';
import { getAccount } from '../../store/account';
import type { Session } from '../../store/session';
import { listActiveClasses } from '../classes/classes.endpoints';
import { listTerms } from '../terms/terms.endpoints';
import {
  calendarSyncStatusValue,
  exportedCalendarsValue,
  isSyncEnabled,
  type CalendarSyncStatus,
} from './calendarSync.endpoints';
import { exportTerm, isSameCalendar } from './exportTerm';

/** The toggle, the background export and a sign-out all change the same calendars. */
const mutex = new Mutex();

function writeStatus({ database }: Session, status: CalendarSyncStatus): Promise<void> {
  return database.write((executor) => calendarSyncStatusValue.write(executor, status));
}

async function hasPermission({ services }: Session): Promise<boolean> {
  return (await services.deviceCalendar.getPermission()) === 'granted';
}

/** Exports each term that has an active class or already has a calendar. */
async function exportTerms(session: Session): Promise<CalendarSyncStatus> {
  const { database } = session;
  if (!(await hasPermission(session))) return 'denied';
  const exportedCalendars = await database.read(exportedCalendarsValue.read);
  const activeClasses = await database.read(listActiveClasses);
  for (const term of await database.read(listTerms)) {
    if (term.id in exportedCalendars || activeClasses.some(({ termId }) => termId === term.id))
      await exportTerm(session, term);
  }
  return 'on';
}

/** A lapse leaves the exported events in place, and a renewal resumes the export. */
export function exportCalendars(session: Session): Promise<void> {
  return mutex.runExclusive(async () => {
    if (session.hasEnded || !getAccount(session).limits.hasCalendarSync) return;
    const previousStatus = await session.database.read(calendarSyncStatusValue.read);
    if (!isSyncEnabled(previousStatus)) return;
    const status = await exportTerms(session).catch(() => 'failed' as const);
    if (status !== previousStatus) await writeStatus(session, status);
  });
}

export async function enableCalendarSync(session: Session): Promise<void> {
  const permission = await session.services.deviceCalendar.requestPermission();
  await writeStatus(session, permission === 'granted' ? 'on' : 'denied');
  await exportCalendars(session);
}

/** Also deletes the calendars that this account exported. */
export function disableCalendarSync(session: Session): Promise<void> {
  const { database, services } = session;
  return mutex.runExclusive(async () => {
    await writeStatus(session, 'off');
    const storedCalendars = Object.values(await database.read(exportedCalendarsValue.read));
    if (storedCalendars.length === 0 || !(await hasPermission(session))) return;
    for (const calendar of await services.deviceCalendar.listCalendars()) {
      if (storedCalendars.some((stored) => isSameCalendar(calendar, stored)))
        await calendar.deleteCalendar();
    }
    await database.write((executor) => exportedCalendarsValue.write(executor, {}));
  });
}

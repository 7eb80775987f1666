import type { Term } from '../../db/records';
import type { CalendarHandle, EventDetails } from '../../services/deviceCalendar';
import type { Session } from '../../store/session';
import {
  exportedCalendarsValue,
  listExportedItems,
  type ExportedCalendar,
} from './calendarSync.endpoints';
import {
  buildExpectedEvents,
  getExportRange,
  isEventCurrent,
  parseLinkedItemId,
} from './calendarSync.rules';

interface TermExport {
  session: Session;
  term: Term;
  expectedEvents: Map<string, EventDetails>;
  storedCalendar: ExportedCalendar | undefined;
}

/** Compares the title too, because Android gives a deleted calendar's id to the next new one. */
export function isSameCalendar(calendar: CalendarHandle, stored?: ExportedCalendar): boolean {
  return calendar.id === stored?.id && calendar.title === stored.title;
}

/** A matching title alone is not enough: the student may have a calendar named after the term. */
async function findOwnCalendar({
  session,
  term,
  expectedEvents,
  storedCalendar,
}: TermExport): Promise<CalendarHandle | undefined> {
  const calendars = await session.services.deviceCalendar.listCalendars();
  const knownCalendar = calendars.find((calendar) => isSameCalendar(calendar, storedCalendar));
  if (knownCalendar) return knownCalendar;
  for (const calendar of calendars) {
    if (calendar.id !== storedCalendar?.id && calendar.title !== term.name) continue;
    const events = await calendar.listEvents(...getExportRange(term));
    if (events.some((event) => expectedEvents.has(parseLinkedItemId(event) ?? ''))) return calendar;
  }
  return undefined;
}

/** Returns the event ids by item id. An event that the student added has no item, and stays. */
async function applyEventChanges(
  { session, term, expectedEvents, storedCalendar }: TermExport,
  calendar: CalendarHandle,
): Promise<Record<string, string>> {
  const itemIdsByEventId = new Map(
    Object.entries(storedCalendar?.externalEventIds ?? {}).map(([itemId, id]) => [id, itemId]),
  );
  const missingEvents = new Map(expectedEvents);
  const externalEventIds: Record<string, string> = {};

  for (const event of await calendar.listEvents(...getExportRange(term))) {
    const itemId = itemIdsByEventId.get(event.id) ?? parseLinkedItemId(event);
    if (itemId === undefined) continue;
    const expectedEvent = missingEvents.get(itemId);
    if (!expectedEvent) {
      await event.deleteEvent();
      continue;
    }
    if (!isEventCurrent(event, expectedEvent)) await event.updateEvent(expectedEvent);
    missingEvents.delete(itemId);
    externalEventIds[itemId] = event.id;
  }
  for (const [itemId, details] of missingEvents) {
    if (session.hasEnded) break;
    externalEventIds[itemId] = await calendar.createEvent(details);
  }
  return externalEventIds;
}

function storeCalendar(
  { session, term }: TermExport,
  { id }: CalendarHandle,
  externalEventIds: Record<string, string>,
): Promise<void> {
  return session.database.write(async (executor) =>
    exportedCalendarsValue.write(executor, {
      ...(await exportedCalendarsValue.read(executor)),
      [term.id]: { id, title: term.name, externalEventIds },
    }),
  );
}

/** Makes the device calendar of `term` match its items. */
export async function exportTerm(session: Session, term: Term): Promise<void> {
  const { database, services } = session;
  const items = await database.read((executor) => listExportedItems(executor, term.id));
  const expectedEvents = buildExpectedEvents(term, items);
  const storedCalendar = (await database.read(exportedCalendarsValue.read))[term.id];
  const termExport = { session, term, expectedEvents, storedCalendar };

  let calendar = await findOwnCalendar(termExport);
  if (!calendar) {
    // An empty calendar could not be recognized after a reinstall.
    if (expectedEvents.size === 0) return;
    calendar = await services.deviceCalendar.createCalendar(term.name);
    await storeCalendar(termExport, calendar, {});
  }
  if (!calendar.canListEvents) return;
  if (calendar.title !== term.name) await calendar.renameCalendar(term.name);
  await storeCalendar(termExport, calendar, await applyEventChanges(termExport, calendar));
}

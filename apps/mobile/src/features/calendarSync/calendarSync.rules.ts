import type { ClassRecord, Item, Term } from '../../db/records';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { addDays, getStartOfDay } from '../../lib/time';
import type { EventDetails } from '../../services/deviceCalendar';
import { getClassLabel } from '../classes/classes.rules';

const YEAR_DAYS = 365;
/** An event's notes hold this link, which identifies its item after a reinstall. */
const ITEM_LINK = /syllacat:\/\/item\/([\w-]+)/;

export type ExportedItem = Pick<Item, 'id' | 'title' | 'status' | 'dueAt'> &
  Pick<ClassRecord, 'name' | 'code'>;

/** The instants that a term's calendar covers. iOS cannot search a longer range. */
export function getExportRange({ startDate }: Term): [start: string, end: string] {
  return [
    getStartOfDay(addDays(startDate, -YEAR_DAYS), 'UTC'),
    getStartOfDay(addDays(startDate, 3 * YEAR_DAYS), 'UTC'),
  ];
}

/** Returns the events that the calendar of `term` must hold, by item id. */
export function buildExpectedEvents(term: Term, items: ExportedItem[]): Map<string, EventDetails> {
  const [rangeStart, rangeEnd] = getExportRange(term);
  const linkLabel = i18n.t('calendarSync.linkLabel');
  const events = new Map<string, EventDetails>();
  for (const item of items) {
    const { id, dueAt } = item;
    if (dueAt === null || dueAt <= rangeStart || dueAt >= rangeEnd) continue;
    events.set(id, {
      title: (item.status === 'done' ? '✓ ' : '') + joinDetails(item.title, getClassLabel(item)),
      notes: `${linkLabel} syllacat://item/${id}`,
      start: dueAt,
      end: dueAt,
    });
  }
  return events;
}

export function parseLinkedItemId({ notes }: EventDetails): string | undefined {
  return ITEM_LINK.exec(notes)?.[1];
}

export function isEventCurrent(event: EventDetails, expectedEvent: EventDetails): boolean {
  return (['title', 'notes', 'start', 'end'] as const).every(
    (field) => event[field] === expectedEvent[field],
  );
}

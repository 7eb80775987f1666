import ICAL from 'ical.js';
import type { CourseEvent } from '../../db/schema/courseCalendars';
import { groupBy } from '../../lib/collections';
import { addDays, countDaysBetween, DAY_MS, getInstant, getLocalDateTime } from '../../lib/time';
import { CalendarError } from './calendarError';
import { parseSummary } from './eventText.rules';
import { listOccurrences, type Occurrence } from './listOccurrences';

const MAX_UID_LENGTH = 400;

interface ParseContext {
  today: string;
  timeZone: string;
}

function readText(component: ICAL.Component, propertyName: string): string {
  const value = component.getFirstPropertyValue(propertyName);
  return typeof value === 'string' ? value.trim() : '';
}

/** ical.js resolves only the zones that the file defines. Any other TZID is read as an IANA name. */
function convertToInstant(time: ICAL.Time, event: ICAL.Event, accountTimeZone: string): string {
  if (time.zone !== ICAL.Timezone.localTimezone) return time.toJSDate().toISOString();

  const timeZone =
    event.component.getFirstProperty('dtstart')?.getFirstParameter('tzid') ?? accountTimeZone;
  try {
    return getInstant(
      { date: time.toString().slice(0, 10), time: time.toString().slice(11, 16) },
      timeZone,
    );
  } catch {
    throw new CalendarError('unknown_time_zone', `TZID ${timeZone} is not defined`);
  }
}

/** An event is due at its start, unless it lasts for days: then it is a window, and due at its end. */
function getDueDateAndTime(
  { item, startDate, endDate }: Occurrence,
  timeZone: string,
): Pick<CourseEvent, 'dueDate' | 'dueTime'> {
  const isWindow = (endDate.toUnixTime() - startDate.toUnixTime()) * 1000 >= DAY_MS;
  if (startDate.isDate) {
    // The end of an all-day event is exclusive.
    return {
      dueDate: isWindow ? addDays(endDate.toString().slice(0, 10), -1) : startDate.toString(),
      dueTime: null,
    };
  }
  const { date, time } = getLocalDateTime(
    convertToInstant(isWindow ? endDate : startDate, item, timeZone),
    timeZone,
  );
  return { dueDate: date, dueTime: time };
}

function listEvents(calendar: ICAL.Component, { today, timeZone }: ParseContext): CourseEvent[] {
  // Brightspace (D2L) names the course in LOCATION, and Moodle in CATEGORIES.
  const courseProperty = readText(calendar, 'prodid').includes('D2L') ? 'location' : 'categories';
  const components = calendar
    .getAllSubcomponents('vevent')
    .filter((component) => component.hasProperty('dtstart'));
  const componentsByUid = groupBy(components, (component) =>
    (readText(component, 'uid') || readText(component, 'summary')).slice(0, MAX_UID_LENGTH),
  );

  return [...componentsByUid]
    .flatMap(([uid, group]) => listOccurrences(uid, group, today))
    .flatMap((occurrence) => {
      const { component } = occurrence.item;
      const summary = parseSummary(
        readText(component, 'summary'),
        readText(component, courseProperty),
      );
      const isCancelled = readText(component, 'status').toUpperCase() === 'CANCELLED';
      if (!summary) return [];
      const due = getDueDateAndTime(occurrence, timeZone);
      return [{ uid: occurrence.uid, ...summary, ...due, isCancelled }];
    });
}

/** Returns the deadlines of an iCalendar file in date order, in the account's time zone. */
export function parseCalendar(text: string, context: ParseContext): CourseEvent[] {
  const source = text.trim();
  if (source.startsWith('<')) throw new CalendarError('login_required', 'The text is a web page');
  if (!/^BEGIN:VCALENDAR/i.test(source))
    throw new CalendarError('not_a_calendar', 'The text does not start with BEGIN:VCALENDAR');
  try {
    const events = listEvents(ICAL.Component.fromString(source), context);
    return events.sort((left, right) => countDaysBetween(right.dueDate, left.dueDate));
  } catch (error) {
    throw error instanceof CalendarError
      ? error
      : new CalendarError('not_a_calendar', 'The iCalendar text is malformed');
  }
}

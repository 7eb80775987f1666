import type { PermissionRequester } from './permission';

export interface EventDetails {
  title: string;
  notes: string;
  start: string;
  end: string;
}

/** Handles replace lookups by id, because iOS cannot find an event by the id that it reports. */
export interface EventHandle extends EventDetails {
  id: string;
  updateEvent: (details: EventDetails) => Promise<void>;
  deleteEvent: () => Promise<void>;
}

export interface CalendarHandle {
  id: string;
  title: string;
  /** Android lists no events for a calendar that the student has hidden. */
  canListEvents: boolean;
  /** iOS searches at most 4 years from `start`. */
  listEvents: (start: string, end: string) => Promise<EventHandle[]>;
  /** Returns the new event's id. */
  createEvent: (details: EventDetails) => Promise<string>;
  renameCalendar: (title: string) => Promise<void>;
  deleteCalendar: () => Promise<void>;
}

export interface DeviceCalendar extends PermissionRequester {
  /** Returns the writable calendars. */
  listCalendars: () => Promise<CalendarHandle[]>;
  createCalendar: (title: string) => Promise<CalendarHandle>;
}

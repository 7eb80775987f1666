import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export interface CourseEvent {
  /** The event's UID, followed for a recurring event by the occurrence's original start. */
  uid: string;
  title: string;
  /** Empty if the event names no course. */
  courseName: string;
  dueDate: string;
  /** Null for an all-day event. */
  dueTime: string | null;
  isCancelled: boolean;
}

export type CalendarErrorCode =
  | 'invalid_link'
  | 'unreachable'
  | 'dead_link'
  | 'login_required'
  | 'too_large'
  | 'not_a_calendar'
  | 'unknown_time_zone'
  | 'no_events';

/** Device-only: one row for each saved link, whose address is in the secure store, and one for the latest file. */
export const courseCalendars = sqliteTable('courseCalendars', {
  id: text().primaryKey(),
  /** The link's host name, or the file's name. */
  name: text().notNull(),
  events: text({ mode: 'json' }).$type<CourseEvent[]>().notNull(),
  /** The events as they were at the latest review. */
  reviewedEvents: text({ mode: 'json' }).$type<CourseEvent[]>().notNull(),
  /** A null `classId` skips the course. */
  courseMatches: text({ mode: 'json' })
    .$type<{ courseName: string; classId: string | null }[]>()
    .notNull(),
  changeCount: integer().notNull(),
  checkedAt: text().notNull(),
  errorCode: text().$type<CalendarErrorCode>(),
});
export type CourseCalendar = typeof courseCalendars.$inferSelect;

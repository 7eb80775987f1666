import type { ClassRecord } from '../../db/records';
import type { CourseCalendar, CourseEvent } from '../../db/schema/courseCalendars';
import type { Deadline } from '../review/deadline';
import { getEventType } from './eventText.rules';

export type CourseMatches = CourseCalendar['courseMatches'];
type CalendarEvents = Pick<CourseCalendar, 'events' | 'reviewedEvents' | 'courseMatches'>;

/** "2027SP-BIOL110-01" gives " 2027 sp biol 110 01 ". */
function separateWords(text: string): string {
  return ` ${(text.toLowerCase().match(/\d+|\p{L}+/gu) ?? [text]).join(' ')} `;
}

function findClassOfCourse(
  courseName: string,
  classRecords: ClassRecord[],
): ClassRecord | undefined {
  const isInCourseName = (text: string | null): boolean =>
    text !== null && separateWords(courseName).includes(separateWords(text));
  // The longest code first, so that "BIOL 110L" is not taken for "BIOL 110".
  const byCodeLength = [...classRecords].sort(
    (left, right) => (right.code?.length ?? 0) - (left.code?.length ?? 0),
  );
  return (
    byCodeLength.find(({ code }) => isInCourseName(code)) ??
    classRecords.find(({ name }) => isInCourseName(name))
  );
}

/** Lists every course with the student's earlier choice, or else the class that its name suggests. */
export function matchCourses(
  { events, reviewedEvents, courseMatches }: CalendarEvents,
  activeClasses: ClassRecord[],
): CourseMatches {
  const courseNames = new Set([...events, ...reviewedEvents].map((event) => event.courseName));
  return [...courseNames].sort().map((courseName) => {
    const choice = courseMatches.find((match) => match.courseName === courseName);
    const classRecord = choice
      ? activeClasses.find(({ id }) => id === choice.classId)
      : findClassOfCourse(courseName, activeClasses);
    return { courseName, classId: classRecord?.id ?? null };
  });
}

/** Adds the reviewed events that left the calendar, as cancelled. Feeds drop old events, so only future ones count. */
export function listAllEvents(
  { events, reviewedEvents }: CalendarEvents,
  today: string,
): CourseEvent[] {
  const uids = new Set(events.map(({ uid }) => uid));
  const removedEvents = reviewedEvents.filter(
    ({ uid, dueDate }) => !uids.has(uid) && dueDate >= today,
  );
  return [...events, ...removedEvents.map((event) => ({ ...event, isCancelled: true }))];
}

/** The events that were added, moved or cancelled since the latest review, outside skipped courses. */
export function listChangedEvents(calendar: CalendarEvents, today: string): CourseEvent[] {
  const reviewedByUid = new Map(calendar.reviewedEvents.map((event) => [event.uid, event]));
  const skippedCourses = calendar.courseMatches
    .filter(({ classId }) => classId === null)
    .map(({ courseName }) => courseName);
  const getSchedule = (event: CourseEvent | undefined): string | null =>
    !event || event.isCancelled ? null : `${event.dueDate} ${event.dueTime}`;
  return listAllEvents(calendar, today).filter(
    (event) =>
      !skippedCourses.includes(event.courseName) &&
      getSchedule(event) !== getSchedule(reviewedByUid.get(event.uid)),
  );
}

export function convertToDeadlines(
  events: CourseEvent[],
  courseMatches: CourseMatches,
): Deadline[] {
  return events.flatMap(({ uid, title, courseName, dueDate, dueTime, isCancelled }) => {
    const classId = courseMatches.find((match) => match.courseName === courseName)?.classId;
    if (!classId || isCancelled) return [];
    return [
      {
        classId,
        title,
        type: getEventType(title),
        dueDate,
        dueTime,
        weightPct: null,
        flags: [],
        sourceLine: null,
        calendarUid: uid,
      },
    ];
  });
}

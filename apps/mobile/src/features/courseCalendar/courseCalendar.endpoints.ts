import { eq, getTableColumns, ne } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { courseCalendars, type CourseCalendar } from '../../db/schema/courseCalendars';

export const FILE_CALENDAR_ID = 'file';

export type CalendarLink = Omit<CourseCalendar, 'events' | 'reviewedEvents'>;

export function listCalendarLinks(executor: QueryExecutor): Promise<CalendarLink[]> {
  const { events, reviewedEvents, ...columns } = getTableColumns(courseCalendars);
  return executor
    .select(columns)
    .from(courseCalendars)
    .where(ne(courseCalendars.id, FILE_CALENDAR_ID))
    .orderBy(courseCalendars.name);
}

export async function findCourseCalendar(
  executor: QueryExecutor,
  id: string,
): Promise<CourseCalendar | null> {
  const [calendar] = await executor
    .select()
    .from(courseCalendars)
    .where(eq(courseCalendars.id, id));
  return calendar ?? null;
}

export async function updateCourseCalendar(
  executor: QueryExecutor,
  id: string,
  changes: Partial<CourseCalendar>,
): Promise<void> {
  await executor.update(courseCalendars).set(changes).where(eq(courseCalendars.id, id));
}

export const { useListCalendarLinksQuery, useGetCourseCalendarQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listCalendarLinks: build.query(defineLocalQuery([courseCalendars], listCalendarLinks)),
    // A review keeps the first result that it sees, so none may come from an earlier review.
    getCourseCalendar: build.query({
      ...defineLocalQuery([courseCalendars], findCourseCalendar),
      keepUnusedDataFor: 0,
    }),
  }),
});

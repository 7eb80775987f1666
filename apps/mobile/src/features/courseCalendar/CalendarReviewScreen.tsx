import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import type { ClassRecord } from '../../db/records';
import type { CourseCalendar } from '../../db/schema/courseCalendars';
import { useClock } from '../../store/ClockContext';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { DeadlineReview } from '../review/DeadlineReview';
import { updateCourseCalendar, useGetCourseCalendarQuery } from './courseCalendar.endpoints';
import {
  convertToDeadlines,
  listAllEvents,
  listChangedEvents,
  matchCourses,
} from './courseCalendar.rules';
import { CourseMatchStep } from './CourseMatchStep';

interface CalendarReviewProps {
  initialCalendar: CourseCalendar;
  activeClasses: ClassRecord[];
  isLimitedToChanges: boolean;
}

function CalendarReview({
  initialCalendar,
  activeClasses,
  isLimitedToChanges,
}: CalendarReviewProps): ReactNode {
  const { today } = useClock();
  // A check that finishes during the review must not mark events as reviewed that were never shown.
  const [calendar] = useState(initialCalendar);
  const events = isLimitedToChanges
    ? listChangedEvents(calendar, today)
    : listAllEvents(calendar, today);
  const hasNewCourse = events.some(
    ({ courseName }) => !calendar.courseMatches.some((match) => match.courseName === courseName),
  );
  const [courseMatches, setCourseMatches] = useState(
    isLimitedToChanges && !hasNewCourse ? matchCourses(calendar, activeClasses) : null,
  );
  if (!courseMatches)
    return (
      <CourseMatchStep
        calendar={calendar}
        activeClasses={activeClasses}
        onDone={setCourseMatches}
      />
    );

  const eventsByUid = new Map(events.map((event) => [event.uid, event]));
  return (
    <DeadlineReview
      source="calendar"
      sourceName={calendar.name}
      classIds={courseMatches.flatMap(({ classId }) => classId ?? [])}
      deadlines={convertToDeadlines(calendar.events, courseMatches)}
      isOffered={({ calendarUid }) => eventsByUid.has(calendarUid ?? '')}
      isRemovable={({ calendarUid }) => eventsByUid.get(calendarUid ?? '')?.isCancelled ?? false}
      markReviewed={({ executor }) =>
        updateCourseCalendar(executor, calendar.id, {
          reviewedEvents: calendar.events,
          courseMatches,
          changeCount: 0,
        })
      }
      unmarkReviewed={({ executor }) =>
        updateCourseCalendar(executor, calendar.id, {
          reviewedEvents: calendar.reviewedEvents,
          courseMatches: calendar.courseMatches,
          changeCount: calendar.changeCount,
        })
      }
    />
  );
}

/** `scope=changes` offers only what changed since the latest review. */
export function CalendarReviewScreen(): ReactNode {
  const { calendarId, scope } = useLocalSearchParams<{ calendarId: string; scope?: string }>();
  const calendarQuery = useGetCourseCalendarQuery(calendarId);
  const classesQuery = useListClassesQuery();
  if (!calendarQuery.data) return <QueryFallbackScreen query={calendarQuery} />;
  if (!classesQuery.data) return <QueryFallbackScreen query={classesQuery} />;
  return (
    <CalendarReview
      initialCalendar={calendarQuery.data}
      activeClasses={classesQuery.data.filter(({ isActive }) => isActive)}
      isLimitedToChanges={scope === 'changes'}
    />
  );
}

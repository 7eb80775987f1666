import { useMemo } from 'react';
import { useClock } from '../../store/ClockContext';
import { useStudyPlan } from '../studyPlan/StudyPlanProvider';
import { useGetCalendarRecordsQuery, type CalendarRequest } from './calendar.endpoints';
import { groupEntriesByDate, type CalendarEntry, type CalendarRecords } from './calendar.rules';

interface CalendarEntries {
  /** Holds the previous request's entries while `isLoading`. */
  entriesByDate: Map<string, CalendarEntry[]>;
  isLoading: boolean;
  query: { data?: CalendarRecords; error?: unknown; refetch: () => unknown };
}

export function useCalendarEntries(request: CalendarRequest): CalendarEntries {
  const { timeZone } = useClock();
  const { blocks } = useStudyPlan();
  const query = useGetCalendarRecordsQuery({ ...request, timeZone });
  const records = query.data;
  const entriesByDate = useMemo(
    () =>
      records ? groupEntriesByDate(records, blocks, timeZone) : new Map<string, CalendarEntry[]>(),
    [blocks, records, timeZone],
  );
  return { entriesByDate, isLoading: query.currentData === undefined, query };
}

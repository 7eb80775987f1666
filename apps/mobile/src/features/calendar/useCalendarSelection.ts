import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useClock } from '../../store/ClockContext';
import type { BacklogGroup } from './calendar.endpoints';
import {
  CALENDAR_VIEWS,
  type CalendarEntry,
  type CalendarView,
  type DateRange,
} from './calendar.rules';
import { parseDateParam } from './parseDateParam';

export interface CalendarSelection {
  view: CalendarView;
  date: string;
  /** Null means every class. */
  classId: string | null;
  /** What the agenda lists in place of the days from `date`. */
  backlogGroup: BacklogGroup | null;
}

export interface CalendarViewProps {
  selection: CalendarSelection;
  onSelect: (changes: Partial<CalendarSelection>) => void;
}

export interface CalendarGridProps extends CalendarViewProps {
  range: DateRange;
  entriesByDate: Map<string, CalendarEntry[]>;
}

type CalendarParams = { date?: string; view?: string; group?: string };

/** Without a `date`, the selection follows today, also past midnight. */
type StoredSelection = Omit<CalendarSelection, 'date'> & { date?: string };

function parseParams({ date, view, group }: CalendarParams): StoredSelection {
  return {
    view: CALENDAR_VIEWS.find((name) => name === view) ?? 'month',
    date: parseDateParam(date),
    classId: null,
    backlogGroup: group === 'overdue' ? group : null,
  };
}

/** Applies the route's params whenever they arrive, and then clears them, so that the same link works again. */
export function useCalendarSelection(): [CalendarSelection, CalendarViewProps['onSelect']] {
  const { today } = useClock();
  const navigation = useNavigation<{ setParams: (params: CalendarParams) => void }>();
  const params = useLocalSearchParams<CalendarParams>();
  const paramsKey = [params.date, params.view, params.group].join('');
  const [appliedParamsKey, setAppliedParamsKey] = useState(paramsKey);
  const [selection, setSelection] = useState(() => parseParams(params));

  if (paramsKey !== appliedParamsKey) {
    setAppliedParamsKey(paramsKey);
    if (paramsKey) setSelection(parseParams(params));
  } else if (selection.date === today) {
    setSelection({ ...selection, date: undefined });
  }

  useEffect(() => {
    if (paramsKey) navigation.setParams({ date: undefined, view: undefined, group: undefined });
  }, [navigation, paramsKey]);

  const updateSelection = useCallback(
    (changes: Partial<CalendarSelection>) =>
      setSelection((current) => ({ ...current, ...changes })),
    [],
  );
  return [{ ...selection, date: selection.date ?? today }, updateSelection];
}

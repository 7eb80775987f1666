import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryFallback } from '../../components/QueryFallback';
import { useClock } from '../../store/ClockContext';
import { BacklogChips } from './BacklogChips';
import { formatDayHeading } from './dayLabels';
import { EntryRow } from './EntryRow';
import { useCalendarEntries } from './useCalendarEntries';
import type { CalendarViewProps } from './useCalendarSelection';

const INITIAL_ITEM_COUNT = 60;
/** The latest date that the server accepts. */
const MAX_DATE = '2999-12-31';

interface AgendaViewProps extends CalendarViewProps {
  /** Called with the date that the list has scrolled to. */
  onTopDateChange: (date: string) => void;
  onAddItem: () => void;
}

/** Lists every day with an entry, from the selected date on. */
export function AgendaView({
  selection,
  onSelect,
  onTopDateChange,
  onAddItem,
}: AgendaViewProps): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const [maxItemCount, setMaxItemCount] = useState(INITIAL_ITEM_COUNT);
  const { entriesByDate, query } = useCalendarEntries({
    startDate: selection.date,
    endDate: MAX_DATE,
    classId: selection.classId,
    maxItemCount,
  });
  const sections = useMemo(
    () =>
      [...entriesByDate].map(([date, rows]) => ({
        key: date,
        title: formatDayHeading(date, clock),
        rows,
      })),
    [clock, entriesByDate],
  );
  if (!query.data) return <QueryFallback query={query} />;

  function loadNextPage(): void {
    if (query.data?.items.length === maxItemCount) setMaxItemCount(maxItemCount * 2);
  }

  return (
    <GroupedList
      sections={sections}
      renderRow={(entry) => <EntryRow entry={entry} />}
      onEndReached={loadNextPage}
      // The first section can be later than the selected date, from which paging must continue.
      onTopSectionChange={(date) =>
        onTopDateChange(date === sections[0]?.key ? selection.date : date)
      }
      ListHeaderComponent={<BacklogChips selection={selection} onSelect={onSelect} />}
      ListEmptyComponent={
        <EmptyState
          title={t('calendar.emptyAgenda.title')}
          message={t('calendar.emptyAgenda.message')}
          action={{ label: t('calendar.emptyAgenda.action'), icon: Plus, onPress: onAddItem }}
        />
      }
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryFallback } from '../../components/QueryFallback';
import type { Item } from '../../db/records';
import { useClock } from '../../store/ClockContext';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { buildItemSection } from '../items/buildItemSection';
import { ItemRow } from '../items/ItemRow';
import { useMarkAllDone } from '../items/useMarkAllDone';
import { usePausableValue } from '../items/usePausableValue';
import { BacklogChips } from './BacklogChips';
import { useListBacklogItemsQuery, type BacklogGroup } from './calendar.endpoints';
import type { CalendarViewProps } from './useCalendarSelection';

export function BacklogView({
  group,
  selection,
  onSelect,
}: CalendarViewProps & { group: BacklogGroup }): ReactNode {
  const { t } = useTranslation();
  const { now } = useClock();
  const { data: classRecords } = useListClassesQuery();
  const query = useListBacklogItemsQuery({ group, now, classId: selection.classId });
  const [items, pauseUpdates] = usePausableValue(query.data);
  const markAllDone = useMarkAllDone();
  if (!items) return <QueryFallback query={query} />;

  function renderItem(item: Item): ReactNode {
    const classRecord = classRecords?.find(({ id }) => id === item.classId);
    return classRecord && <ItemRow item={item} classRecord={classRecord} onToggle={pauseUpdates} />;
  }

  return (
    <GroupedList
      sections={[buildItemSection({ name: group, items }, markAllDone)]}
      renderRow={renderItem}
      ListHeaderComponent={<BacklogChips selection={selection} onSelect={onSelect} />}
      ListEmptyComponent={
        <EmptyState
          isInline
          pose="celebrating"
          title={t(`calendar.backlog.${group}.empty`)}
          action={{
            label: t('calendar.backlog.close'),
            variant: 'secondary',
            onPress: () => onSelect({ backlogGroup: null }),
          }}
        />
      }
    />
  );
}

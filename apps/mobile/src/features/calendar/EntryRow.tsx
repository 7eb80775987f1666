import { router } from 'expo-router';
import School from 'lucide-react-native/icons/school';
import { memo, type ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { ItemRow } from '../items/ItemRow';
import { StudyBlockRow } from '../studyPlan/StudyBlockRow';
import type { CalendarEntry } from './calendar.rules';

interface EntryRowProps {
  entry: CalendarEntry;
  /** For a deadline that is not listed under its day's heading. */
  isDateShown?: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, isDateShown }: EntryRowProps): ReactNode {
  const { formatTimeRange } = useClock();
  const { classRecord } = entry;
  if (entry.kind === 'block') return <StudyBlockRow block={entry.block} />;
  if (entry.kind === 'item')
    return (
      <ItemRow
        item={entry.item}
        classRecord={classRecord}
        omittedDetail={isDateShown ? undefined : 'date'}
      />
    );

  return (
    <ListRow
      title={classRecord.name}
      subtitle={joinDetails(classRecord.code, formatTimeRange(entry.time, entry.endTime))}
      leading={<IconTile icon={School} color={classRecord.color} />}
      onPress={() => router.navigate(`/class/${classRecord.id}`)}
    />
  );
});

import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useClock } from '../../store/ClockContext';
import { useTabQueryOptions } from '../../store/tabVisibility';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { MasteryList } from './MasteryList';
import {
  useCountStreakDaysQuery,
  useListStudyTopicsQuery,
  useListWeekMinutesQuery,
} from './progress.endpoints';
import { WeekMinutesCard } from './WeekMinutesCard';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone, firstWeekday } = useClock();
  const queryOptions = useTabQueryOptions();
  const { data: streakDays = 0 } = useCountStreakDaysQuery({ today, timeZone }, queryOptions);
  const weeksQuery = useListWeekMinutesQuery({ today, timeZone, firstWeekday }, queryOptions);
  const classesQuery = useListClassesQuery();
  const topicsQuery = useListStudyTopicsQuery(undefined, queryOptions);

  function renderBody(): ReactNode {
    if (!weeksQuery.data) return <QueryFallback query={weeksQuery} />;
    if (!classesQuery.data) return <QueryFallback query={classesQuery} />;
    if (!topicsQuery.data) return <QueryFallback query={topicsQuery} />;
    return (
      <MasteryList
        classRecords={classesQuery.data}
        topics={topicsQuery.data}
        listHeader={<WeekMinutesCard weeks={weeksQuery.data} />}
      />
    );
  }

  const header = (
    <TabHeader title={t('progress.title')}>
      {streakDays > 0 && (
        <Badge icon={Flame} tone="warning" label={t('progress.streak', { count: streakDays })} />
      )}
    </TabHeader>
  );
  return <Screen header={header}>{renderBody()}</Screen>;
}

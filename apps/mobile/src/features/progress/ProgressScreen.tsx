import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { layout } from '../../components/layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useClock } from '../../store/ClockContext';
import { useTabQueryOptions } from '../../store/tabVisibility';
import { NoClassesState } from '../classes/NoClassesState';
import { MasteryList } from './MasteryList';
import { useGetMasteryOverviewQuery } from './progress.endpoints';
import { useCountStreakDaysQuery, useListWeekMinutesQuery } from './studyTime.endpoints';
import { WeekMinutesCard } from './WeekMinutesCard';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone, firstWeekday } = useClock();
  const queryOptions = useTabQueryOptions();
  const { data: streakDays = 0 } = useCountStreakDaysQuery({ today, timeZone }, queryOptions);
  const weeksQuery = useListWeekMinutesQuery({ today, timeZone, firstWeekday }, queryOptions);
  const [selectedClassId, setSelectedClassId] = useState<string | null>(null);
  const overviewQuery = useGetMasteryOverviewQuery(selectedClassId, queryOptions);

  function renderBody(): ReactNode {
    if (!weeksQuery.data) return <QueryFallback query={weeksQuery} />;
    if (overviewQuery.data === undefined) return <QueryFallback query={overviewQuery} />;
    if (overviewQuery.data === null) {
      return (
        <View style={[layout.fill, layout.screenPadding]}>
          <NoClassesState
            title={t('progress.noClasses.title')}
            message={t('progress.noClasses.message')}
          />
        </View>
      );
    }
    return (
      <MasteryList
        overview={overviewQuery.data}
        onSelectClass={setSelectedClassId}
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

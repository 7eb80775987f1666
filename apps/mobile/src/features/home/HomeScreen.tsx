import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { formatDate } from '../../i18n/dateFormat';
import { getLocalDateTime } from '../../lib/time';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import { CalendarChangesBanner } from '../courseCalendar/CalendarChangesBanner';
import { usePausableValue } from '../items/usePausableValue';
import { RecordingBanner } from '../recording/RecordingBanner';
import { RemindersOffBanner } from '../reminders/RemindersOffBanner';
import { TimeZoneBanner } from '../settings/TimeZoneBanner';
import { RejectedChangesBanner } from '../syncProblems/RejectedChangesBanner';
import { TermEndedBanner } from '../terms/TermEndedBanner';
import { formatGreeting } from './greeting';
import { useGetHomeSummaryQuery } from './home.endpoints';
import { HomeSections } from './HomeSections';

function HomeContent(): ReactNode {
  const { now, timeZone } = useClock();
  const { data, error, refetch } = useGetHomeSummaryQuery({ now, timeZone });
  const [summary, pauseUpdates] = usePausableValue(data);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return summary ? <HomeSections summary={summary} onToggle={pauseUpdates} /> : <Skeleton />;
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { now, timeZone } = useClock();
  const { displayName } = useAccount();
  const refreshControl = useSyncRefreshControl();
  const { date, time } = getLocalDateTime(now, timeZone);

  const header = (
    <TabHeader
      overline={formatDate(date, 'EEEE, MMMM d')}
      title={formatGreeting(time, displayName)}
    >
      <IconButton
        icon={Settings}
        label={t('home.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </TabHeader>
  );

  return (
    <ScrollScreen header={header} refreshControl={refreshControl}>
      <RecordingBanner />
      <OfflineBanner />
      <RejectedChangesBanner />
      <CalendarChangesBanner />
      <TimeZoneBanner />
      <TermEndedBanner />
      <RemindersOffBanner />
      <HomeContent />
    </ScrollScreen>
  );
}

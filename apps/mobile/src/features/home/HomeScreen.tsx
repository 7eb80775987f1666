import { memo, type ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { Deferred } from '../../lib/Deferred';
import { useClock } from '../../store/ClockContext';
import { CalendarChangesBanner } from '../courseCalendar/CalendarChangesBanner';
import { usePausableValue } from '../items/usePausableValue';
import { RecordingBanner } from '../recording/RecordingBanner';
import { RemindersOffBanner } from '../reminders/RemindersOffBanner';
import { TimeZoneBanner } from '../settings/TimeZoneBanner';
import { RejectedChangesBanner } from '../syncProblems/RejectedChangesBanner';
import { TermEndedBanner } from '../terms/TermEndedBanner';
import { FirstSyncBanner } from './FirstSyncBanner';
import { useGetHomeSummaryQuery } from './home.endpoints';
import { HomeHeader } from './HomeHeader';
import { HomeSections } from './HomeSections';

/** Each waits for a query or a permission, so none could show in the first frame. */
const AsyncBanners = memo(function AsyncBanners(): ReactNode {
  return (
    <>
      <RecordingBanner />
      <FirstSyncBanner />
      <RejectedChangesBanner />
      <CalendarChangesBanner />
      <TimeZoneBanner />
      <TermEndedBanner />
      <RemindersOffBanner />
    </>
  );
});

export function HomeScreen(): ReactNode {
  const { now, timeZone } = useClock();
  const refreshControl = useSyncRefreshControl();
  const { data, error, refetch } = useGetHomeSummaryQuery({ now, timeZone });
  const [summary, pauseUpdates] = usePausableValue(data);

  function renderContent(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return summary ? <HomeSections summary={summary} onToggle={pauseUpdates} /> : <Skeleton />;
  }

  return (
    <ScrollScreen
      header={<HomeHeader canAddItem={Boolean(summary?.activeClasses.length)} />}
      refreshControl={refreshControl}
    >
      <OfflineBanner />
      <Deferred fallback={null}>
        <AsyncBanners />
      </Deferred>
      {renderContent()}
    </ScrollScreen>
  );
}

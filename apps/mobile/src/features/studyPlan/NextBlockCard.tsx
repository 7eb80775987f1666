import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Skeleton } from '../../components/Skeleton';
import { joinDetails } from '../../i18n/joinDetails';
import { getLocalDateTime } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { getTimerStatus } from './focus/focusTimer.rules';
import { useFocusTimer } from './focus/useFocusTimer';
import { getBlockMinutes } from './studyPlan.rules';
import { useStudyPlan } from './StudyPlanProvider';

const SKELETON_HEIGHTS = [146];

/** Shows the focus timer or today's next block, and `fallback` if there is neither. */
export function NextBlockCard({ fallback }: { fallback: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { now, today, timeZone, formatTime } = useClock();
  const { blocksByDate, isLoading } = useStudyPlan();
  const { timer, startTimer } = useFocusTimer();

  if (timer)
    return (
      <HeroCard
        overline={t(`studyPlan.focus.statuses.${getTimerStatus(timer, Date.parse(now))}`)}
        title={timer.block.title}
        action={{
          label: t('studyPlan.focus.open'),
          icon: Timer,
          onPress: () => router.navigate('/focus'),
        }}
      />
    );
  if (isLoading) return <Skeleton heights={SKELETON_HEIGHTS} />;

  const block = blocksByDate.get(today)?.find(({ status }) => status === 'planned');
  if (!block) return fallback;
  return (
    <HeroCard
      overline={joinDetails(
        t(block.start <= now ? 'studyPlan.now' : 'studyPlan.upNext'),
        formatTime(getLocalDateTime(block.start, timeZone).time),
        t('common.minutes', { minutes: getBlockMinutes(block) }),
      )}
      title={block.title}
      action={{ label: t('studyPlan.start'), icon: Play, onPress: () => startTimer(block) }}
    />
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenFooter, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { formatDuration } from '../../i18n/dateFormat';
import { sumBy } from '../../lib/collections';
import { countDaysBetween } from '../../lib/time';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import { parseDateParam } from '../calendar/parseDateParam';
import { NoClassesState } from '../classes/NoClassesState';
import { DayStrip } from './DayStrip';
import { LockedPlanScreen } from './LockedPlanScreen';
import { OverloadBanner } from './OverloadBanner';
import { PlanDay } from './PlanDay';
import { MAX_DAY_COUNT } from './planner/planStudyBlocks';
import { getBlockMinutes } from './studyPlan.rules';
import { useStudyPlan } from './StudyPlanProvider';

const openAvailability = (): void => router.navigate('/study-plan/hours');

/** The day strip reaches from `today` to the linked date, so a distant one is ignored. */
function parseLinkedDate(text: string | undefined, today: string): string | undefined {
  const date = parseDateParam(text);
  return date && Math.abs(countDaysBetween(today, date)) <= MAX_DAY_COUNT ? date : undefined;
}

function PlanFooter(): ReactNode {
  const { t } = useTranslation();
  const { rebuildPlan } = useStudyPlan();
  const showToast = useShowToast();

  async function rebuildAndConfirm(): Promise<void> {
    await rebuildPlan();
    showToast({ message: t('studyPlan.rebuilt') });
  }

  return (
    <ScreenFooter>
      <Button icon={RefreshCw} label={t('studyPlan.rebuild')} onPress={rebuildAndConfirm} />
    </ScreenFooter>
  );
}

function PlanHeader(): ReactNode {
  const { t } = useTranslation();
  const { hasStudyPlan } = useAccount().limits;
  const plannedBlocks = useStudyPlan().blocks.filter(({ status }) => status === 'planned');
  const duration = formatDuration(sumBy(plannedBlocks, getBlockMinutes));
  const title = (
    <>
      <Typography variant="title" role="heading" numberOfLines={1}>
        {t('studyPlan.title')}
      </Typography>
      {plannedBlocks.length > 0 && (
        <Typography variant="caption" color="textSecondary" style={styles.subtitle}>
          {t('studyPlan.scheduled', { duration })}
        </Typography>
      )}
    </>
  );
  return (
    <ScreenHeader center={title}>
      {hasStudyPlan && (
        <IconButton
          icon={SlidersHorizontal}
          label={t('studyPlan.availability.title')}
          onPress={openAvailability}
        />
      )}
    </ScreenHeader>
  );
}

/** The states in which there is no plan to show. */
function PlanFallback(): ReactNode {
  const { t } = useTranslation();
  const { classes, isLoading, error, rebuildPlan } = useStudyPlan();
  if (error) return <ErrorState error={error} onRetry={rebuildPlan} />;
  if (isLoading) return <Skeleton />;
  if (classes.length === 0) return <NoClassesState />;
  return (
    <EmptyState
      title={t('studyPlan.empty.title')}
      message={t('studyPlan.empty.message')}
      action={{
        label: t('studyPlan.empty.action'),
        icon: Plus,
        onPress: () => router.navigate('/item/new'),
      }}
    />
  );
}

export function StudyPlanScreen(): ReactNode {
  const { hasStudyPlan } = useAccount().limits;
  const { today } = useClock();
  const { blocks, overloads, error } = useStudyPlan();
  const params = useLocalSearchParams<{ date?: string; blockId?: string }>();
  const [selectedDate = today, setSelectedDate] = useState(() =>
    parseLinkedDate(params.date, today),
  );

  if (!hasStudyPlan) return <LockedPlanScreen />;
  if (error || (blocks.length === 0 && overloads.length === 0))
    return (
      <ScrollScreen header={<PlanHeader />}>
        <PlanFallback />
      </ScrollScreen>
    );
  return (
    <Screen header={<PlanHeader />}>
      {overloads.length > 0 && (
        <View style={styles.banner}>
          <OverloadBanner onAddHours={openAvailability} />
        </View>
      )}
      <DayStrip selectedDate={selectedDate} onSelect={setSelectedDate} />
      <PlanDay date={selectedDate} initialBlockId={params.blockId} />
      <PlanFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -2 },
  banner: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
});

import { router, Stack } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ButtonPair } from '../../../components/ButtonPair';
import { useAskConfirmation } from '../../../components/ConfirmProvider';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { ScrollScreen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useShowToast } from '../../../components/ToastProvider';
import { Typography } from '../../../components/Typography';
import { formatDuration } from '../../../i18n/dateFormat';
import { goBack } from '../../../lib/navigation';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/tokens';
import { getClassLabel } from '../../classes/classes.rules';
import { getBlockMinutes } from '../studyPlan.rules';
import { useBlockTopics } from '../useBlockTopics';
import { WeakTopicsCard } from '../WeakTopicsCard';
import {
  extendTimer,
  EXTENSION_MINUTES,
  getLoggedInterval,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
  type FocusTimer,
} from './focusTimer.rules';
import { TimerDial } from './TimerDial';
import { useFocusTimer } from './useFocusTimer';

const TICK_MS = 500;
const TIMER_ACTIONS = {
  running: { name: 'pause', icon: Pause, change: pauseTimer },
  paused: { name: 'resume', icon: Play, change: resumeTimer },
  ended: { name: 'extend', icon: Plus, change: extendTimer },
} as const;

function ActiveTimer({ timer }: { timer: FocusTimer }): ReactNode {
  const { t } = useTranslation();
  const { getCurrentTime, playHaptic } = useServices();
  const { updateTimer, finishTimer } = useFocusTimer();
  const listTopics = useBlockTopics();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const [nowMs, setNowMs] = useState(() => getCurrentTime().getTime());
  const { block } = timer;
  const status = getTimerStatus(timer, nowMs);
  const action = TIMER_ACTIONS[status];

  useEffect(() => {
    const interval = setInterval(() => setNowMs(getCurrentTime().getTime()), TICK_MS);
    return () => clearInterval(interval);
  }, [getCurrentTime]);

  useEffect(() => {
    if (status === 'ended') playHaptic('success');
  }, [playHaptic, status]);

  async function logMinutes(): Promise<void> {
    const interval = getLoggedInterval(timer, getCurrentTime().getTime());
    if (!(await finishTimer())) return;
    playHaptic('success');
    const message = interval
      ? t('studyPlan.block.markedDone', { duration: formatDuration(getBlockMinutes(interval)) })
      : t('studyPlan.focus.tooShort');
    showToast({ message });
    goBack();
  }

  async function discardTimer(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('studyPlan.focus.discard.title'),
      message: t('studyPlan.focus.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await updateTimer(() => null))) goBack();
  }

  const header = (
    <ScreenHeader title={t('studyPlan.focus.title')} closeIcon={ChevronDown}>
      <IconButton icon={Trash} label={t('studyPlan.focus.discard.action')} onPress={discardTimer} />
    </ScreenHeader>
  );
  const footer = (
    <ButtonPair
      secondary={{
        label: t(`studyPlan.focus.${action.name}`, { minutes: EXTENSION_MINUTES }),
        icon: action.icon,
        onPress: () => updateTimer(action.change),
      }}
      primary={{ label: t('studyPlan.focus.finish'), icon: Check, onPress: logMinutes }}
    />
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <View style={styles.timer}>
        <View style={[layout.center, layout.tightStack]}>
          <Badge label={getClassLabel(block.classRecord)} color={block.classRecord.color} />
          <Typography variant="title" isCentered numberOfLines={3}>
            {block.title}
          </Typography>
        </View>
        <TimerDial timer={timer} nowMs={nowMs} />
        <Typography variant="caption" color="textSecondary" isCentered>
          {t(`studyPlan.focus.hints.${status}`)}
        </Typography>
      </View>
      <WeakTopicsCard classId={block.classId} topics={listTopics(block)} />
    </ScrollScreen>
  );
}

function NoTimer({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('studyPlan.focus.title')} closeIcon={ChevronDown} />}
    >
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          title={t('studyPlan.focus.empty.title')}
          message={t('studyPlan.focus.empty.message')}
          action={{
            label: t('studyPlan.focus.empty.action'),
            onPress: () => router.replace('/study-plan'),
          }}
        />
      )}
    </ScrollScreen>
  );
}

export function FocusScreen(): ReactNode {
  const { timer } = useFocusTimer();
  // A finished timer stays visible while the screen slides away.
  const [visibleTimer, setVisibleTimer] = useState(timer);
  if (timer && timer !== visibleTimer) setVisibleTimer(timer);
  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      {visibleTimer ? (
        <ActiveTimer timer={visibleTimer} />
      ) : (
        <NoTimer isLoading={timer === undefined} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});

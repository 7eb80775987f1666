import { router, usePathname } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mic from 'lucide-react-native/icons/mic';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { createThemedStyles, useColors } from '../../theme/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { formatTimestamp } from '../materials/formatLocation';
import { useIsCapturing, useLiveValue } from './RecorderContext';
import { useGetUnsavedRecordingQuery } from './recording.endpoints';

function RecordingBar({ topInset }: { topInset: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { data: recording } = useGetUnsavedRecordingQuery();
  const elapsedSec = useLiveValue((status) => Math.floor(status.elapsedSec)) ?? 0;
  const isInterrupted = useLiveValue((status) => status.isInterrupted);
  const stateLabel = t(
    isInterrupted ? 'recording.states.interrupted' : 'recording.states.recording',
  );
  return (
    <Tappable
      label={t('recording.returnLabel', { state: stateLabel })}
      onPress={() => recording && router.navigate(`/class/${recording.classId}/record`)}
      style={[styles.bar, { paddingTop: topInset, height: topInset + TOUCH_TARGET_SIZE }]}
    >
      <Mic size={18} color={colors.dangerText} />
      <Typography variant="label" color="dangerText" numberOfLines={1} style={layout.fill}>
        {joinDetails(stateLabel, formatTimestamp(elapsedSec))}
      </Typography>
      <ChevronRight size={20} color={colors.dangerText} />
    </Tappable>
  );
}

/** Shows the way back to a running recorder above every other screen, as part of the top inset. */
export function RecordingBarFrame({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isBarVisible = useIsCapturing() && !pathname.endsWith('/record');
  const screenInsets = useMemo(
    () => (isBarVisible ? { ...insets, top: insets.top + TOUCH_TARGET_SIZE } : insets),
    [insets, isBarVisible],
  );
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isBarVisible && <RecordingBar topInset={insets.top} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    backgroundColor: colors.dangerSoft,
  },
}));

import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { formatDuration } from '../../i18n/dateFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { useAccount } from '../../store/account';
import { SPACING } from '../../theme/tokens';
import { formatTimestamp } from '../materials/formatLocation';
import { LevelMeter } from './LevelMeter';
import { useLiveValue } from './RecorderContext';

const BADGES = {
  idle: { icon: Mic, tone: 'neutral' },
  recording: { icon: Mic, tone: 'danger' },
  paused: { icon: Pause, tone: 'warning' },
  interrupted: { icon: Pause, tone: 'warning' },
} as const;

const NOTICES = {
  idle: { icon: Mic, tone: 'primary' },
  recording: { icon: ShieldCheck, tone: 'success' },
  paused: { icon: ShieldCheck, tone: 'success' },
  interrupted: { icon: PhoneCall, tone: 'warning' },
  foregroundOnly: { icon: TriangleAlert, tone: 'warning' },
  noTranscription: { icon: CaptionsOff, tone: 'warning' },
} as const;

export type RecorderState = keyof typeof BADGES;

function Notice({ name }: { name: keyof typeof NOTICES }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      {...NOTICES[name]}
      title={t(`recording.notices.${name}.title`)}
      message={t(`recording.notices.${name}.message`)}
    />
  );
}

/** Fredoka has no tabular figures, so each digit gets a fixed width. */
function ElapsedTime({
  elapsedSec,
  fontSize,
}: {
  elapsedSec: number;
  fontSize: number;
}): ReactNode {
  const timestamp = formatTimestamp(elapsedSec);
  return (
    <View accessible role="timer" aria-label={timestamp} style={styles.digits}>
      {[...timestamp].map((character, index) => (
        <Typography
          key={index}
          variant="display"
          isCentered
          allowFontScaling={false}
          style={{
            fontSize,
            lineHeight: fontSize * 1.2,
            minWidth: character === ':' ? 0 : fontSize * 0.58,
          }}
        >
          {character}
        </Typography>
      ))}
    </View>
  );
}

interface RecorderPanelProps {
  state: RecorderState;
  className: string;
  /** The duration of the finished parts. */
  storedSec: number;
}

export function RecorderPanel({ state, className, storedSec }: RecorderPanelProps): ReactNode {
  const { t } = useTranslation();
  const { limits, capabilities } = useAccount();
  const isCompact = useIsCompactScreen();
  const elapsedSec = useLiveValue((status) => Math.floor(status.elapsedSec)) ?? storedSec;
  const canRunInBackground = useLiveValue((status) => status.canRunInBackground);
  const duration = formatDuration(
    Math.max(0, Math.floor((limits.maxRecordingSec - elapsedSec) / 60)),
  );
  const isIdle = state === 'idle';
  return (
    <View style={[styles.panel, isCompact && layout.stack]}>
      <View style={[layout.center, layout.tightStack]}>
        <Badge {...BADGES[state]} label={joinDetails(t(`recording.states.${state}`), className)} />
        <ElapsedTime elapsedSec={elapsedSec} fontSize={isCompact ? 60 : 80} />
        <Typography variant="caption" color="textSecondary">
          {t(isIdle ? 'recording.limit' : 'recording.remaining', { duration })}
        </Typography>
      </View>
      {!(isIdle && isCompact) && (
        <LevelMeter height={isCompact ? 48 : 104} isActive={state === 'recording'} />
      )}
      <View style={layout.stack}>
        <Notice name={state === 'recording' && !canRunInBackground ? 'foregroundOnly' : state} />
        {isIdle && !capabilities.transcription && <Notice name="noTranscription" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl + SPACING.sm },
  digits: { flexDirection: 'row' },
});

import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Typography } from '../../../components/Typography';
import { useColors } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { formatTimestamp } from '../formatLocation';
import type { RecordingPlayback } from './useRecordingPlayback';

const SKIP_SEC = 15;

interface PlayerBarProps {
  playback: RecordingPlayback;
  onSeek?: (positionSec: number) => void;
}

export function PlayerBar({ playback, onSeek }: PlayerBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { state, positionSec, durationSec, playFrom, pause } = playback;

  function seekTo(targetSec: number): void {
    playFrom(targetSec);
    onSeek?.(targetSec);
  }

  const mainButton =
    state === 'paused'
      ? { icon: Play, label: t('materials.player.play'), onPress: () => playFrom(positionSec) }
      : { icon: Pause, label: t('materials.player.pause'), onPress: pause };
  return (
    <Card style={styles.card}>
      <Slider
        accessibilityLabel={t('materials.player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        value={positionSec}
        maximumValue={durationSec}
        onSlidingStart={pause}
        onSlidingComplete={seekTo}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={layout.row}>
        <Typography variant="caption" color="textSecondary" style={layout.fill}>
          {state === 'loading' ? t('common.loading') : formatTimestamp(positionSec)}
        </Typography>
        <IconButton
          icon={RotateCcw}
          variant="plain"
          label={t('materials.player.rewind', { seconds: SKIP_SEC })}
          onPress={() => seekTo(Math.max(0, positionSec - SKIP_SEC))}
        />
        <IconButton variant="primary" {...mainButton} />
        <IconButton
          icon={RotateCw}
          variant="plain"
          label={t('materials.player.forward', { seconds: SKIP_SEC })}
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
        <Typography variant="caption" color="textSecondary" style={styles.duration}>
          {formatTimestamp(durationSec)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  slider: { height: 36 },
  duration: { flex: 1, textAlign: 'right' },
});

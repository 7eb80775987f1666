import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../theme/theme';
import { RADIUS, TONES, type Tone } from '../theme/tokens';

const TRACK_ON_COLOR = 'rgba(0, 0, 0, 0.2)';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** "onColor" is for use on a ColorCard. */
  tone?: Tone | 'onColor';
}

export function ProgressBar({ label, value, tone = 'primary' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percentage = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  const [trackColor, fillColor] =
    tone === 'onColor'
      ? [TRACK_ON_COLOR, colors.onPrimary]
      : [colors.surfaceMuted, colors[TONES[tone].accent]];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: fillColor }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.full, overflow: 'hidden' },
});

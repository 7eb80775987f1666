import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { layout } from './layout';

const DEFAULT_HEIGHTS = [120, 68, 68, 68];

export function Skeleton({ heights = DEFAULT_HEIGHTS }: { heights?: number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 700 }), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.stack, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: RADIUS.lg, backgroundColor: colors.surfaceMuted },
}));

import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const THUMB_PERCENTAGE = 45;

/** An indeterminate bar, since the server reports no fraction for a generate job. */
export function GeneratingBar(): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ left: `${offset.get()}%` }));
  useEffect(
    () => offset.set(withRepeat(withTiming(100 - THUMB_PERCENTAGE, { duration: 900 }), -1, true)),
    [offset],
  );
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { marginTop: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
  thumb: {
    width: `${THUMB_PERCENTAGE}%`,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));

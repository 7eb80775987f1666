import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { layout } from './layout';
import { ListGroup } from './ListGroup';

/** Most local queries finish sooner, and their skeleton would only flash. */
const APPEARANCE_DELAY_MS = 120;
const PULSE_TIMING = { duration: 700 };
const TITLE_WIDTHS = ['62%', '78%', '54%', '70%'] as const;

function SkeletonRow({ titleWidth }: { titleWidth: DimensionValue }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={[styles.line, { width: titleWidth }]} />
        <View style={[styles.line, styles.subtitle]} />
      </View>
    </View>
  );
}

/** The loading placeholder of a list, or of cards of the given `heights`. */
export function Skeleton({ heights }: { heights?: number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // With reduced motion, the pulse leaves the initial value unchanged.
  const opacity = useSharedValue(useReducedMotion() ? 1 : 0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.55, PULSE_TIMING), -1, true);
    opacity.set(withDelay(APPEARANCE_DELAY_MS, withSequence(withTiming(1), pulse)));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.stack, pulseStyle]}
    >
      {heights ? (
        heights.map((height, index) => <View key={index} style={[styles.card, { height }]} />)
      ) : (
        <ListGroup>
          {TITLE_WIDTHS.map((titleWidth) => (
            <SkeletonRow key={titleWidth} titleWidth={titleWidth} />
          ))}
        </ListGroup>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ surfaceMuted }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: 13, backgroundColor: surfaceMuted },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 14, borderRadius: RADIUS.full, backgroundColor: surfaceMuted },
  subtitle: { width: '40%', height: 10 },
}));

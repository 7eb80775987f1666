import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const HALF_TURN_DEGREES = 180;
const FLIP_TIMING = { duration: 280 };
const CORNER_RADIUS = 28;

interface FaceProps extends PropsWithChildren {
  rotation: SharedValue<number>;
  offsetDegrees: number;
  isVisible: boolean;
}

function Face({ rotation, offsetDegrees, isVisible, children }: FaceProps): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1400 }, { rotateY: `${rotation.get() - offsetDegrees}deg` }],
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, styles.face, !isVisible && styles.hiddenFace, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface FlipCardProps {
  front: ReactNode;
  back: ReactNode;
  isFlipped: boolean;
}

/** Give each card its own `key`, so that the next card starts face up instead of turning back. */
export function FlipCard({ front, back, isFlipped }: FlipCardProps): ReactNode {
  const styles = useStyles();
  const rotation = useSharedValue(0);
  useEffect(
    () => rotation.set(withTiming(isFlipped ? HALF_TURN_DEGREES : 0, FLIP_TIMING)),
    [isFlipped, rotation],
  );
  return (
    <View style={styles.container}>
      <View style={styles.stackEdge} />
      <Face rotation={rotation} offsetDegrees={0} isVisible={!isFlipped}>
        {front}
      </Face>
      {Boolean(back) && (
        <Face rotation={rotation} offsetDegrees={HALF_TURN_DEGREES} isVisible={isFlipped}>
          {back}
        </Face>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    marginHorizontal: SPACING.screen,
    marginTop: SPACING.xs,
    marginBottom: SPACING.lg,
  },
  stackEdge: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: -SPACING.sm,
    height: 2 * CORNER_RADIUS,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.border,
  },
  face: {
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    backfaceVisibility: 'hidden',
  },
  hiddenFace: { pointerEvents: 'none' },
}));

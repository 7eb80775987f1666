import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { layout } from '../../components/layout';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import type { Round } from './round.rules';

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

interface FlipCardProps extends Pick<Round, 'flippedTo'> {
  front: ReactNode;
  back: ReactNode;
}

/** Without `flippedTo`, the front shows at once, so that the next card does not turn past its answer. */
export function FlipCard({ front, back, flippedTo }: FlipCardProps): ReactNode {
  const styles = useStyles();
  const rotation = useSharedValue(0);
  const isFlipped = flippedTo === 'back';
  useLayoutEffect(() => {
    rotation.set(flippedTo ? withTiming(isFlipped ? HALF_TURN_DEGREES : 0, FLIP_TIMING) : 0);
  }, [flippedTo, isFlipped, rotation]);
  return (
    <View style={styles.container}>
      <View style={styles.stackEdge} />
      <Face rotation={rotation} offsetDegrees={0} isVisible={!isFlipped}>
        {front}
      </Face>
      <Face rotation={rotation} offsetDegrees={HALF_TURN_DEGREES} isVisible={isFlipped}>
        <View style={flippedTo ? layout.fill : styles.unrevealed}>{back}</View>
      </Face>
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
  unrevealed: { display: 'none' },
  hiddenFace: { pointerEvents: 'none' },
}));

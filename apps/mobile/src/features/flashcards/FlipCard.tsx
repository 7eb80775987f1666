import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Inert } from '../../components/Inert';
import { Deferred } from '../../lib/Deferred';
import { createThemedStyles } from '../../theme/theme';
import type { Round } from './round.rules';

export const CARD_RADIUS = 28;
const HALF_TURN_DEGREES = 180;
const FLIP_TIMING = { duration: 280 };

interface FaceProps extends PropsWithChildren {
  rotation: SharedValue<number>;
  offsetDegrees: number;
}

function Face({ rotation, offsetDegrees, children }: FaceProps): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const degrees = rotation.get() - offsetDegrees;
    return {
      // `backfaceVisibility` does not apply to a child with its own layer, such as a scroll view.
      opacity: Math.abs(degrees) < HALF_TURN_DEGREES / 2 ? 1 : 0,
      transform: [{ perspective: 1400 }, { rotateY: `${degrees}deg` }],
    };
  });
  return <Animated.View style={[styles.face, animatedStyle]}>{children}</Animated.View>;
}

interface FlipCardProps extends Pick<Round, 'flippedTo'> {
  front: ReactNode;
  back: ReactNode;
}

export function FlipCard({ front, back, flippedTo }: FlipCardProps): ReactNode {
  const rotation = useSharedValue(0);
  const isFlipped = flippedTo === 'back';
  useLayoutEffect(() => {
    rotation.set(flippedTo ? withTiming(isFlipped ? HALF_TURN_DEGREES : 0, FLIP_TIMING) : 0);
  }, [flippedTo, isFlipped, rotation]);
  return (
    <>
      <Inert isInert={isFlipped} style={StyleSheet.absoluteFill}>
        <Deferred>
          <Face rotation={rotation} offsetDegrees={0}>
            {front}
          </Face>
        </Deferred>
      </Inert>
      <Inert isInert={!isFlipped} style={StyleSheet.absoluteFill}>
        <Deferred fallback={null}>
          <Face rotation={rotation} offsetDegrees={HALF_TURN_DEGREES}>
            {back}
          </Face>
        </Deferred>
      </Inert>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: {
    flex: 1,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PageDirection } from './calendar.rules';

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 60;
/** A short flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const FADE_DISTANCE = 320;

interface SwipePagerProps extends Pick<ViewProps, 'style' | 'children'> {
  onPage: (direction: PageDirection) => void;
}

/** Its content follows a horizontal swipe, and returns from the other side as the adjacent page. */
export function SwipePager({ onPage, style, children }: SwipePagerProps): ReactNode {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, hasCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (!hasCompleted || Math.abs(distance) < PAGING_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      const direction = distance < 0 ? 1 : -1;
      scheduleOnRN(onPage, direction);
      offset.set(
        withSequence(withTiming(direction * FADE_DISTANCE, { duration: 0 }), withTiming(0)),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

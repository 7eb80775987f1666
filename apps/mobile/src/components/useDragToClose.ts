import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const CLOSING_DISTANCE = 80;
/** In points a second. */
const CLOSING_VELOCITY = 700;
/** Longer than the closing animation, so the panel returns only if `onClose` kept the sheet open. */
const RETURN_DELAY_MS = 300;

interface DragToClose {
  gesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Moves a panel with a downward drag, and calls `onClose` after a long or fast one. */
export function useDragToClose(onClose: () => void): DragToClose {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isClosing =
        isCompleted && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY);
      if (isClosing) scheduleOnRN(onClose);
      offset.set(withDelay(isClosing ? RETURN_DELAY_MS : 0, withTiming(0)));
    });
  return { gesture, dragStyle };
}

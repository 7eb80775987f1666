import type { ReactNode } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { layout } from './layout';

export const DIVIDER_HEIGHT = 1;
const FRAME_MS = 16;
/** A smaller overflow hides only the content's bottom padding. */
const MIN_BOTTOM_OVERFLOW = SPACING.lg;

type ScrollProps = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'onLayout' | 'onContentSizeChange'
>;

interface ScrollFrameProps {
  /** Renders a vertical scroll view or list with `scrollProps`. */
  children: (scrollProps: ScrollProps) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Draws a divider on each edge of a scroll view that hides content. Scrolling renders nothing again. */
export function ScrollFrame({ children, style = layout.fill }: ScrollFrameProps): ReactNode {
  const styles = useStyles();
  const scrollOffset = useSharedValue(0);
  const frameHeight = useSharedValue(Infinity);
  const contentHeight = useSharedValue(0);
  const topStyle = useAnimatedStyle(() => ({ opacity: scrollOffset.get() > 0 ? 1 : 0 }));
  const bottomStyle = useAnimatedStyle(() => {
    const overflow = contentHeight.get() - frameHeight.get() - scrollOffset.get();
    return { opacity: overflow > MIN_BOTTOM_OVERFLOW ? 1 : 0 };
  });
  return (
    <View style={style}>
      {children({
        onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y),
        scrollEventThrottle: FRAME_MS,
        onLayout: ({ nativeEvent }) => frameHeight.set(nativeEvent.layout.height),
        onContentSizeChange: (_width, height) => contentHeight.set(height),
      })}
      <Animated.View style={[styles.divider, styles.top, topStyle]} />
      <Animated.View style={[styles.divider, styles.bottom, bottomStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DIVIDER_HEIGHT,
    backgroundColor: colors.border,
  },
  top: { top: 0 },
  // Just below the frame, where it coincides with the tab bar's border. A footer leaves room for it.
  bottom: { bottom: -DIVIDER_HEIGHT },
}));

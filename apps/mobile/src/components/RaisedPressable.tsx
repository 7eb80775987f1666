import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../theme/tokens';
import { useTabIndex } from './Inert';
import type { TappableProps } from './Tappable';

const EDGE_HEIGHT = 4;
const PRESS_TIMING = { duration: 60 };

interface RaisedPressableProps extends TappableProps {
  edgeColor: string;
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface above a darker edge, which moves down while it is pressed. */
export function RaisedPressable({
  label,
  edgeColor,
  surfaceStyle,
  style,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactNode {
  const tabIndex = useTabIndex();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      tabIndex={tabIndex}
      {...pressableProps}
      onPressIn={() => offset.set(withTiming(EDGE_HEIGHT, PRESS_TIMING))}
      onPressOut={() => offset.set(withTiming(0, PRESS_TIMING))}
      style={[styles.container, style]}
    >
      <View style={[styles.edge, { backgroundColor: edgeColor }]} />
      <Animated.View style={[styles.surface, surfaceStyle, animatedStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: EDGE_HEIGHT, borderRadius: RADIUS.md },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.md,
  },
  surface: { flexGrow: 1, borderRadius: RADIUS.md, alignItems: 'center', justifyContent: 'center' },
});

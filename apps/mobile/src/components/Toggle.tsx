import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Tappable } from './Tappable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Tappable
      label={label}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: colors.onPrimary },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { TAB_LIST_PROPS } from './tabListProps';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

const SLIDE_TIMING = { duration: 160 };

interface SegmentedControlProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedIndex = options.indexOf(value);
  const segmentWidthPct = 100 / options.length;
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentWidthPct}%` as const, SLIDE_TIMING),
  }));
  return (
    <View style={styles.track}>
      <View {...TAB_LIST_PROPS} style={styles.segments}>
        {selectedIndex >= 0 && (
          <Animated.View style={[styles.thumb, { width: `${segmentWidthPct}%` }, thumbStyle]} />
        )}
        {options.map((option) => (
          <Tappable
            key={option}
            role="tab"
            label={getLabel(option)}
            aria-selected={option === value}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <Typography
              variant="label"
              color={option === value ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {getLabel(option)}
            </Typography>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  segments: { flexDirection: 'row' },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
  },
  thumb: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    borderRadius: RADIUS.md - SPACING.xs,
    backgroundColor: colors.surfaceRaised,
  },
}));

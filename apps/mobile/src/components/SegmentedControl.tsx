import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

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
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="tab"
          label={getLabel(option)}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && styles.selectedSegment]}>
            <Typography
              variant="label"
              color={option === value ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {getLabel(option)}
            </Typography>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.md - SPACING.xs },
  selectedSegment: { backgroundColor: colors.surface },
}));

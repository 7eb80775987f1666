import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme/theme';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Badge, type BadgeProps } from './Badge';
import { Tappable } from './Tappable';

interface ChipProps extends BadgeProps {
  onPress: () => void;
  /** Makes the chip a checkbox. `color` is then the fill of the selected state. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A badge that can be pressed. */
export function Chip({
  onPress,
  isSelected,
  isDisabled,
  color,
  style,
  ...badgeProps
}: ChipProps): ReactNode {
  const colors = useColors();
  const isSelectable = isSelected !== undefined;
  const selectionColor = isSelected ? (color ?? colors.primary) : undefined;
  return (
    <Tappable
      label={badgeProps.label}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Badge
        {...badgeProps}
        color={isSelectable ? selectionColor : color}
        style={[styles.chip, style]}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE, type ColorName } from '../theme/tokens';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  color?: ColorName;
  isDisabled?: boolean;
  isUnderlined?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'primaryText',
  isDisabled,
  isUnderlined,
}: TextButtonProps): ReactNode {
  return (
    <Tappable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.target}>
      <Typography
        variant="label"
        color={isDisabled ? 'textSecondary' : color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});

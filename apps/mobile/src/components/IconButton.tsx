import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createThemedStyles, useColors } from '../theme/theme';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Tappable } from './Tappable';
import type { Action } from './TextButton';

const ICON_COLORS = { outlined: 'text', primary: 'onPrimary', plain: 'textSecondary' } as const;

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon size={20} color={colors[ICON_COLORS[variant]]} />
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
}));

import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { TextButton, type Action } from './TextButton';
import { Typography } from './Typography';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;
const ENTERING_MS = 160;

export interface Toast {
  message: string;
  action?: Action;
}

export type ToastEdge = 'top' | 'bottom';

interface ToastViewProps extends Toast {
  edge: ToastEdge;
  onHide: () => void;
}

export function ToastView({ message, action, edge, onHide }: ToastViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const position =
    edge === 'top'
      ? { top: insets.top + SPACING.sm }
      : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={(edge === 'top' ? FadeInUp : FadeInDown).duration(ENTERING_MS)}
      style={[styles.toast, position, !action && styles.passive]}
    >
      <Typography variant="label" color="background" numberOfLines={3} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <TextButton label={action.label} color="background" isUnderlined onPress={runAction} />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
  // Like a system toast, it does not block scrolling or taps.
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
}));

import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../lib/useRequiredContext';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { TextButton, type Action } from './TextButton';
import { Typography } from './Typography';

const VISIBLE_MS = 5000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  action?: Action;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}

function ToastView({
  toast,
  setToast,
}: {
  toast: Toast;
  setToast: (toast: null) => void;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function runAction(): void {
    setToast(null);
    toast.action?.onPress();
  }

  return (
    <View
      role="status"
      style={[styles.toast, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      <Typography variant="label" color="background" numberOfLines={3} style={styles.message}>
        {toast.message}
      </Typography>
      {toast.action && (
        <TextButton
          label={toast.action.label}
          color="background"
          isUnderlined
          onPress={runAction}
        />
      )}
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} setToast={setToast} />}
    </ToastContext>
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
  message: { flex: 1, paddingVertical: 14 },
}));

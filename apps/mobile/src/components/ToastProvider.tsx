import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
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

interface ToastState {
  toast: Toast | null;
  hideToast: () => void;
  topOutletId: string | undefined;
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

interface ToastOutletProps {
  edge: 'top' | 'bottom';
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

function ToastView({
  toast,
  edge,
  onHide,
}: ToastOutletProps & { toast: Toast; onHide: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const position =
    edge === 'top'
      ? { top: insets.top + SPACING.sm }
      : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };

  function runAction(): void {
    onHide();
    toast.action?.onPress();
  }

  return (
    <View role="status" style={[styles.toast, position]}>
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

/** A modal covers the app's views, so each has its own outlet. The one mounted last shows the toast. */
export function ToastOutlet({ edge }: ToastOutletProps): ReactNode {
  const outletId = useId();
  const { toast, hideToast, topOutletId, setOutletIds } = useRequiredContext(
    ToastStateContext,
    'ToastStateContext',
  );

  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  if (!toast || outletId !== topOutletId) return null;
  return <ToastView toast={toast} edge={edge} onHide={hideToast} />;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const hideToast = (): void => setToast(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={{ toast, hideToast, topOutletId: outletIds.at(-1), setOutletIds }}>
        {children}
        <ToastOutlet edge="bottom" />
      </ToastStateContext>
    </ShowToastContext>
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

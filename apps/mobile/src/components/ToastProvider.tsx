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
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '../lib/useRequiredContext';
import { useServices } from '../services/ServicesContext';
import { ToastView, type Toast, type ToastEdge } from './ToastView';

const VISIBLE_MS = 5000;
/** Leaves time to move the screen reader's focus to the toast's action. */
const SCREEN_READER_VISIBLE_MS = 30_000;

interface ToastState {
  toast: Toast | null;
  hideToast: () => void;
  topOutletId: string | undefined;
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

/** A modal covers the app's views, so each has its own outlet. The one mounted last shows the toast. */
export function ToastOutlet({ edge }: { edge: ToastEdge }): ReactNode {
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
  return <ToastView {...toast} edge={edge} onHide={hideToast} />;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { isScreenReaderEnabled } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const hideToast = (): void => setToast(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const pendingTimer = isScreenReaderEnabled().then((isEnabled) =>
      setTimeout(hideToast, isEnabled && toast.action ? SCREEN_READER_VISIBLE_MS : VISIBLE_MS),
    );
    return () => void pendingTimer.then(clearTimeout);
  }, [isScreenReaderEnabled, toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={{ toast, hideToast, topOutletId: outletIds.at(-1), setOutletIds }}>
        {children}
        <ToastOutlet edge="bottom" />
      </ToastStateContext>
    </ShowToastContext>
  );
}

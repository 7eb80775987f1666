import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../lib/useRequiredContext';
import type { AuthState, SessionManager } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useAuthState(): AuthState {
  const { state } = useSessionManager();
  return useSyncExternalStore(state.subscribe, state.get);
}

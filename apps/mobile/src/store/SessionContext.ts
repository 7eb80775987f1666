import { createContext } from 'react';
import { useSelector } from 'react-redux';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { Session } from './session';
import type { StoreState } from './store';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export const useStoreSelector = useSelector.withTypes<StoreState>();

/** False while the device is offline or the server is unreachable. */
export function useIsOnline(): boolean {
  return useStoreSelector(
    ({ connection }) => connection.isDeviceOnline && !connection.hasSyncFailed,
  );
}

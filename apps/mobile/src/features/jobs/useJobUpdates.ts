import { useEffect } from 'react';
import { useSession } from '../../store/SessionContext';
import { startJobPolling } from './jobPolling';

/** Pulls the results of the server's jobs when a push arrives, and by polling, since a push may not. */
export function useJobUpdates(): void {
  const session = useSession();
  useEffect(() => startJobPolling(session), [session]);
  useEffect(() => {
    const { push } = session.services;
    void push.register();
    return push.onJobDone(() => void session.syncNow());
  }, [session]);
}

import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSessionManager } from '../src/features/auth/SessionManagerContext';
import { useServices } from '../src/services/ServicesContext';

/** Lets the end-to-end tests reach the fakes, start a session and navigate. */
export function useTestControls(): void {
  const services = useServices();
  const sessionManager = useSessionManager();
  useEffect(() => {
    Object.assign(globalThis, { testControls: { services, sessionManager, router } });
  }, [services, sessionManager]);
}

import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSessionManager } from '../src/features/auth/SessionManagerContext';
import { useServices } from '../src/services/ServicesContext';
import { useAppearance } from '../src/theme/theme';

/** Lets the end-to-end tests reach the fakes, start a session, navigate and set the theme. */
export function useTestControls(): void {
  const services = useServices();
  const sessionManager = useSessionManager();
  const setTheme = useAppearance().setPreference;
  useEffect(() => {
    Object.assign(globalThis, { testControls: { services, sessionManager, router, setTheme } });
  }, [services, sessionManager, setTheme]);
}

import { Mutex } from 'async-mutex';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { ToastProvider } from '../components/ToastProvider';
import { ModalLockContext } from '../components/useModalLock';
import { createSessionManager, type SessionManager } from '../features/auth/sessionManager';
import { SessionManagerContext } from '../features/auth/SessionManagerContext';
import { i18n } from '../i18n/i18n';
import type { Observable } from '../lib/observable';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { AppearanceProvider, loadThemePreference } from '../theme/AppearanceProvider';
import type { ThemePreference } from '../theme/theme';
import { prefetchHome } from './prefetchHome';
import { SESSION_CLEANUP } from './sessionCleanup';

interface AppState {
  services: Services;
  sessionManager: SessionManager;
  themePreference: Observable<ThemePreference>;
}

export async function loadAppState(services: Services): Promise<AppState> {
  const [sessionManager, themePreference] = await Promise.all([
    createSessionManager(services, SESSION_CLEANUP),
    loadThemePreference(),
  ]);
  const { session } = sessionManager.state.get();
  if (session) await prefetchHome(session);
  return { services, sessionManager, themePreference };
}

export function AppProviders({
  services,
  sessionManager,
  themePreference,
  children,
}: PropsWithChildren<AppState>): ReactNode {
  const [modalLock] = useState(() => new Mutex());
  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <I18nextProvider i18n={i18n}>
          <AppearanceProvider themePreference={themePreference}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <ToastProvider>
                    <ModalLockContext value={modalLock}>
                      <ConfirmProvider>{children}</ConfirmProvider>
                    </ModalLockContext>
                  </ToastProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </AppearanceProvider>
        </I18nextProvider>
      </SessionManagerContext>
    </ServicesContext>
  );
}

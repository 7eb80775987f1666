import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { Services } from '../services/services';
import { FONT_ASSETS } from '../theme/fontAssets';
import { AppProviders, loadAppState } from './AppProviders';
import { CrashScreen } from './CrashScreen';

const routeContext = require.context('../../app', true, /\.tsx$/);

/** Starts the app with an entry point's services. `Overlay` renders above every screen. */
export function registerApp(
  createServices: () => Promise<Services>,
  Overlay?: ComponentType,
): void {
  async function loadApp(): Promise<ReactNode> {
    try {
      const [appState] = await Promise.all([
        createServices().then(loadAppState),
        loadAsync(FONT_ASSETS),
      ]);
      return (
        <AppProviders {...appState}>
          <ExpoRoot context={routeContext} />
          {Overlay && <Overlay />}
        </AppProviders>
      );
    } catch (error) {
      console.error('The app failed to start', error);
      return <CrashScreen />;
    }
  }

  void preventAutoHideAsync();
  const loadedApp = loadApp();

  registerRootComponent(function Root() {
    const [app, setApp] = useState<ReactNode>(null);
    useEffect(() => void loadedApp.then(setApp), []);
    useEffect(() => {
      if (app) hide();
    }, [app]);
    return app;
  });
}

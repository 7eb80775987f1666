import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType } from 'react';
import type { Services } from '../services/services';
import { FONT_ASSETS } from '../theme/fontAssets';
import { AppProviders, loadAppState, type AppState } from './AppProviders';
import { CrashScreen } from './CrashScreen';
import { PlatformProviders } from './PlatformProviders';

const routeContext = require.context('../../app', true, /\.tsx$/);

/** Starts the app with an entry point's services. `Overlay` renders above every screen. */
export function registerApp(
  createServices: () => Promise<Services>,
  Overlay?: ComponentType,
): void {
  async function loadApp(): Promise<AppState | 'failed'> {
    try {
      const [appState] = await Promise.all([
        createServices().then(loadAppState),
        loadAsync(FONT_ASSETS),
      ]);
      return appState;
    } catch (error) {
      console.error('The app failed to start', error);
      return 'failed';
    }
  }

  void preventAutoHideAsync();
  const loadedApp = loadApp();

  registerRootComponent(function Root() {
    const [appState, setAppState] = useState<AppState | 'failed'>();
    useEffect(() => void loadedApp.then(setAppState), []);
    useEffect(() => {
      if (appState) hide();
    }, [appState]);
    if (appState === 'failed') return <CrashScreen />;

    // Creating the element evaluates the router's modules, so it is done while the database opens.
    const routes = <ExpoRoot context={routeContext} />;
    return (
      <PlatformProviders>
        {appState && (
          <AppProviders {...appState}>
            {routes}
            {Overlay && <Overlay />}
          </AppProviders>
        )}
      </PlatformProviders>
    );
  });
}

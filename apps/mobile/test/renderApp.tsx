import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../src/shell/AppProviders';
import { startDevice } from './device';

/** Advances the fake timers that renderRouter turns on, and renders the results. */
export function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at `initialUrl` on a `startDevice` device. */
export async function renderApp(initialUrl: string, options?: Parameters<typeof startDevice>[0]) {
  jest.useRealTimers();
  const device = await startDevice(options);
  await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders {...device}>{children}</AppProviders>,
  });
  await advanceTime();
  return device;
}

export async function renderSignedOut(href, routes = {}) {
  const device = await renderApp('/', { routes });
  await act(() => device.sessionManager.signOut());
  await act(async () => router.navigate(href));
  return device;
}

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

const PRELOAD_DELAYS_MS = { calendar: 2000, classes: 2500, tutor: 3000, progress: 3500 };

/** Renders the other tabs one by one after Home, so that their first opening is instant. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timers = Object.entries(PRELOAD_DELAYS_MS).map(([name, delayMs]) =>
      setTimeout(() => {
        const { routes, index } = navigation.getState();
        const route = routes.find((candidate) => candidate.name === name);
        if (route !== routes[index]) navigation.preload(name, route?.params);
      }, delayMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}

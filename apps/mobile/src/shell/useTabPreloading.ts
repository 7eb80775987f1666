import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useSession } from '../store/SessionContext';

const TAB_NAMES = ['calendar', 'classes', 'tutor', 'progress'];
const FIRST_IDLE_MS = 1500;
const NEXT_IDLE_MS = 400;

/**
 * Renders the other tabs one by one, so that their first opening is instant. Each waits until the
 * store is idle, so that it delays no query of the visible screen.
 */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  const { store } = useSession();
  useEffect(() => {
    let tabIndex = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function preloadTab(name: string): void {
      const { routes, index } = navigation.getState();
      const route = routes.find((candidate) => candidate.name === name);
      if (route !== routes[index]) navigation.preload(name, route?.params);
      tabIndex += 1;
      schedulePreload();
    }

    function schedulePreload(): void {
      clearTimeout(timer);
      const name = TAB_NAMES[tabIndex];
      if (name)
        timer = setTimeout(() => preloadTab(name), tabIndex === 0 ? FIRST_IDLE_MS : NEXT_IDLE_MS);
    }

    const unsubscribe = store.subscribe(schedulePreload);
    schedulePreload();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigation, store]);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createObservable, type Observable } from '../lib/observable';
import { useServices } from '../services/ServicesContext';
import { AppearanceContext, type ThemePreference } from './theme';

const STORAGE_KEY = 'themePreference';
const MIN_LARGE_FONT_SCALE = 1.5;

/** The value is held outside React, because Android can mount the app again in the same process. */
export async function loadThemePreference(): Promise<Observable<ThemePreference>> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  const themePreference = createObservable<ThemePreference>(
    storedValue === 'light' || storedValue === 'dark' ? storedValue : 'system',
  );
  themePreference.subscribe((preference) => void AsyncStorage.setItem(STORAGE_KEY, preference));
  return themePreference;
}

interface AppearanceProviderProps {
  themePreference: Observable<ThemePreference>;
  children: ReactNode;
}

export function AppearanceProvider({
  themePreference,
  children,
}: AppearanceProviderProps): ReactNode {
  const { setSystemColorScheme } = useServices();
  const preference = useSyncExternalStore(themePreference.subscribe, themePreference.get);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const isLargeText = useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;

  useEffect(() => setSystemColorScheme(preference), [preference, setSystemColorScheme]);

  const appearance = useMemo(
    () => ({ colorScheme, isLargeText, preference, setPreference: themePreference.set }),
    [colorScheme, isLargeText, preference, themePreference],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

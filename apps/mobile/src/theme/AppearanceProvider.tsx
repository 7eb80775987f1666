import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { createObservable, type Observable } from '../lib/observable';
import { useServices } from '../services/ServicesContext';
import { AppearanceContext, type ThemePreference } from './theme';

const STORAGE_KEY = 'themePreference';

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

  useEffect(() => setSystemColorScheme(preference), [preference, setSystemColorScheme]);

  const appearance = useMemo(
    () => ({ colorScheme, preference, setPreference: themePreference.set }),
    [colorScheme, preference, themePreference],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

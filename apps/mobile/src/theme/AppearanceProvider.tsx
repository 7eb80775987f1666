import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { AppearanceContext, type ThemePreference } from './theme';

const STORAGE_KEY = 'themePreference';

export async function loadThemePreference(): Promise<ThemePreference> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  return storedValue === 'light' || storedValue === 'dark' ? storedValue : 'system';
}

interface AppearanceProviderProps {
  initialPreference: ThemePreference;
  children: ReactNode;
}

export function AppearanceProvider({
  initialPreference,
  children,
}: AppearanceProviderProps): ReactNode {
  const { setSystemColorScheme } = useServices();
  const [preference, setPreference] = useState(initialPreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    setSystemColorScheme(preference);
    void AsyncStorage.setItem(STORAGE_KEY, preference);
  }, [preference, setSystemColorScheme]);

  const appearance = useMemo(
    () => ({ colorScheme, preference, setPreference }),
    [colorScheme, preference],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

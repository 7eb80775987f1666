import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';

interface Appearance {
  colorScheme: ColorScheme;
  /** True at the system's accessibility text sizes, where side-by-side content is stacked. */
  isLargeText: boolean;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The default serves the crash screen, which can render without a provider. */
export const AppearanceContext = createContext<Appearance>({
  colorScheme: 'light',
  isLargeText: false,
  preference: 'system',
  setPreference: () => undefined,
});

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useAppearance().colorScheme];
}

/** Builds a style sheet for each color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useAppearance().colorScheme];
  };
}

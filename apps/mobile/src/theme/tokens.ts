import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FBF9EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EEDF',
  /** Stands out on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E7E2CF',
  text: '#221F2E',
  textSecondary: '#615C6E',
  controlOutline: '#8E8999',
  primary: '#7C3AED',
  primaryEdge: '#5B21B6',
  primarySoft: '#EFE8FE',
  primaryText: '#6D28D9',
  onPrimary: '#FFFFFF',
  success: '#10B981',
  successSoft: '#D8F7E7',
  successText: '#046C4E',
  warning: '#F59E0B',
  warningSoft: '#FEF0C7',
  warningText: '#92400E',
  danger: '#F43F5E',
  dangerSoft: '#FFE4E6',
  dangerText: '#BE123C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#181517',
  surface: '#252124',
  surfaceMuted: '#322D31',
  surfaceRaised: '#514A50',
  border: '#3B353A',
  text: '#FBF9EE',
  textSecondary: '#B7B0BA',
  controlOutline: '#857E88',
  primary: '#7C3AED',
  primaryEdge: '#4C1D95',
  primarySoft: '#33264F',
  primaryText: '#C4B5FD',
  onPrimary: '#FFFFFF',
  success: '#10B981',
  successSoft: '#11382C',
  successText: '#6EE7B7',
  warning: '#F59E0B',
  warningSoft: '#402D10',
  warningText: '#FCD34D',
  danger: '#F43F5E',
  dangerSoft: '#451B26',
  dangerText: '#FDA4AF',
};

/** White text on each of these has a contrast of at least 4.5:1. */
export const CLASS_COLORS = {
  green: '#08825D',
  blue: '#0874B8',
  red: '#D92651',
  orange: '#C74E08',
  violet: '#7C3AED',
  pink: '#C2268A',
  teal: '#0E7C86',
  indigo: '#4F46E5',
} as const;

/** In each tone, `text` on `fill` has a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { fill: 'surfaceMuted', text: 'textSecondary', accent: 'controlOutline' },
  primary: { fill: 'primarySoft', text: 'primaryText', accent: 'primary' },
  success: { fill: 'successSoft', text: 'successText', accent: 'success' },
  warning: { fill: 'warningSoft', text: 'warningText', accent: 'warning' },
  danger: { fill: 'dangerSoft', text: 'dangerText', accent: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 10, md: 16, lg: 24, full: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;

export const TEXT_STYLES = {
  display: { fontFamily: 'Fredoka_600SemiBold', fontSize: 30, lineHeight: 36 },
  title: { fontFamily: 'Fredoka_600SemiBold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Fredoka_500Medium', fontSize: 19, lineHeight: 24 },
  button: { fontFamily: 'Fredoka_500Medium', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'NunitoSans_400Regular', fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: 'NunitoSans_700Bold', fontSize: 16, lineHeight: 21 },
  label: { fontFamily: 'NunitoSans_700Bold', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'NunitoSans_600SemiBold', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'NunitoSans_700Bold', fontSize: 13, lineHeight: 18 },
  small: { fontFamily: 'NunitoSans_700Bold', fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

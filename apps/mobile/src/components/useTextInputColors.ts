import { Platform, type TextInputProps } from 'react-native';
import { useColors } from '../theme/theme';

const HIGHLIGHT_ALPHA_HEX = '4D';

type TextInputColors = Pick<
  TextInputProps,
  'placeholderTextColor' | 'cursorColor' | 'selectionHandleColor' | 'selectionColor'
>;

export function useTextInputColors(): TextInputColors {
  const { primaryText, textSecondary } = useColors();
  return {
    placeholderTextColor: textSecondary,
    cursorColor: primaryText,
    selectionHandleColor: primaryText,
    // iOS derives a translucent highlight. Android paints the color as given, behind the text.
    selectionColor: Platform.OS === 'android' ? primaryText + HIGHLIGHT_ALPHA_HEX : primaryText,
  };
}

import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../theme/theme';
import { TEXT_STYLES, type ColorName } from '../theme/tokens';

type Variant = keyof typeof TEXT_STYLES;

/** Large type scales less, as in the systems' own text styles. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.6,
  small: 1.3,
};
const DEFAULT_MAX_FONT_SCALE = 2;

interface TypographyProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
  // A fixed line height does not shrink with the font, so iOS can shrink the text to its minimum.
  fitted: { lineHeight: undefined },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { RADIUS, SPACING, TONES, type Tone } from '../theme/tokens';
import { layout } from './layout';
import { Typography } from './Typography';

/** A badge has one line, so larger text would be cut off. */
const MAX_FONT_SCALE = 1.5;

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  tone?: Tone;
  /** A solid fill, such as a class's color, which replaces `tone`. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  tone = 'neutral',
  color,
  style,
}: BadgeProps): ReactNode {
  const colors = useColors();
  const textColor = color ? 'onPrimary' : TONES[tone].text;
  return (
    <View style={[styles.badge, { backgroundColor: color ?? colors[TONES[tone].fill] }, style]}>
      {Icon && <Icon size={14} color={colors[textColor]} style={styles.icon} />}
      <Typography
        variant="captionStrong"
        color={textColor}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={layout.shrink}
      >
        {label}
      </Typography>
      {TrailingIcon && <TrailingIcon size={14} color={colors[textColor]} style={styles.icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 11,
    borderRadius: RADIUS.full,
  },
  icon: { flexShrink: 0 },
});

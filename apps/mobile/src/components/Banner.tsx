import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance, useColors } from '../theme/theme';
import { RADIUS, SPACING, TONES, type Tone } from '../theme/tokens';
import { TextButton, type Action } from './TextButton';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function Banner({
  icon: Icon,
  title,
  message,
  tone = 'neutral',
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { isLargeText } = useAppearance();
  const { fill, text } = TONES[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon size={22} color={colors[text]} />
      <View style={styles.content}>
        <View accessible style={[styles.text, isLargeText && styles.fullWidthText]}>
          {Boolean(title) && (
            <Typography variant="bodyStrong" color={text}>
              {title}
            </Typography>
          )}
          {Boolean(message) && (
            <Typography variant="caption" color={text}>
              {message}
            </Typography>
          )}
        </View>
        {action && (
          <View style={!isLargeText && styles.action}>
            <TextButton {...action} color={text} isUnderlined />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  // The action wraps under the text if it would leave the text less than this basis.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 144 },
  fullWidthText: { flexBasis: '100%' },
  // The touch target is taller than its text, and may overlap the padding.
  action: { marginVertical: -SPACING.sm },
});

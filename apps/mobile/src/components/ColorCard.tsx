import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';

/** A card filled with `color`, for content in the `onPrimary` color. */
export function ColorCard({
  color,
  style,
  children,
  ...viewProps
}: ViewProps & { color: string }): ReactNode {
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: color }, style]}>
      <View style={[styles.circle, styles.lightCircle]} />
      <View style={[styles.circle, styles.darkCircle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: 18,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', width: 150, height: 150, borderRadius: RADIUS.full },
  lightCircle: { top: -68, right: -44, backgroundColor: 'rgba(255, 255, 255, 0.12)' },
  darkCircle: { bottom: -108, left: -68, backgroundColor: 'rgba(0, 0, 0, 0.08)' },
});

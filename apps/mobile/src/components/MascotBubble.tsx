import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Mascot, type MascotPose } from './Mascot';

interface MascotBubbleProps extends PropsWithChildren {
  pose?: MascotPose;
  mascotSize?: number;
}

/** A speech bubble beside the mascot. */
export function MascotBubble({
  pose = 'avatar',
  mascotSize = 56,
  children,
}: MascotBubbleProps): ReactNode {
  return (
    <View style={styles.row}>
      <Mascot pose={pose} size={mascotSize} />
      <Card style={styles.bubble}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  bubble: {
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: 20,
    borderBottomLeftRadius: 6,
  },
});

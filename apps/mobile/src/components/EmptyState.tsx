import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Mascot, type MascotPose } from './Mascot';
import { Typography } from './Typography';
import { useIsCompactScreen } from './useIsCompactScreen';

interface EmptyStateProps {
  pose?: MascotPose;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Shrinks the mascot, for a state that shares the screen with other content. */
  isInline?: boolean;
}

export function EmptyState({
  pose = 'sleeping',
  title,
  message,
  action,
  isInline = false,
}: EmptyStateProps): ReactNode {
  const fullSize = useIsCompactScreen() ? 110 : 180;
  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={isInline ? Math.round(fullSize * 0.7) : fullSize} />
      <Typography variant="title" role="heading" isCentered>
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography color="textSecondary" isCentered style={styles.message}>
          {message}
        </Typography>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  message: { maxWidth: 310 },
  action: { alignSelf: 'stretch', marginTop: SPACING.md },
});

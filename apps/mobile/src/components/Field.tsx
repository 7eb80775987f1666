import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      {children}
      {Boolean(error ?? hint) && (
        <Typography
          variant="caption"
          color={error ? 'dangerText' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Typography>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
}));

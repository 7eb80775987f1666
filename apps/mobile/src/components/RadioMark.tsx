import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

/** The circle of a row that is itself the radio button. */
export function RadioMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.circle, isChecked && styles.checked]} />;
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  checked: { borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.onPrimary },
}));

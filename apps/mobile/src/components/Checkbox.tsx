import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../theme/theme';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Tappable } from './Tappable';

const BOX_SIZE = 26;

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckboxMark isChecked={isChecked} />
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginHorizontal: (BOX_SIZE - TOUCH_TARGET_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.controlOutline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

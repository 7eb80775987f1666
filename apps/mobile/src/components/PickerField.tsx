import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

export interface PickerFieldProps extends FieldProps {
  icon: LucideIcon;
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  /** Shows a button that removes the value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  label,
  hint,
  error,
  icon: Icon,
  valueText,
  placeholder,
  onPress,
  onClear,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const colors = useColors();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[fieldStyles.box, Boolean(error) && fieldStyles.invalidBox]}>
        <Tappable
          label={`${label}, ${valueText ?? placeholder}`}
          onPress={handlePress}
          style={styles.target}
        >
          <Icon size={20} color={valueText ? colors.textSecondary : colors.primaryText} />
          <Typography
            color={valueText ? 'text' : 'primaryText'}
            numberOfLines={2}
            style={layout.fill}
          >
            {valueText ?? placeholder}
          </Typography>
        </Tappable>
        {onClear && valueText !== null && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.clear', { name: label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
});

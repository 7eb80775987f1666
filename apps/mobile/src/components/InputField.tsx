import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../theme/theme';
import { SPACING, TEXT_STYLES } from '../theme/tokens';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { useTextInputColors } from './useTextInputColors';

interface InputFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function InputField({
  label,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  ...inputProps
}: InputFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const inputColors = useTextInputColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          {...inputColors}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FormInputFieldProps<Values extends FieldValues, Output> extends InputFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An InputField that is bound to a react-hook-form field. */
export function FormInputField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormInputFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <InputField
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
});

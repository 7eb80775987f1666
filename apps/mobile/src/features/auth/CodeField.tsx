import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, useFieldStyles } from '../../components/Field';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme/tokens';

export const CODE_LENGTH = 8;

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** A box for each digit, under one input that takes typing, pasting and autofill. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={t('auth.code.label')} error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldStyles.box,
              styles.box,
              index === CODE_LENGTH / 2 && styles.groupStart,
              isFocused && index === code.length && fieldStyles.focusedBox,
              error !== undefined && fieldStyles.invalidBox,
            ]}
          >
            <Typography variant="title">{code[index]}</Typography>
          </View>
        ))}
        <TextInput
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={onChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={code === ''}
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.xs },
  box: { flex: 1, justifyContent: 'center', paddingLeft: 0, paddingRight: 0, borderRadius: 12 },
  groupStart: { marginLeft: SPACING.sm },
  // iOS sends no touches to a view with an opacity under 0.01. The tiny font puts a tap after the last digit.
  input: { opacity: 0.02, fontSize: 1, color: 'transparent' },
});

import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormInputField } from '../../components/InputField';

/** The `email` field of the surrounding form. */
export function EmailField(
  props: Pick<
    TextInputProps,
    'autoComplete' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
  >,
): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ email: string }>();
  return (
    <FormInputField
      control={control}
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

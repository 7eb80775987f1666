import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { FieldProps } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { FormInputField } from '../../components/InputField';

type PasswordFieldProps = FieldProps &
  Pick<TextInputProps, 'autoComplete' | 'autoFocus' | 'onSubmitEditing'>;

/** The `password` field of the surrounding form. */
export function PasswordField(props: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ password: string }>();
  const [isHidden, setIsHidden] = useState(true);
  return (
    <FormInputField
      {...props}
      control={control}
      name="password"
      icon={KeyRound}
      secureTextEntry={isHidden}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isHidden ? Eye : EyeOff}
          label={t(isHidden ? 'auth.password.show' : 'auth.password.hide')}
          onPress={() => setIsHidden(!isHidden)}
        />
      }
    />
  );
}

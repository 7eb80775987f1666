import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSetPasswordMutation } from '../../api/generatedApi';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useShowToast } from '../../components/ToastProvider';
import { i18n } from '../../i18n/i18n';
import { useSession } from '../../store/SessionContext';
import { PasswordField } from '../auth/PasswordField';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const passwordFormSchema = z.object({
  password: z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      i18n.t('settings.password.tooShort', { minLength: MIN_PASSWORD_LENGTH }),
    )
    .max(MAX_PASSWORD_LENGTH, i18n.t('common.tooLong', { maxLength: MAX_PASSWORD_LENGTH })),
});

export function PasswordForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { setAccount, store } = useSession();
  const showToast = useShowToast();
  const [setPassword, { error }] = useSetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  const savePassword = form.handleSubmit(async (body) => {
    if ((await setPassword({ body })).error) return;
    await setAccount({ ...store.getState().account, hasPassword: true });
    showToast({ message: t('settings.password.saved') });
    onSaved();
  });

  return (
    <FormProvider {...form}>
      <PasswordField
        label={t('settings.password.label')}
        hint={t('settings.password.hint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        autoFocus
        onSubmitEditing={() => savePassword()}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('common.save')}
        isLoading={form.formState.isSubmitting}
        onPress={savePassword}
      />
    </FormProvider>
  );
}

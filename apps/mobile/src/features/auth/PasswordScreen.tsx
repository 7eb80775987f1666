import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { getErrorCode } from '../../api/apiError';
import { useLogInMutation } from '../../api/generatedApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { i18n } from '../../i18n/i18n';
import { useAsyncAction } from '../../lib/useAsyncAction';
import { EmailField } from './EmailField';
import { emailSchema } from './emailSchema';
import { PasswordField } from './PasswordField';
import { useSessionManager } from './SessionManagerContext';
import { useCodeRequest } from './useCodeRequest';

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, i18n.t('auth.password.required')),
});

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const sessionStart = useAsyncAction(useSessionManager().signIn);
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [logIn, { error }] = useLogInMutation();
  const codeRequest = useCodeRequest();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, password: '' },
  });

  const submitForm = form.handleSubmit(async (body) => {
    const { data } = await logIn({ body });
    if (data) await sessionStart.runAction(data);
  });

  async function sendCode(): Promise<void> {
    if (await form.trigger('email')) await codeRequest.sendCode(form.getValues('email').trim());
  }

  const footer = (
    <>
      <ErrorBanner
        error={error ?? sessionStart.error}
        onRetry={getErrorCode(error) === 'invalid_credentials' ? undefined : submitForm}
      />
      <Button
        label={t('auth.signIn')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader />} footer={footer}>
      <View>
        <EmptyState isInline pose="reading" title={t('auth.password.title')} />
      </View>
      <FormProvider {...form}>
        <EmailField
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          label={t('auth.password.label')}
          autoComplete="current-password"
          autoFocus={email !== ''}
          onSubmitEditing={() => submitForm()}
        />
      </FormProvider>
      <ErrorBanner error={codeRequest.error} onRetry={sendCode} />
      <TextButton
        label={t('auth.password.forgot')}
        isDisabled={codeRequest.isLoading}
        onPress={sendCode}
      />
    </ScrollScreen>
  );
}

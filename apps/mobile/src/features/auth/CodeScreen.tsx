import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode, getErrorMessage } from '../../api/apiError';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/generatedApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useShowToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../lib/useAsyncAction';
import { CODE_LENGTH, CodeField } from './CodeField';
import { useSessionManager } from './SessionManagerContext';

/** Accepts a pasted "1234 5678" or a whole subject line. */
function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

function CodeForm({ email, initialCode }: { email: string; initialCode: string }): ReactNode {
  const { t } = useTranslation();
  const sessionStart = useAsyncAction(useSessionManager().signIn);
  const showToast = useShowToast();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const [code, setCode] = useState(initialCode);
  const isCodeRejected = getErrorCode(verification.error) === 'invalid_code';

  async function submitCode(completeCode: string): Promise<void> {
    const { data } = await verifyCode({ body: { email, code: completeCode } });
    if (data) await sessionStart.runAction(data);
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
    else verification.reset();
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ body: { email } });
    if (error) return;
    changeCode('');
    showToast({ message: t('auth.code.resent') });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.signIn')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isLoading || sessionStart.isRunning}
          onPress={() => submitCode(code)}
        />
      }
    >
      <View>
        <EmptyState
          isInline
          pose="thinking"
          title={t('auth.code.title')}
          message={t('auth.code.message', { email })}
        />
      </View>
      <CodeField
        code={code}
        error={isCodeRejected ? getErrorMessage(verification.error) : undefined}
        onChangeText={changeCode}
      />
      {!isCodeRejected && (
        <ErrorBanner error={verification.error} onRetry={() => submitCode(code)} />
      )}
      <ErrorBanner
        error={sessionStart.error}
        onRetry={() => verification.data && sessionStart.runAction(verification.data)}
      />
      <ErrorBanner error={codeRequest.error} onRetry={resendCode} />
      <TextButton
        label={t('auth.code.resend')}
        isDisabled={codeRequest.isLoading}
        onPress={resendCode}
      />
    </ScrollScreen>
  );
}

/** The link in the sign-in mail opens this screen with `code`. */
export function CodeScreen(): ReactNode {
  const { email, code = '' } = useLocalSearchParams<{ email?: string; code?: string }>();
  if (!email) return <Redirect href="/welcome" />;
  return <CodeForm key={code} email={email} initialCode={extractCode(code)} />;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Mascot } from '../../components/Mascot';
import { ScrollScreen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { EmailField } from './EmailField';
import { emailSchema } from './emailSchema';
import { useAuthState } from './SessionManagerContext';
import { useCodeRequest } from './useCodeRequest';

const formSchema = z.object({ email: emailSchema });

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const mascotSize = useIsCompactScreen() ? 96 : 190;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { expiredEmail } = useAuthState();
  const { sendCode, isLoading, error } = useCodeRequest();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: expiredEmail ?? '' },
  });
  const submitForm = form.handleSubmit(({ email }) => sendCode(email));

  const footer = (
    <>
      <ErrorBanner error={error} onRetry={submitForm} />
      <Button label={t('auth.emailCode')} onPress={submitForm} isLoading={isLoading} />
      <Button
        label={t('auth.usePassword')}
        variant="secondary"
        onPress={() => router.push({ pathname: '/password', params: form.getValues() })}
      />
      {!isKeyboardVisible && !expiredEmail && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('auth.newHere')}
        </Typography>
      )}
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <View style={styles.introduction}>
        <View style={[styles.mascotCircle, { padding: mascotSize / 8 }]}>
          <Mascot pose="reading" size={mascotSize} />
        </View>
        <Typography variant="display" role="heading" style={styles.appName}>
          {t('common.appName')}
        </Typography>
        {!expiredEmail && !error && (
          <Typography color="textSecondary" isCentered style={styles.tagline}>
            {t('auth.tagline')}
          </Typography>
        )}
      </View>
      {Boolean(expiredEmail) && (
        <Banner
          tone="primary"
          icon={LogIn}
          title={t('auth.expired.title')}
          message={t('auth.expired.message')}
        />
      )}
      <FormProvider {...form}>
        <EmailField returnKeyType="send" onSubmitEditing={() => submitForm()} />
      </FormProvider>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  mascotCircle: {
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primarySoft,
  },
  appName: { fontSize: 42, lineHeight: 50 },
  tagline: { maxWidth: 300 },
}));

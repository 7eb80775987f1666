import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateAccountMutation } from '../../api/generatedApi';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormInputField } from '../../components/InputField';
import { createTextSchema } from '../../i18n/textSchema';
import { useAccount } from '../../store/account';
import { useSession } from '../../store/SessionContext';

const MAX_NAME_LENGTH = 60;
const nameFormSchema = z.object({ name: createTextSchema(MAX_NAME_LENGTH) });

export function NameForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { setAccount } = useSession();
  const [updateAccount, { error }] = useUpdateAccountMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: useAccount().displayName ?? '' },
  });

  const saveName = handleSubmit(async ({ name }) => {
    const { data: account } = await updateAccount({ body: { displayName: name || null } });
    if (!account) return;
    await setAccount(account);
    onSaved();
  });

  return (
    <>
      <FormInputField
        control={control}
        name="name"
        label={t('settings.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <ErrorBanner error={error} />
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveName} />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/TextButton';
import { useConfirmSignOut } from '../settings/useConfirmSignOut';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const confirmSignOut = useConfirmSignOut();
  return (
    <TextButton
      label={t('settings.signOut.action')}
      color="textSecondary"
      onPress={confirmSignOut}
    />
  );
}

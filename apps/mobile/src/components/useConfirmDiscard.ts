import { useTranslation } from 'react-i18next';
import { useAskConfirmation } from './ConfirmProvider';

/** Returns a function that resolves with whether the student agrees to lose unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const askConfirmation = useAskConfirmation();
  return () =>
    askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

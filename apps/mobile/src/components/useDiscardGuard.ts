import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskConfirmation } from './ConfirmProvider';

/**
 * Asks before a screen with unsaved changes is left, by a button, a gesture or Android's back.
 * After saving, call the returned function and then navigate.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useAskConfirmation();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    if (isLeavingAllowed.current) return Promise.resolve(true);
    return askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}

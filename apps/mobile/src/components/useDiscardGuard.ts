import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before a screen with unsaved changes is left, by a button, a gesture or Android's back.
 * After saving, call the returned function and then navigate.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    return isLeavingAllowed.current || confirmDiscard();
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}

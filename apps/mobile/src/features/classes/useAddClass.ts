import { router } from 'expo-router';
import { useAccount } from '../../store/account';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { useActiveClasses } from './useActiveClasses';

/** Returns a function that reports whether another class fits, and opens the upgrade sheet if not. */
export function useCheckClassLimit(): () => boolean {
  const { limits } = useAccount();
  const activeClasses = useActiveClasses();
  const openUpgradeSheet = useOpenUpgradeSheet();
  return () => {
    const isBelowLimit = activeClasses.length < limits.maxActiveClasses;
    if (!isBelowLimit) openUpgradeSheet('classes');
    return isBelowLimit;
  };
}

export function useAddClass(): () => void {
  const checkClassLimit = useCheckClassLimit();
  return () => {
    if (checkClassLimit()) router.navigate('/class/new');
  };
}

import { useSession } from './SessionContext';
import { upgradeSlice, type UpgradeReason } from './upgradeSlice';

export function useOpenUpgradeSheet(): (reason: UpgradeReason) => void {
  const { store } = useSession();
  return (reason) => void store.dispatch(upgradeSlice.actions.openUpgradeSheet(reason));
}

import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSession } from '../store/SessionContext';
import { useColors } from '../theme/theme';

/** Returns a list's `refreshControl`, which syncs when the list is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { syncNow } = useSession();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
}

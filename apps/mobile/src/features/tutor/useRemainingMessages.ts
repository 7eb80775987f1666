import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { generatedApi } from '../../api/generatedApi';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import { useIsOnline } from '../../store/SessionContext';

interface RemainingMessages {
  /** Null if the tier has no limit, or while today's usage is unknown. */
  remainingCount: number | null;
  refreshUsage: () => void;
}

export function useRemainingMessages(): RemainingMessages {
  const limit = useAccount().limits.tutorMessagesPerDay;
  const { today } = useClock();
  const isOnline = useIsOnline();
  const [fetchUsage, { data: usage }] = generatedApi.useLazyGetTutorUsageQuery();
  const usageDate = limit === null ? null : today;
  useFocusEffect(
    useCallback(() => {
      if (usageDate && isOnline) void fetchUsage();
    }, [fetchUsage, isOnline, usageDate]),
  );

  const remainingCount =
    limit !== null && usage?.date === today ? Math.max(0, limit - usage.usedMessages) : null;
  return { remainingCount, refreshUsage: () => void fetchUsage() };
}

import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { generatedApi } from '../../api/generatedApi';
import { useIsOnline } from '../../store/SessionContext';

/** Returns suggested questions, and fetches them again whenever `readyMaterialCount` changes. */
export function useStarters(classId: string | null, readyMaterialCount: number): string[] {
  const isOnline = useIsOnline();
  const [fetchStarters, { currentData }] = generatedApi.useLazyGetTutorStartersQuery();
  useFocusEffect(
    useCallback(() => {
      if (readyMaterialCount > 0 && isOnline) void fetchStarters({ classId: classId ?? undefined });
    }, [classId, fetchStarters, isOnline, readyMaterialCount]),
  );
  return currentData?.starters ?? [];
}

import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { generatedApi } from '../../api/generatedApi';
import { useIsOnline } from '../../store/SessionContext';

/** Returns suggested questions, and fetches them again whenever `readyMaterialCount` changes. */
export function useStarters(classId: string | null, readyMaterialCount: number): string[] {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [fetchStarters, { currentData }] = generatedApi.useLazyGetTutorStartersQuery();
  useEffect(() => {
    if (readyMaterialCount > 0 && isOnline && isFocused)
      void fetchStarters({ classId: classId ?? undefined });
  }, [classId, fetchStarters, isFocused, isOnline, readyMaterialCount]);
  return currentData?.starters ?? [];
}

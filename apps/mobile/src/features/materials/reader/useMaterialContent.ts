import { useEffect, useState } from 'react';
import { useIsOnline, useSession } from '../../../store/SessionContext';
import { loadMaterialContent, type CachedContent } from '../materialCache';

interface ContentResult {
  data?: CachedContent;
  error?: unknown;
}

/** Loads a ready material's content, and tries again whenever the connection changes. */
export function useMaterialContent(materialId: string): ContentResult & { refetch: () => void } {
  const session = useSession();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<ContentResult>({});
  const isLoaded = result.data !== undefined;

  useEffect(() => {
    if (isLoaded) return;
    loadMaterialContent(session, materialId).then(
      (data) => setResult({ data }),
      (error: unknown) => setResult((previous) => ({ ...previous, error })),
    );
  }, [session, materialId, isLoaded, isOnline, attemptCount]);

  function refetch(): void {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }
  return { ...result, refetch };
}

import { useCallback, useEffect, useState } from 'react';

const PAUSE_MS = 700;

/**
 * Returns `value` and a function that pauses its updates briefly. A list calls it when a row is
 * checked, so that the student sees the check before the row moves or leaves.
 */
export function usePausableValue<Value>(value: Value): [Value, () => void] {
  const [pauseCount, setPauseCount] = useState(0);
  const [shownValue, setShownValue] = useState(value);
  if (pauseCount === 0 && shownValue !== value) setShownValue(value);

  useEffect(() => {
    if (pauseCount === 0) return;
    const timer = setTimeout(() => setPauseCount(0), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pauseCount]);

  const pauseUpdates = useCallback(() => setPauseCount((count) => count + 1), []);
  return [shownValue, pauseUpdates];
}

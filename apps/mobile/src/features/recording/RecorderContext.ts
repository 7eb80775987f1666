import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../lib/useRequiredContext';
import type { LectureRecorder, LiveStatus } from './lectureRecorder';

export const RecorderContext = createContext<LectureRecorder | null>(null);

export function useRecorder(): LectureRecorder {
  return useRequiredContext(RecorderContext, 'RecorderContext');
}

/** Returns one value of the live status, or undefined while the microphone is released. */
export function useLiveValue<Value extends boolean | number>(
  selectValue: (status: LiveStatus) => Value,
): Value | undefined {
  const { liveStatus } = useRecorder();
  return useSyncExternalStore(liveStatus.subscribe, () => {
    const status = liveStatus.get();
    return status ? selectValue(status) : undefined;
  });
}

export function useIsCapturing(): boolean {
  return useLiveValue(() => true) ?? false;
}

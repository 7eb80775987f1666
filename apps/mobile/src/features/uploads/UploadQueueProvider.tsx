import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createObservable, type Observable } from '../../lib/observable';
import { useRequiredContext } from '../../lib/useRequiredContext';
import { useSession } from '../../store/SessionContext';
import { startUploadQueue, type ActiveUpload } from './uploadQueue';

const ActiveUploadContext = createContext<Observable<ActiveUpload | null> | null>(null);

/** Returns the sent share of a material's bytes, or null while it is not being sent. */
export function useUploadProgress(materialId: string): number | null {
  const activeUpload = useRequiredContext(ActiveUploadContext, 'ActiveUploadContext');
  return useSyncExternalStore(activeUpload.subscribe, () => {
    const upload = activeUpload.get();
    // Rounding limits an upload to 100 renders.
    return upload?.id === materialId ? Math.floor(upload.progress * 100) / 100 : null;
  });
}

export function UploadQueueProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const [activeUpload] = useState(() => createObservable<ActiveUpload | null>(null));
  useEffect(() => startUploadQueue(session, activeUpload), [session, activeUpload]);
  return <ActiveUploadContext value={activeUpload}>{children}</ActiveUploadContext>;
}

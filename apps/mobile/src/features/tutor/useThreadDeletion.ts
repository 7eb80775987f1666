import { useEffect, useEffectEvent, useRef } from 'react';
import { useListThreadMessagesQuery } from './tutor.endpoints';

/** Calls `onDeleted` when the open thread is deleted, since the server accepts no message in it afterwards. */
export function useThreadDeletion(threadId: string, onDeleted: () => void): void {
  const messageCount = useListThreadMessagesQuery(threadId).currentData?.length;
  const storedThreadId = useRef<string>(null);
  const notifyDeletion = useEffectEvent(onDeleted);
  useEffect(() => {
    if (messageCount) storedThreadId.current = threadId;
    else if (messageCount === 0 && storedThreadId.current === threadId) notifyDeletion();
  }, [messageCount, threadId]);
}

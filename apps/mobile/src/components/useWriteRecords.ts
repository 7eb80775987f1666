import { useCallback } from 'react';
import { i18n } from '../i18n/i18n';
import { useSession } from '../store/SessionContext';
import type { RecordWriter } from '../sync/recordWriter';
import { useShowToast } from './ToastProvider';

/** Returns a function that writes in one transaction, tells the student of a failure, and resolves with whether it succeeded. */
export function useWriteRecords(): (
  mutate: (writer: RecordWriter) => Promise<unknown>,
) => Promise<boolean> {
  const { writeRecords } = useSession();
  const showToast = useShowToast();
  return useCallback(
    async (mutate) => {
      try {
        await writeRecords(mutate);
        return true;
      } catch {
        showToast({ message: i18n.t('common.saveFailed') });
        return false;
      }
    },
    [showToast, writeRecords],
  );
}

import { getErrorMessage } from '../../api/apiError';
import { useRetryMaterialMutation } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useSession } from '../../store/SessionContext';
import { retryUpload } from '../uploads/uploadStore';
import type { MaterialEntry } from './materials.endpoints';

/** Returns a function that repeats the step that failed: the upload or the server's processing. */
export function useRetryMaterial({ id, source }: MaterialEntry): () => Promise<unknown> {
  const { syncNow } = useSession();
  const showToast = useShowToast();
  const writeRecords = useWriteRecords();
  const [retryProcessing] = useRetryMaterialMutation();

  return async function retryMaterial() {
    if (source === 'upload') return writeRecords(({ executor }) => retryUpload(executor, id));
    const { error } = await retryProcessing({ id });
    if (error) showToast({ message: getErrorMessage(error) });
    return syncNow();
  };
}

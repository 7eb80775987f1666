import { getErrorMessage } from '../../api/apiError';
import { useRetryMaterialMutation } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useSession } from '../../store/SessionContext';
import { cancelUpload, retryUpload } from '../uploads/uploadStore';
import type { MaterialEntry } from './materials.endpoints';

interface MaterialActions {
  retryMaterial: () => Promise<void>;
  /** Resolves with whether the material was deleted. */
  deleteMaterial: () => Promise<boolean>;
}

export function useMaterialActions({ id, source }: MaterialEntry): MaterialActions {
  const { syncNow } = useSession();
  const showToast = useShowToast();
  const writeRecords = useWriteRecords();
  const [retryProcessing] = useRetryMaterialMutation();

  return {
    async retryMaterial() {
      if (source === 'upload') {
        await writeRecords(({ executor }) => retryUpload(executor, id));
        return;
      }
      const { error } = await retryProcessing({ id });
      if (error) showToast({ message: getErrorMessage(error) });
      await syncNow();
    },
    deleteMaterial: () =>
      writeRecords(async (writer) => {
        await cancelUpload(writer.executor, id);
        await writer.deleteRecords('materials', [id]);
      }),
  };
}

import { useAccount } from '../../store/account';
import { useIsOnline } from '../../store/SessionContext';
import { useUploadProgress } from '../uploads/UploadQueueProvider';
import type { MaterialEntry } from './materials.endpoints';
import { getMaterialStatus, type MaterialStatus } from './materialStatus.rules';

export function useMaterialStatus(entry: MaterialEntry): MaterialStatus {
  return getMaterialStatus(entry, {
    isOnline: useIsOnline(),
    canTranscribe: useAccount().capabilities.transcription,
    uploadProgress: useUploadProgress(entry.id),
  });
}

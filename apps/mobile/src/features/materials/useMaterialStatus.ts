import { useIsOnline } from '../../store/SessionContext';
import { useUploadProgress } from '../uploads/UploadQueueProvider';
import type { MaterialEntry } from './materials.endpoints';
import { getMaterialStatus, type MaterialStatus } from './materialStatus.rules';

export function useMaterialStatus(entry: MaterialEntry): MaterialStatus {
  return getMaterialStatus(entry, useIsOnline(), useUploadProgress(entry.id));
}

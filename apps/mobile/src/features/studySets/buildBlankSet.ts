import type { Services } from '../../services/services';
import type { RecordInput } from '../../sync/recordWriter';

export function buildBlankSet(
  services: Services,
  classId: string,
  title: string,
): RecordInput<'studySets'> {
  return {
    id: services.createId(),
    classId,
    title,
    type: 'flashcards',
    sourceMaterialIds: [],
    status: 'ready',
    error: null,
    content: null,
    createdAt: services.getCurrentTime().toISOString(),
  };
}

import type { Services } from '../../services/services';
import type { RecordWriter } from '../../sync/recordWriter';

/** Saves an empty flashcard set, and returns its id. */
export async function createBlankSet(
  writer: RecordWriter,
  services: Services,
  classId: string,
  title: string,
): Promise<string> {
  const id = services.createId();
  await writer.saveRecords('studySets', [
    {
      id,
      classId,
      title,
      type: 'flashcards',
      sourceMaterialIds: [],
      status: 'ready',
      error: null,
      content: null,
      createdAt: services.getCurrentTime().toISOString(),
    },
  ]);
  return id;
}

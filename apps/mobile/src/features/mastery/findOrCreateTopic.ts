import { eq } from 'drizzle-orm';
import { topics } from '../../db/schema/study';
import { normalizeText } from '../../lib/normalizeText';
import type { Services } from '../../services/services';
import type { RecordWriter } from '../../sync/recordWriter';

/** Returns the id of the class's topic with the same normalized name. An empty `name` gives null. */
export async function findOrCreateTopic(
  writer: RecordWriter,
  { createId }: Services,
  classId: string,
  name: string,
): Promise<string | null> {
  if (name === '') return null;
  const classTopics = await writer.executor
    .select()
    .from(topics)
    .where(eq(topics.classId, classId));
  const storedTopic = classTopics.find(
    (topic) => normalizeText(topic.name) === normalizeText(name),
  );
  if (storedTopic) return storedTopic.id;

  const id = createId();
  await writer.saveRecords('topics', [{ id, classId, name }]);
  return id;
}

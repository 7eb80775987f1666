import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { cards, questions, studySets, topics, type StudySetRow } from '../../db/schema/study';
import type { GeneratedStudySet } from '../../engines/studyEngine';
import { normalizeText } from '../../engines/textMatching';
import type { AccountWriter } from '../sync/accountWriter';

type ChildFields = Pick<
  typeof cards.$inferInsert,
  'id' | 'classId' | 'studySetId' | 'topicId' | 'sortIndex'
>;

/** Creates the topics that the class lacks, and returns its topic ids by normalized name. */
async function findOrCreateTopics(
  writer: AccountWriter,
  classId: string,
  topicNames: string[],
): Promise<Map<string, string>> {
  const storedTopics = await writer.transaction
    .select({ id: topics.id, name: topics.name })
    .from(topics)
    .where(and(eq(topics.classId, classId), isNull(topics.deletedAt)));
  const idsByName = new Map(storedTopics.map(({ id, name }) => [normalizeText(name), id]));

  const newTopics = [];
  for (const name of new Set(topicNames)) {
    if (idsByName.has(normalizeText(name))) continue;
    const id = randomUUID();
    idsByName.set(normalizeText(name), id);
    newTopics.push({ id, classId, name });
  }
  await writer.insertRows(topics, newTopics);
  return idsByName;
}

export async function saveResult(
  writer: AccountWriter,
  { id: studySetId, classId }: StudySetRow,
  result: GeneratedStudySet,
): Promise<void> {
  const topicNames = [...result.cards, ...result.questions].map((entry) => entry.topicName);
  const topicIdsByName = await findOrCreateTopics(writer, classId, topicNames);
  const createChildFields = (topicName: string, sortIndex: number): ChildFields => ({
    id: randomUUID(),
    classId,
    studySetId,
    topicId: topicIdsByName.get(normalizeText(topicName)),
    sortIndex,
  });

  await writer.insertRows(
    cards,
    result.cards.map(({ topicName, ...card }, index) => ({
      ...card,
      ...createChildFields(topicName, index),
      dueAt: writer.timestamp,
    })),
  );
  await writer.insertRows(
    questions,
    result.questions.map(({ topicName, ...question }, index) => ({
      ...question,
      ...createChildFields(topicName, index),
    })),
  );
  // Last, so that a paged pull never delivers a ready set before its cards.
  await writer.updateRows(studySets, eq(studySets.id, studySetId), {
    status: 'ready',
    content: result.content,
  });
}

export async function saveFailure(
  writer: AccountWriter,
  { id }: StudySetRow,
  error: StudySetRow['error'],
): Promise<void> {
  await writer.updateRows(studySets, eq(studySets.id, id), { status: 'failed', error });
}

import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { cards, questions, topics, type StudySetRow } from '../../db/schema/study';
import type { StudySetRequest, StudySetType } from '../../engines/studyEngine';
import { listPassages } from '../materials/passages.service';
import { findSources } from './sources.service';

const QUESTION_SET_TYPES: StudySetType[] = ['questions', 'practice_exam', 'drill'];
const MAX_CLASS_CARD_COUNT = 200;

function listRecentCards(
  executor: QueryExecutor,
  classId: string,
): Promise<StudySetRequest['classCards']> {
  return executor
    .select({ front: cards.front, back: cards.back })
    .from(cards)
    .where(and(eq(cards.classId, classId), isNull(cards.deletedAt)))
    .orderBy(desc(cards.updatedAt))
    .limit(MAX_CLASS_CARD_COUNT);
}

async function findCitedPassages(
  executor: QueryExecutor,
  { classId, topicIds }: StudySetRow,
): Promise<StudySetRequest['topicNamesByPassageId']> {
  const topicNamesByPassageId: Record<string, string> = {};
  for (const table of [cards, questions]) {
    const entries = await executor
      .select({ citation: table.citation, topicName: topics.name })
      .from(table)
      .innerJoin(topics, eq(topics.id, table.topicId))
      .where(
        and(eq(table.classId, classId), inArray(topics.id, topicIds), isNull(topics.deletedAt)),
      );
    for (const { citation, topicName } of entries) {
      if (citation) topicNamesByPassageId[citation.passageId] = topicName;
    }
  }
  return topicNamesByPassageId;
}

export async function loadStudySetRequest(
  executor: QueryExecutor,
  studySet: StudySetRow,
): Promise<StudySetRequest> {
  const sources = await findSources(executor, studySet);
  const materials: StudySetRequest['materials'] = [];
  for (const { id, fileName } of sources.materials) {
    materials.push({ id, fileName, passages: await listPassages(executor, id) });
  }
  const { type, size, classId } = studySet;
  return {
    type,
    size,
    materials,
    topicNames: sources.topicNames,
    topicNamesByPassageId:
      type === 'drill' ? await findCitedPassages(executor, studySet) : undefined,
    classCards: QUESTION_SET_TYPES.includes(type) ? await listRecentCards(executor, classId) : [],
  };
}

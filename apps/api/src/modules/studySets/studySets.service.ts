import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { cards, questions, studySets, type StudySetRow } from '../../db/schema/study';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { assertClassWritable } from '../account/activeClasses.service';
import { assertCanEnqueueJob } from '../materials/quota.service';
import { writeToAccount, type AccountWriter } from '../sync/accountWriter';
import { assertSourcesReady, findSources } from './sources.service';
import { assertTypeAllowed, formatDefaultTitle } from './studySets.rules';
import type { NewStudySet, StudySetDetail, StudySetRecord } from './studySets.schemas';

function omitServerFields<Fields extends Record<'userId' | 'version', unknown>>({
  userId,
  version,
  ...recordFields
}: Fields): Omit<Fields, 'userId' | 'version'> {
  return recordFields;
}

/** Returns the row of any account, even a deleted one. */
export async function findStudySet(
  executor: QueryExecutor,
  id: string,
): Promise<StudySetRow | undefined> {
  const [studySet] = await executor.select().from(studySets).where(eq(studySets.id, id));
  return studySet;
}

async function getStudySetRecord(
  executor: QueryExecutor,
  userId: string,
  id: string,
): Promise<StudySetRecord> {
  const studySet = await findStudySet(executor, id);
  if (studySet?.userId !== userId || studySet.deletedAt !== null) {
    throw new ApiError('not_found', `No study set has id ${id}`);
  }
  const { size, topicIds, ...record } = omitServerFields(studySet);
  return record;
}

export async function getStudySetDetail(
  executor: QueryExecutor,
  userId: string,
  id: string,
): Promise<StudySetDetail> {
  const record = await getStudySetRecord(executor, userId, id);
  const [cardRecords, questionRecords] = await Promise.all([
    executor
      .select(omitServerFields(getTableColumns(cards)))
      .from(cards)
      .where(and(eq(cards.studySetId, id), isNull(cards.deletedAt)))
      .orderBy(cards.sortIndex),
    executor
      .select(omitServerFields(getTableColumns(questions)))
      .from(questions)
      .where(and(eq(questions.studySetId, id), isNull(questions.deletedAt)))
      .orderBy(questions.sortIndex),
  ]);
  return { ...record, cards: cardRecords, questions: questionRecords };
}

async function assertCanGenerate(
  writer: AccountWriter,
  { classId, type }: Pick<StudySetRecord, 'classId' | 'type'>,
): Promise<void> {
  await assertClassWritable(writer.transaction, writer.user.id, writer.limits, classId);
  assertTypeAllowed(type, writer.limits);
  await assertCanEnqueueJob(writer);
}

async function insertStudySet(writer: AccountWriter, newStudySet: NewStudySet): Promise<void> {
  await assertCanGenerate(writer, newStudySet);
  const isDrill = newStudySet.type === 'drill';
  const studySet = { ...newStudySet, topicIds: isDrill ? (newStudySet.topicIds ?? []) : [] };
  const sources = await findSources(writer.transaction, studySet);
  assertSourcesReady(studySet, sources);

  const subjects = isDrill ? sources.topicNames : sources.materials.map(({ title }) => title);
  await writer.insertRows(studySets, [
    {
      ...studySet,
      title: studySet.title ?? formatDefaultTitle(subjects),
      status: 'generating',
      createdAt: writer.timestamp,
    },
  ]);
  await writer.enqueueJob('generate', { userId: writer.user.id, studySetId: studySet.id });
}

export function createStudySet(
  dependencies: Dependencies,
  userId: string,
  newStudySet: NewStudySet,
): Promise<StudySetRecord> {
  return writeToAccount(dependencies, userId, async (writer) => {
    const storedStudySet = await findStudySet(writer.transaction, newStudySet.id);
    if (!storedStudySet) await insertStudySet(writer, newStudySet);
    return getStudySetRecord(writer.transaction, userId, newStudySet.id);
  });
}

export function retryStudySet(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<StudySetRecord> {
  return writeToAccount(dependencies, userId, async (writer) => {
    const record = await getStudySetRecord(writer.transaction, userId, id);
    if (record.status !== 'failed') return record;

    await assertCanGenerate(writer, record);
    const changes = { status: 'generating', error: null } as const;
    await writer.updateRows(studySets, eq(studySets.id, id), changes);
    await writer.enqueueJob('generate', { userId, studySetId: id });
    return { ...record, ...changes };
  });
}

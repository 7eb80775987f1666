import { and, eq, isNull, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { insertInBulk } from '../../db/insertInBulk';
import { prepareQuery } from '../../db/prepareQuery';
import { materials, type MaterialRow } from '../../db/schema/materials';
import { classes, terms } from '../../db/schema/planner';
import { syllabusItems } from '../../db/schema/syllabus';
import type { Dependencies } from '../../dependencies';
import type { Passage, SyllabusItem, SyllabusRequest } from '../../engines/studyEngine';
import { ApiError } from '../../http/errors';
import { getMaterial, updateMaterial } from '../materials/materials.service';
import { listPassages } from '../materials/passages.service';
import { writeJobResult, type MaterialJob } from '../materials/processing.service';
import type { AccountWriter } from '../sync/accountWriter';
import type { Syllabus } from './syllabus.schemas';

async function findCourse(
  executor: QueryExecutor,
  materialId: string,
): Promise<Omit<SyllabusRequest, 'passages'> | null> {
  const [course] = await prepareQuery(executor, 'find course of syllabus', () =>
    executor
      .select({
        term: { startDate: terms.startDate, endDate: terms.endDate },
        meetings: classes.meetings,
      })
      .from(materials)
      .innerJoin(classes, eq(classes.id, materials.classId))
      .innerJoin(terms, eq(terms.id, classes.termId))
      .where(
        and(
          eq(materials.id, sql.placeholder('materialId')),
          eq(materials.kind, 'syllabus'),
          eq(materials.status, 'processing'),
          isNull(materials.deletedAt),
        ),
      ),
  ).execute({ materialId });
  if (!course) return null;
  const meetingWeekdays = [...new Set(course.meetings.map((meeting) => meeting.weekday))];
  return { term: course.term, meetingWeekdays };
}

/** Returns null unless the material is a syllabus that is still processing. */
export async function findSyllabusItems(
  { database, studyEngine }: Dependencies,
  materialId: string,
  passages: Passage[],
): Promise<SyllabusItem[] | null> {
  const course = await findCourse(database, materialId);
  return course && studyEngine.parseSyllabus({ ...course, passages });
}

/** Also makes the material ready. */
export async function storeSyllabusItems(
  writer: AccountWriter,
  material: MaterialRow,
  items: SyllabusItem[],
): Promise<void> {
  const rows = items.map((item, itemIndex) => ({
    materialId: material.id,
    itemIndex,
    passageId: item.citation.passageId,
    item,
  }));
  await insertInBulk(writer.transaction, syllabusItems, rows);
  await updateMaterial(writer, material, {
    status: 'ready',
    stage: null,
    deadlineCount: items.length,
  });
}

/** Parses a syllabus's stored passages, and stores its items. */
export async function processSyllabus(dependencies: Dependencies, job: MaterialJob): Promise<void> {
  const passages = await listPassages(dependencies.database, job.materialId);
  const items = await findSyllabusItems(dependencies, job.materialId, passages);
  if (!items) return;
  await writeJobResult(dependencies, job, (writer, material) =>
    storeSyllabusItems(writer, material, items),
  );
}

export async function getSyllabus(
  executor: QueryExecutor,
  userId: string,
  materialId: string,
): Promise<Syllabus> {
  const { kind, status } = await getMaterial(executor, userId, materialId);
  if (kind !== 'syllabus') {
    throw new ApiError('not_found', `Material ${materialId} has kind ${kind}, not syllabus`);
  }
  if (status !== 'ready') {
    throw new ApiError('material_not_ready', `Material ${materialId} has status ${status}`);
  }
  const rows = await executor
    .select({ item: syllabusItems.item })
    .from(syllabusItems)
    .where(eq(syllabusItems.materialId, materialId))
    .orderBy(syllabusItems.itemIndex);
  return { items: rows.map((row) => row.item) };
}

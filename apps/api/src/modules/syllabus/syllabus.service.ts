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
import { indexPassages, listPassages, replacePassages } from '../materials/passages.service';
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

async function storePassages(
  dependencies: Dependencies,
  job: MaterialJob,
  passages: Passage[],
): Promise<void> {
  const indexedPassages = await indexPassages(passages);
  await writeJobResult(dependencies, job, ({ transaction }, material) =>
    replacePassages(transaction, material, indexedPassages),
  );
}

/** Also makes the material ready. */
async function storeSyllabusItems(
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

/**
 * Parses a syllabus and stores its items. `newPassages`, if given, are stored during the parsing.
 * Returns false, and does nothing, unless the material is a syllabus that is still processing.
 */
export async function processSyllabus(
  dependencies: Dependencies,
  job: MaterialJob,
  newPassages?: Passage[],
): Promise<boolean> {
  const { database, studyEngine } = dependencies;
  const course = await findCourse(database, job.materialId);
  if (!course) return false;
  const passages = newPassages ?? (await listPassages(database, job.materialId));
  const [items] = await Promise.all([
    studyEngine.parseSyllabus({ ...course, passages }),
    newPassages && storePassages(dependencies, job, newPassages),
  ]);
  await writeJobResult(dependencies, job, (writer, material) =>
    storeSyllabusItems(writer, material, items),
  );
  return true;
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

import { and, eq, isNull } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { insertInBulk } from '../../db/insertInBulk';
import { materials } from '../../db/schema/materials';
import { classes, terms } from '../../db/schema/planner';
import { syllabusItems } from '../../db/schema/syllabus';
import type { Dependencies } from '../../dependencies';
import type { SyllabusRequest } from '../../engines/studyEngine';
import { ApiError } from '../../http/errors';
import { getMaterial, updateMaterial } from '../materials/materials.service';
import { listPassages } from '../materials/passages.service';
import { writeJobResult, type MaterialJob } from '../materials/processing.service';
import type { Syllabus } from './syllabus.schemas';

/** Returns null if the material is deleted or no longer processing. */
async function loadSyllabusRequest(
  executor: QueryExecutor,
  materialId: string,
): Promise<SyllabusRequest | null> {
  const [[course], passages] = await Promise.all([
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
          eq(materials.id, materialId),
          eq(materials.status, 'processing'),
          isNull(materials.deletedAt),
        ),
      ),
    listPassages(executor, materialId),
  ]);
  if (!course) return null;
  const meetingWeekdays = [...new Set(course.meetings.map((meeting) => meeting.weekday))];
  return { passages, term: course.term, meetingWeekdays };
}

/** Parses a syllabus's passages, stores its items and makes the material ready. */
export async function processSyllabus(dependencies: Dependencies, job: MaterialJob): Promise<void> {
  const { materialId } = job;
  const request = await loadSyllabusRequest(dependencies.database, materialId);
  if (!request) return;
  const items = await dependencies.studyEngine.parseSyllabus(request);
  const rows = items.map((item, itemIndex) => ({
    materialId,
    itemIndex,
    passageId: item.citation.passageId,
    item,
  }));

  await writeJobResult(dependencies, job, async (writer, material) => {
    await insertInBulk(writer.transaction, syllabusItems, rows);
    await updateMaterial(writer, material, {
      status: 'ready',
      stage: null,
      deadlineCount: items.length,
    });
  });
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

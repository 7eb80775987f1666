import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { materials } from '../../db/schema/materials';
import { passages } from '../../db/schema/passages';
import { suggestStarters } from '../../engines/extractive/tutor/starters';
import { PASSAGE_COLUMNS } from '../materials/passages.service';
import { createPassageIndex } from './passageIndex.service';

const RECENT_MATERIAL_COUNT = 3;
const PASSAGES_PER_MATERIAL = 40;

/** Takes its topics from the most recent materials, which the student is most likely studying. */
export async function listStarters(database: Database, classIds: string[]): Promise<string[]> {
  const readyMaterials = await database
    .select({ id: materials.id, kind: materials.kind })
    .from(materials)
    .where(
      and(
        inArray(materials.classId, classIds),
        eq(materials.status, 'ready'),
        isNull(materials.deletedAt),
      ),
    )
    .orderBy(desc(materials.createdAt));
  const recentMaterialIds = readyMaterials
    .filter(({ kind }) => kind !== 'syllabus')
    .slice(0, RECENT_MATERIAL_COUNT)
    .map(({ id }) => id);
  const topicPassages = await database
    .select(PASSAGE_COLUMNS)
    .from(passages)
    .where(
      and(
        inArray(passages.materialId, recentMaterialIds),
        lt(passages.passageIndex, PASSAGES_PER_MATERIAL),
      ),
    )
    .orderBy(passages.passageIndex, passages.materialId);

  const hasSyllabus = readyMaterials.some(({ kind }) => kind === 'syllabus');
  return suggestStarters(createPassageIndex(database, classIds), topicPassages, hasSyllabus);
}

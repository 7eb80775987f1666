import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { materials, type MaterialRow } from '../../db/schema/materials';
import { passages } from '../../db/schema/passages';
import { topics, type StudySetRow } from '../../db/schema/study';
import { groupBy } from '../../engines/collections';
import { getMaterialTitle, TITLE_PASSAGE_COUNT } from '../../engines/titles';
import { ApiError } from '../../http/errors';

type SourceIds = Pick<StudySetRow, 'classId' | 'sourceMaterialIds' | 'topicIds'>;

interface SourceMaterial extends Pick<MaterialRow, 'id' | 'fileName' | 'status'> {
  title: string;
}

interface Sources {
  /** In the order of `sourceMaterialIds`. */
  materials: SourceMaterial[];
  topicNames: string[];
}

/** Omits records that are deleted or in another class. The caller checks who owns the class. */
export async function findSources(
  executor: QueryExecutor,
  { classId, sourceMaterialIds, topicIds }: SourceIds,
): Promise<Sources> {
  const materialRows = await executor
    .select({ id: materials.id, fileName: materials.fileName, status: materials.status })
    .from(materials)
    .where(
      and(
        inArray(materials.id, sourceMaterialIds),
        eq(materials.classId, classId),
        isNull(materials.deletedAt),
      ),
    );
  const openingPassages = await executor
    .select({ materialId: passages.materialId, heading: passages.heading })
    .from(passages)
    .where(
      and(
        inArray(
          passages.materialId,
          materialRows.map((row) => row.id),
        ),
        lt(passages.passageIndex, TITLE_PASSAGE_COUNT),
      ),
    )
    .orderBy(passages.passageIndex);
  const passagesByMaterial = groupBy(openingPassages, (passage) => passage.materialId);
  const topicRows = await executor
    .select({ name: topics.name })
    .from(topics)
    .where(and(inArray(topics.id, topicIds), eq(topics.classId, classId), isNull(topics.deletedAt)))
    .orderBy(topics.name);

  return {
    materials: sourceMaterialIds
      .flatMap((id) => materialRows.filter((row) => row.id === id))
      .map((row) => ({
        ...row,
        title: getMaterialTitle(row.fileName, passagesByMaterial.get(row.id) ?? []),
      })),
    topicNames: topicRows.map((row) => row.name),
  };
}

export function assertSourcesReady(
  { classId, sourceMaterialIds, topicIds }: SourceIds,
  sources: Sources,
): void {
  for (const id of sourceMaterialIds) {
    const status = sources.materials.find((material) => material.id === id)?.status;
    if (!status) throw new ApiError('not_found', `Class ${classId} has no material with id ${id}`);
    if (status !== 'ready') {
      throw new ApiError('material_not_ready', `Material ${id} has status ${status}`);
    }
  }
  if (sources.topicNames.length < topicIds.length) {
    throw new ApiError('not_found', `topicIds has an id that is no topic of class ${classId}`);
  }
}

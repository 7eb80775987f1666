import { and, desc, eq, ne } from 'drizzle-orm';
import type { NewStudySet } from '../../api/generatedApi';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Material, StudySet } from '../../db/records';
import { materials } from '../../db/schema/materials';
import { cards, questions, studySets } from '../../db/schema/study';
import { getCitedMaterialId, isInScope } from './studyScope';
import { MAX_SOURCE_COUNT, omitSyllabi } from './studySets.rules';

/** Without `sourceMaterialIds`, the sources are the materials that the topics' cards and questions cite. */
export type GenerationRequest = Omit<NewStudySet, 'id' | 'sourceMaterialIds'> & {
  sourceMaterialIds?: string[];
};

export function listReadyMaterials(executor: QueryExecutor, classId: string): Promise<Material[]> {
  return executor
    .select()
    .from(materials)
    .where(and(eq(materials.classId, classId), eq(materials.status, 'ready')))
    .orderBy(desc(materials.createdAt));
}

async function listCitedMaterialIds(
  executor: QueryExecutor,
  topicIds: string[],
): Promise<(string | null)[]> {
  const rows = await executor
    .select({ id: getCitedMaterialId(cards) })
    .from(cards)
    .where(isInScope(cards, { topicIds }))
    .union(
      executor
        .select({ id: getCitedMaterialId(questions) })
        .from(questions)
        .where(isInScope(questions, { topicIds })),
    );
  return rows.map(({ id }) => id);
}

/** Returns the request's sources that exist and are ready, from the oldest to the newest. */
export async function resolveSourceIds(
  executor: QueryExecutor,
  { classId, sourceMaterialIds, topicIds = [] }: GenerationRequest,
): Promise<string[]> {
  const readyMaterials = await listReadyMaterials(executor, classId);
  const requestedIds = sourceMaterialIds ?? (await listCitedMaterialIds(executor, topicIds));
  const requestedMaterials = readyMaterials.filter(({ id }) => requestedIds.includes(id));
  const hasUncitedTopics = !sourceMaterialIds && requestedMaterials.length === 0;
  return (hasUncitedTopics ? omitSyllabi(readyMaterials) : requestedMaterials)
    .slice(0, MAX_SOURCE_COUNT)
    .map(({ id }) => id)
    .reverse();
}

/** Finds the newest set of `type` that has these sources and has not failed. It may lack the deleted ones. */
export async function findSetWithSources(
  executor: QueryExecutor,
  { classId, type, sourceMaterialIds }: Pick<StudySet, 'classId' | 'type' | 'sourceMaterialIds'>,
): Promise<Pick<StudySet, 'id' | 'status'> | null> {
  const candidates = await executor
    .select({ id: studySets.id, status: studySets.status, sourceIds: studySets.sourceMaterialIds })
    .from(studySets)
    .where(
      and(eq(studySets.classId, classId), eq(studySets.type, type), ne(studySets.status, 'failed')),
    )
    .orderBy(desc(studySets.createdAt));
  const requiredIds = (await listReadyMaterials(executor, classId))
    .map(({ id }) => id)
    .filter((id) => sourceMaterialIds.includes(id));
  const match = candidates.find(
    ({ sourceIds }) =>
      sourceIds.length > 0 &&
      sourceIds.every((id) => sourceMaterialIds.includes(id)) &&
      requiredIds.every((id) => sourceIds.includes(id)),
  );
  return match ?? null;
}

export const { useFindSetWithSourcesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    findSetWithSources: build.query(defineLocalQuery([studySets, materials], findSetWithSources)),
  }),
});

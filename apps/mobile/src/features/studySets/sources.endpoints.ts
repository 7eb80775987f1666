import { and, desc, eq, ne } from 'drizzle-orm';
import type { NewStudySet } from '../../api/generatedApi';
import { isInList } from '../../db/bulk';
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

export type SetSources = Pick<StudySet, 'classId' | 'sourceMaterialIds'>;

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

/** Lists the sets that have these sources and have not failed, the newest first. A set may lack the deleted sources. */
export async function listSetsWithSources(
  executor: QueryExecutor,
  { classId, sourceMaterialIds }: SetSources,
): Promise<Pick<StudySet, 'id' | 'type' | 'status'>[]> {
  const { id, type, status } = studySets;
  const candidates = await executor
    .select({ id, type, status, sourceIds: studySets.sourceMaterialIds })
    .from(studySets)
    .where(and(eq(studySets.classId, classId), ne(status, 'failed')))
    .orderBy(desc(studySets.createdAt));
  const existingSources = await executor
    .select({ id: materials.id })
    .from(materials)
    .where(isInList(materials.id, sourceMaterialIds));
  return candidates.filter(
    ({ sourceIds }) =>
      sourceIds.length > 0 &&
      sourceIds.every((sourceId) => sourceMaterialIds.includes(sourceId)) &&
      existingSources.every((source) => sourceIds.includes(source.id)),
  );
}

export const { useListSetsWithSourcesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listSetsWithSources: build.query(defineLocalQuery([studySets, materials], listSetsWithSources)),
  }),
});

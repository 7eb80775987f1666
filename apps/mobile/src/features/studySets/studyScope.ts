import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isInList } from '../../db/bulk';
import type { cards, questions } from '../../db/schema/study';

/** Selects the cards or questions that match every field that is set. */
export interface StudyScope {
  classId?: string;
  studySetId?: string;
  ids?: string[];
  topicIds?: string[];
  /** Matches the material of the citation. */
  materialIds?: string[];
}

export type ScopeParams = Partial<Record<keyof StudyScope, string>>;

export function serializeScope({
  classId,
  studySetId,
  ids,
  topicIds,
  materialIds,
}: StudyScope): ScopeParams {
  return {
    classId,
    studySetId,
    ids: ids?.join(),
    topicIds: topicIds?.join(),
    materialIds: materialIds?.join(),
  };
}

export function parseScope({
  classId,
  studySetId,
  ids,
  topicIds,
  materialIds,
}: ScopeParams): StudyScope {
  return {
    classId,
    studySetId,
    ids: ids?.split(','),
    topicIds: topicIds?.split(','),
    materialIds: materialIds?.split(','),
  };
}

export function isInScope(
  table: typeof cards | typeof questions,
  { classId, studySetId, ids, topicIds, materialIds }: StudyScope,
): SQL | undefined {
  return and(
    classId ? eq(table.classId, classId) : undefined,
    studySetId ? eq(table.studySetId, studySetId) : undefined,
    ids && isInList(table.id, ids),
    topicIds && isInList(table.topicId, topicIds),
    materialIds && isInList(getCitedMaterialId(table), materialIds),
  );
}

export function getCitedMaterialId(table: typeof cards | typeof questions): SQL<string | null> {
  return sql`${table.citation} ->> 'materialId'`;
}

import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Item, Material, StudySet } from '../../db/records';
import { materials } from '../../db/schema/materials';
import { items } from '../../db/schema/planner';
import { studySets } from '../../db/schema/study';

const MAX_MATCHES_PER_TABLE = 4;

export interface TitleMatches {
  items: Item[];
  materials: Material[];
  studySets: Pick<StudySet, 'id' | 'type' | 'title'>[];
}

/** Finds a class's records whose title contains every word of `text`. */
async function searchTitles(
  executor: QueryExecutor,
  { classId, text }: { classId: string; text: string },
): Promise<TitleMatches> {
  const containsWords = (column: SQLiteColumn): SQL | undefined =>
    and(...text.split(/\s+/).map((word) => sql`instr(lower(${column}), lower(${word})) > 0`));
  return {
    items: await executor
      .select()
      .from(items)
      .where(and(eq(items.classId, classId), containsWords(items.title)))
      .orderBy(eq(items.status, 'done'), items.dueAt)
      .limit(MAX_MATCHES_PER_TABLE),
    materials: await executor
      .select()
      .from(materials)
      .where(and(eq(materials.classId, classId), containsWords(materials.fileName)))
      .orderBy(desc(materials.createdAt))
      .limit(MAX_MATCHES_PER_TABLE),
    studySets: await executor
      .select({ id: studySets.id, type: studySets.type, title: studySets.title })
      .from(studySets)
      .where(and(eq(studySets.classId, classId), containsWords(studySets.title)))
      .orderBy(desc(studySets.createdAt))
      .limit(MAX_MATCHES_PER_TABLE),
  };
}

export const { useSearchTitlesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    searchTitles: build.query(defineLocalQuery([items, materials, studySets], searchTitles)),
  }),
});

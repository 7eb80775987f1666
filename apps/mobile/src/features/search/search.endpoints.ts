import { desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Item, Material, StudySet } from '../../db/records';
import { materials } from '../../db/schema/materials';
import { items } from '../../db/schema/planner';
import { studySets } from '../../db/schema/study';
import { normalizeText } from '../../lib/normalizeText';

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
  const words = normalizeText(text).split(' ');

  // SQLite's lower() and LIKE ignore case only for ASCII letters.
  function selectMatches<Row>(rows: Row[], getTitle: (row: Row) => string): Row[] {
    const matches = rows.filter((row) => {
      const title = normalizeText(getTitle(row));
      return words.every((word) => title.includes(word));
    });
    return matches.slice(0, MAX_MATCHES_PER_TABLE);
  }

  const classItems = await executor
    .select()
    .from(items)
    .where(eq(items.classId, classId))
    .orderBy(eq(items.status, 'done'), items.dueAt);
  const classMaterials = await executor
    .select()
    .from(materials)
    .where(eq(materials.classId, classId))
    .orderBy(desc(materials.createdAt));
  const classSets = await executor
    .select({ id: studySets.id, type: studySets.type, title: studySets.title })
    .from(studySets)
    .where(eq(studySets.classId, classId))
    .orderBy(desc(studySets.createdAt));
  return {
    items: selectMatches(classItems, (item) => item.title),
    materials: selectMatches(classMaterials, (material) => material.fileName),
    studySets: selectMatches(classSets, (studySet) => studySet.title),
  };
}

export const { useSearchTitlesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    searchTitles: build.query(defineLocalQuery([items, materials, studySets], searchTitles)),
  }),
});

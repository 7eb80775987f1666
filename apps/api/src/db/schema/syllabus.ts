import { index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { SyllabusItem } from '../../engines/studyEngine';
import { passages } from './passages';

/** The items found in a syllabus, before the student reviews them. */
export const syllabusItems = pgTable(
  'syllabus_items',
  {
    materialId: uuid().notNull(),
    itemIndex: integer().notNull(),
    /** The cited passage. Deleting a material deletes its passages, and so its items. */
    passageId: uuid()
      .notNull()
      .references(() => passages.id, { onDelete: 'cascade' }),
    item: jsonb().$type<SyllabusItem>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.materialId, table.itemIndex] }),
    index().on(table.passageId),
  ],
);

import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Block, SourceLocation } from '../../documents/blocks';
import { materials } from './materials';

export const passages = pgTable(
  'passages',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    classId: uuid().notNull(),
    materialId: uuid()
      .notNull()
      .references(() => materials.id, { onDelete: 'cascade' }),
    /** Reading order within the material, from 0. */
    passageIndex: integer().notNull(),
    heading: text(),
    location: jsonb().$type<SourceLocation>(),
    text: text().notNull(),
    blocks: jsonb().$type<Block[]>().notNull(),
  },
  (table) => [index().on(table.materialId, table.passageIndex)],
);

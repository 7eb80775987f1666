import {
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Block, SourceLocation } from '../../documents/blocks';
import { materials } from './materials';
import { classes } from './planner';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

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
    /** The passage's search terms, and `classId` as one more term. */
    searchVector: tsvector().notNull(),
  },
  (table) => [
    index().on(table.materialId, table.passageIndex),
    index().using('gin', table.searchVector),
  ],
);

/** A class's vocabulary: the number of its passages that have each term in `searchVector`. */
export const classTerms = pgTable(
  'class_terms',
  {
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    term: text().notNull(),
    passageCount: integer().notNull(),
  },
  // text_pattern_ops serves prefix searches under any database collation.
  (table) => [uniqueIndex().on(table.classId, table.term.op('text_pattern_ops'))],
);

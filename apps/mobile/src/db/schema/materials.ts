import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  MaterialError,
  MaterialKind,
  MaterialPart,
  MaterialStage,
  Passage,
} from '../../api/generatedApi';
import { classChildColumns } from '../columns';
import type { Material } from '../records';

export const materials = sqliteTable('materials', {
  ...classChildColumns,
  kind: text().$type<MaterialKind>().notNull(),
  fileName: text().notNull(),
  mimeType: text().notNull(),
  sizeBytes: integer().notNull(),
  partCount: integer().notNull(),
  durationSec: integer(),
  status: text().$type<Material['status']>().notNull(),
  stage: text().$type<MaterialStage>(),
  progress: real(),
  error: text().$type<MaterialError>(),
  deadlineCount: integer(),
  reviewedAt: text(),
  createdAt: text().notNull(),
});

export interface CachedContent {
  passages: Pick<Passage, 'id' | 'blocks'>[];
  parts: MaterialPart[];
}

/** Device-only: the text of each ready material that has been opened, for reading offline. */
export const materialContents = sqliteTable('materialContents', {
  materialId: text().primaryKey(),
  content: text({ mode: 'json' }).$type<CachedContent>().notNull(),
});

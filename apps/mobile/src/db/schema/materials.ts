import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MaterialError, MaterialKind, MaterialStage } from '../../api/generatedApi';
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

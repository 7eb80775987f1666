import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FileFormat } from '../../documents/fileFormats';
import type { Segment } from '../../documents/segments';
import { instant } from '../columns';
import { createVersionIndex } from '../syncedColumns';
import { classChildColumns } from './planner';

export const MATERIAL_KINDS = [
  'syllabus',
  'notes',
  'slides',
  'guide',
  'recording',
  'other',
] as const;
export const MATERIAL_STATUSES = ['queued', 'uploading', 'processing', 'ready', 'failed'] as const;
export const MATERIAL_STAGES = [
  'extracting',
  'recognizing',
  'transcribing',
  'parsing_syllabus',
] as const;
export const MATERIAL_ERRORS = [
  'file_empty',
  'file_too_large',
  'file_encrypted',
  'file_unsupported',
  'file_corrupt',
  'no_text',
  'too_many_pages',
  'too_many_scanned_pages',
  'image_too_large',
  'unpacked_too_large',
  'too_complex',
  'transcription_unavailable',
  'processing_failed',
] as const;

export const materials = pgTable(
  'materials',
  {
    ...classChildColumns,
    kind: text({ enum: MATERIAL_KINDS }).notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    partCount: integer().notNull().default(1),
    durationSec: integer(),
    status: text({ enum: MATERIAL_STATUSES }).notNull(),
    stage: text({ enum: MATERIAL_STAGES }),
    progress: doublePrecision(),
    error: text({ enum: MATERIAL_ERRORS }),
    deadlineCount: integer(),
    reviewedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);
export type MaterialRow = typeof materials.$inferSelect;

const partColumns = {
  materialId: uuid()
    .notNull()
    .references(() => materials.id, { onDelete: 'cascade' }),
  partIndex: integer().notNull(),
};

/** One stored file: a document, a photo or a piece of a recording. */
export const materialParts = pgTable(
  'material_parts',
  {
    storageKey: text().primaryKey(),
    ...partColumns,
    userId: uuid().notNull(),
    format: text().$type<FileFormat>().notNull(),
    sizeBytes: integer().notNull(),
    durationSec: doublePrecision(),
  },
  (table) => [unique().on(table.materialId, table.partIndex), index().on(table.userId)],
);
export type MaterialPartRow = typeof materialParts.$inferSelect;

/** The state of text recognition or transcription, kept until the whole material is read. */
export const materialSegments = pgTable(
  'material_segments',
  {
    ...partColumns,
    segmentIndex: integer().notNull(),
    source: jsonb().$type<Segment['source']>(),
    isPending: boolean().notNull(),
    blocks: jsonb().$type<Segment['blocks']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.materialId, table.segmentIndex] })],
);

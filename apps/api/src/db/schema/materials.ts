import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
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

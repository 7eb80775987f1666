import { and, eq, gt, inArray, isNull, ne, notInArray, or, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord, Material } from '../../db/records';
import { materials } from '../../db/schema/materials';
import { classes } from '../../db/schema/planner';
import { uploads, type Upload } from '../../db/schema/uploads';

/** A material as the student sees it: this device's upload until that ends, then the synced record. */
export type MaterialEntry = { classRecord: ClassRecord } & (
  (Upload & { source: 'upload' }) | (Material & { source: 'server' })
);

export const ENTRY_TABLES = [materials, uploads, classes];

/** Returns the newest entry first. */
async function listEntries(
  executor: QueryExecutor,
  uploadCondition: SQL,
  materialCondition: SQL | undefined = uploadCondition,
): Promise<MaterialEntry[]> {
  const uploadRows = await executor
    .select({ upload: uploads, classRecord: classes })
    .from(uploads)
    .innerJoin(classes, eq(classes.id, uploads.classId))
    .where(and(uploadCondition, inArray(uploads.status, ['queued', 'failed'])));
  const uploadIds = executor.select({ id: uploads.id }).from(uploads);
  const materialRows = await executor
    .select({ material: materials, classRecord: classes })
    .from(materials)
    .innerJoin(classes, eq(classes.id, materials.classId))
    .where(and(materialCondition, notInArray(materials.id, uploadIds)));
  return [
    ...uploadRows.map(({ upload, ...row }) => ({ ...upload, ...row, source: 'upload' as const })),
    ...materialRows.map(({ material, ...row }) => ({
      ...material,
      ...row,
      source: 'server' as const,
    })),
  ].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

function listClassEntries(executor: QueryExecutor, classId: string): Promise<MaterialEntry[]> {
  return listEntries(executor, eq(classes.id, classId));
}

/**
 * The active classes' materials that are not ready, and their syllabi that wait for review. A
 * recording on a server without transcription is left out, because the student cannot fix that.
 */
function listPendingEntries(executor: QueryExecutor): Promise<MaterialEntry[]> {
  const isActive = eq(classes.isActive, true);
  const isUnfinished = and(
    ne(materials.status, 'ready'),
    or(isNull(materials.error), ne(materials.error, 'transcription_unavailable')),
  );
  const needsReview = and(gt(materials.deadlineCount, 0), isNull(materials.reviewedAt));
  return listEntries(executor, isActive, and(isActive, or(isUnfinished, needsReview)));
}

async function findEntry(executor: QueryExecutor, id: string): Promise<MaterialEntry | null> {
  const [entry] = await listEntries(executor, eq(uploads.id, id), eq(materials.id, id));
  return entry ?? null;
}

export const {
  useListMaterialEntriesQuery,
  useListPendingMaterialEntriesQuery,
  useGetMaterialEntryQuery,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    listMaterialEntries: build.query(defineLocalQuery(ENTRY_TABLES, listClassEntries)),
    listPendingMaterialEntries: build.query(defineLocalQuery(ENTRY_TABLES, listPendingEntries)),
    getMaterialEntry: build.query(defineLocalQuery(ENTRY_TABLES, findEntry)),
  }),
});

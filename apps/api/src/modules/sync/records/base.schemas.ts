import { z } from 'zod';
import { idSchema, instantSchema } from '../../../http/schemas';

export const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema> & Record<string, unknown>;

export const SYNCED_FIELDS = { id: true, updatedAt: true, deletedAt: true } as const;

export const classChildSchema = syncedRecordSchema.extend({ classId: idSchema });

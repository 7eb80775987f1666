import { z } from 'zod';
import { errorCodeSchema } from '../../http/errors';
import { instantSchema } from '../../http/schemas';
import { accountSchema } from '../account/account.schemas';
import { TABLE_NAMES, type SyncedTable } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

function createChangesSchema<Schema extends z.ZodType>(
  getRecordSchema: (syncedTable: SyncedTable) => Schema | undefined,
): z.ZodObject<Record<string, z.ZodOptional<z.ZodArray<Schema>>>> {
  const entries = TABLE_NAMES.flatMap((tableName) => {
    const recordSchema = getRecordSchema(SYNCED_TABLES[tableName]);
    return recordSchema ? [[tableName, z.array(recordSchema).optional()] as const] : [];
  });
  return z.strictObject(Object.fromEntries(entries));
}

/** Checks the envelope only, so that one invalid record does not fail the request. */
export const pushEnvelopeSchema = z.object({
  changes: createChangesSchema(() => z.unknown()),
});
export type PushedChanges = z.infer<typeof pushEnvelopeSchema>['changes'];

export const pushRequestSchema = z.object({
  changes: createChangesSchema(({ push }) => push?.schema).meta({ id: 'PushedChanges' }),
});

const rejectionSchema = z
  .object({
    table: z.enum(TABLE_NAMES),
    id: z.string(),
    code: errorCodeSchema,
    message: z.string().optional(),
  })
  .meta({ id: 'Rejection' });
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushResponseSchema = z.object({ rejected: z.array(rejectionSchema) });

export const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const pullResponseSchema = z
  .object({
    changes: createChangesSchema(({ schema }) => schema).meta({ id: 'PulledChanges' }),
    cursor: z.int(),
    hasMore: z.boolean(),
    serverTime: instantSchema,
    account: accountSchema,
  })
  .meta({ id: 'PullResponse' });
export type PullPage = Pick<z.infer<typeof pullResponseSchema>, 'changes' | 'cursor' | 'hasMore'>;

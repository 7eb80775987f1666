import { z } from 'zod';
import { formatIssues } from '../../http/errors';
import type { SyncedRecord } from './records/base.schemas';
import type { Rejection } from './sync.schemas';
import type { TableName } from './syncedTable';

/** At least the longest array that a record schema accepts. */
const MAX_ARRAY_LENGTH = 200;

const recordIdSchema = z.object({ id: z.string() }).catch({ id: '' });

/** Zod validates every element before an array's length, which takes seconds for millions. */
function hasOversizedArray(input: unknown): boolean {
  if (typeof input !== 'object' || input === null) return false;
  return Object.values(input).some(
    (value) => Array.isArray(value) && value.length > MAX_ARRAY_LENGTH,
  );
}

const boundedInputSchema = z.unknown().refine((input) => !hasOversizedArray(input), {
  error: `Expected arrays of at most ${MAX_ARRAY_LENGTH} elements`,
  abort: true,
});

export function parseRecords(
  tableName: TableName,
  recordSchema: z.ZodType<SyncedRecord>,
  inputs: unknown[],
): { records: SyncedRecord[]; rejections: Rejection[] } {
  const schema = boundedInputSchema.pipe(recordSchema);
  const records: SyncedRecord[] = [];
  const rejections: Rejection[] = [];
  for (const input of inputs) {
    const result = schema.safeParse(input);
    if (result.success) {
      records.push(result.data);
    } else {
      const { id } = recordIdSchema.parse(input);
      const message = formatIssues(result.error);
      rejections.push({ table: tableName, id, code: 'invalid_request', message });
    }
  }
  return { records, rejections };
}

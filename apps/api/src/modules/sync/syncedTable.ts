import type { z } from 'zod';
import type { ErrorCode } from '../../http/errors';
import type { Limits } from '../account/account.schemas';
import type { AccountWriter, SyncedPgTable } from './accountWriter';
import type { SyncedRecord } from './records/base.schemas';

/** Parents come before children: a push is applied in this order. */
export const TABLE_NAMES = [
  'terms',
  'preferences',
  'classes',
  'materials',
  'items',
  'topics',
  'studySets',
  'cards',
  'questions',
  'attempts',
  'studySessions',
  'studyBlocks',
  'chatThreads',
  'chatMessages',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];
export type ReferencedTableName = TableName | 'passages';

export interface PushContext {
  userId: string;
  limits: Limits;
  /** The limits when `record` was written, since a premium edit can sync after a lapse. */
  getLimitsAtWrite: (record: { updatedAt: string }) => Limits;
  activeClassIds: Set<string>;
}

interface PushRules<Pushed = SyncedRecord> {
  /** The fields that a client may write. All others are ignored. */
  schema: z.ZodType<Pushed> & Pick<z.ZodObject, 'shape'>;
  /** True if only a route or a job creates the records. */
  isUpdateOnly?: boolean;
  /** Ids, other than the parents', that must belong to the account. Their records may be deleted. */
  getReferences?(
    record: Pushed,
  ): Partial<Record<ReferencedTableName, (string | null | undefined)[]>>;
  /** Returns the reason to reject `record`, or null. */
  findViolation?(
    record: Pushed,
    stored: Pushed | undefined,
    context: PushContext,
  ): ErrorCode | null;
}

export interface SyncedTable<Pushed = SyncedRecord> {
  table: SyncedPgTable;
  /** The fields that a pull returns. */
  schema: z.ZodObject;
  /** The parent table by field name. Deleting a parent deletes the record. */
  parents?: Record<string, TableName>;
  /** True if a deletion overrides every other write, earlier or later. */
  isDeletionFinal?: boolean;
  /** Overwrites the student's content in a deleted record, whose row stays so that it syncs. */
  tombstoneValues?: Record<string, unknown>;
  /** Removes what the deleted records own outside the synced tables. */
  deleteDependents?: (writer: AccountWriter, deletedIds: string[]) => Promise<void>;
  /** Omitted if clients cannot write the table. */
  push?: PushRules<Pushed>;
}

/** Types the `push` callbacks from `push.schema`. */
export function defineSyncedTable<Pushed extends SyncedRecord>(
  definition: SyncedTable<Pushed>,
): SyncedTable {
  return definition;
}

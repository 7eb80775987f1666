import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { runTransaction, type Transaction } from '../../db/connection';
import { insertInBulk } from '../../db/insertInBulk';
import { users, type User } from '../../db/schema/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import type { JobName, JobPayloads } from '../../jobs/jobTypes';
import { getLimits } from '../account/account.rules';
import type { Limits } from '../account/account.schemas';

export type SyncedPgTable = PgTable &
  Record<'id' | 'userId' | 'version' | 'updatedAt' | 'deletedAt', PgColumn>;

type NewRow<Table extends SyncedPgTable> = Omit<
  Table['$inferInsert'],
  'userId' | 'version' | 'updatedAt'
> & {
  updatedAt?: string;
};

/** Writes one account's synced rows, giving each written row the account's next version. */
export class AccountWriter {
  readonly limits: Limits;
  /** The time of the transaction, as an ISO 8601 string. */
  readonly timestamp: string;
  latestVersion: number;

  constructor(
    private readonly dependencies: Dependencies,
    readonly transaction: Transaction,
    readonly user: User,
  ) {
    const currentTime = dependencies.getCurrentTime();
    this.limits = getLimits(user, currentTime);
    this.timestamp = currentTime.toISOString();
    this.latestVersion = user.syncVersion;
  }

  /** On an `id` conflict, overwrites `overwrittenFields`, or throws if there are none. */
  async insertRows<Table extends SyncedPgTable>(
    table: Table,
    rows: NewRow<Table>[],
    overwrittenFields: string[] = [],
  ): Promise<void> {
    const versionedRows = rows.map((row, index) => ({
      updatedAt: this.timestamp,
      ...row,
      userId: this.user.id,
      version: this.latestVersion + index + 1,
    }));
    this.latestVersion += rows.length;
    await insertInBulk<PgTable>(this.transaction, table, versionedRows, overwrittenFields);
  }

  /**
   * Updates the account's undeleted rows that match `condition`, and returns their ids. It leaves
   * `updatedAt` unchanged, so that a job's status update never overrides an offline edit.
   */
  async updateRows<Table extends SyncedPgTable>(
    table: Table,
    condition: SQL | undefined,
    values: PgUpdateSetSource<Table>,
  ): Promise<string[]> {
    const target: SyncedPgTable = table;
    const matches = this.transaction
      .select({ id: target.id, rowNumber: sql`row_number() over ()`.as('row_number') })
      .from(target)
      .where(and(eq(target.userId, this.user.id), isNull(target.deletedAt), condition))
      .as('matches');
    const updatedRows = await this.transaction
      .update(target)
      .set({ ...values, version: sql`${this.latestVersion} + ${matches.rowNumber}` })
      .from(matches)
      .where(eq(target.id, matches.id))
      .returning({ id: target.id });
    this.latestVersion += updatedRows.length;
    return updatedRows.map((row) => row.id as string);
  }

  /** Enqueues a job at the priority of the account's tier. */
  enqueueJob<Name extends JobName>(name: Name, payload: JobPayloads[Name]): Promise<void> {
    return this.dependencies.jobQueue.enqueue(
      this.transaction,
      name,
      payload,
      this.limits.jobPriority,
    );
  }
}

/**
 * Runs `write` in a transaction that holds the account's row lock. Versions therefore commit in
 * order, and a pull never skips one.
 */
export function writeToAccount<Result>(
  dependencies: Dependencies,
  userId: string,
  write: (writer: AccountWriter) => Promise<Result>,
): Promise<Result> {
  return runTransaction(dependencies.database, async (transaction) => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) throw new ApiError('unauthorized', `Account ${userId} is deleted`);

    const writer = new AccountWriter(dependencies, transaction, user);
    const result = await write(writer);
    if (writer.latestVersion > user.syncVersion) {
      await transaction
        .update(users)
        .set({ syncVersion: writer.latestVersion })
        .where(eq(users.id, userId));
    }
    return result;
  });
}

export function getColumn(table: SyncedPgTable, field: string): PgColumn {
  const column = getTableColumns(table)[field];
  if (!column) throw new Error(`The table has no column for field ${field}`);
  return column;
}

import { and, eq, getTableName, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { runTransaction, type Transaction } from '../../db/connection';
import { insertInBulk } from '../../db/insertInBulk';
import { prepareQuery } from '../../db/prepareQuery';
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

  /** True if the account has ACCOUNT_RECORDS_PER_TABLE rows in `table`, deleted ones included. */
  async isTableFull(table: SyncedPgTable): Promise<boolean> {
    const maxRowCount = this.dependencies.config.ACCOUNT_RECORDS_PER_TABLE;
    // Each row has its own version, so most accounts need no count.
    if (this.latestVersion < maxRowCount) return false;
    return (await this.transaction.$count(table, eq(table.userId, this.user.id))) >= maxRowCount;
  }

  async assertTableNotFull(table: SyncedPgTable): Promise<void> {
    if (await this.isTableFull(table)) {
      throw new ApiError(
        'storage_limit_reached',
        `The account's rows in ${getTableName(table)} reach ACCOUNT_RECORDS_PER_TABLE`,
      );
    }
  }

  async insertRows<Table extends SyncedPgTable>(
    table: Table,
    rows: NewRow<Table>[],
  ): Promise<void> {
    if (rows.length === 0) return;
    await this.assertTableNotFull(table);
    await this.upsertRows(table, rows, []);
  }

  /** On an `id` conflict, overwrites `overwrittenFields`, or throws if there are none. */
  async upsertRows<Table extends SyncedPgTable>(
    table: Table,
    rows: NewRow<Table>[],
    overwrittenFields: string[],
  ): Promise<void> {
    const versionedRows = rows.map((row, index) => ({
      ...row,
      updatedAt: row.updatedAt ?? this.timestamp,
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

async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const [user] = await prepareQuery(transaction, 'lock user', () =>
    transaction
      .select()
      .from(users)
      .where(eq(users.id, sql.placeholder('userId')))
      .for('no key update'),
  ).execute({ userId });
  if (!user) throw new ApiError('unauthorized', `Account ${userId} is deleted`);
  return user;
}

async function storeSyncVersion({
  transaction,
  user,
  latestVersion,
}: AccountWriter): Promise<void> {
  if (latestVersion === user.syncVersion) return;
  await prepareQuery(transaction, 'store sync version', () =>
    transaction
      .update(users)
      .set({ syncVersion: sql`${sql.placeholder('latestVersion')}` })
      .where(eq(users.id, sql.placeholder('userId'))),
  ).execute({ userId: user.id, latestVersion });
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
    const writer = new AccountWriter(
      dependencies,
      transaction,
      await lockUser(transaction, userId),
    );
    const result = await write(writer);
    await storeSyncVersion(writer);
    return result;
  });
}

import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getColumn } from '../../db/columns';
import type { Database } from '../../db/connection';
import { prepareQuery } from '../../db/prepareQuery';
import { users, type User } from '../../db/schema/accounts';
import type { PullPage } from './sync.schemas';
import { TABLE_NAMES, type TableName } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

const PAGE_SIZE = 1000;

/** The versions of an account above `since`, up to and including `until`. */
type VersionRange = { userId: string; since: number; until: number };

interface PageTable {
  tableName: TableName;
  rowCount: number;
  maxVersion: number;
}

export function getRecordColumns(tableName: TableName): Record<string, PgColumn> {
  const { table, schema } = SYNCED_TABLES[tableName];
  return Object.fromEntries(
    Object.keys(schema.shape).map((field) => [field, getColumn(table, field)]),
  );
}

/** Has a placeholder for each field of a `VersionRange`. */
function matchVersionRange(tableName: TableName): SQL | undefined {
  const { table } = SYNCED_TABLES[tableName];
  return and(
    eq(table.userId, sql.placeholder('userId')),
    gt(table.version, sql.placeholder('since')),
    lte(table.version, sql.placeholder('until')),
  );
}

function selectPageVersions(): SQL {
  const firstVersions = sql.raw(`order by version limit ${PAGE_SIZE}`);
  const versionQueries = TABLE_NAMES.map(
    (tableName) => sql`(
      select ${tableName}::text as name, version from ${SYNCED_TABLES[tableName].table}
      where ${matchVersionRange(tableName)} ${firstVersions}
    )`,
  );
  return sql`${sql.join(versionQueries, sql` union all `)} ${firstVersions}`;
}

/** Groups the first PAGE_SIZE versions of `range` by table. */
function listPageTables(database: Database, range: VersionRange): Promise<PageTable[]> {
  return prepareQuery(database, 'list page tables', () =>
    database
      .select({
        tableName: sql<TableName>`name`,
        rowCount: sql`count(*)`.mapWith(Number),
        maxVersion: sql`max(version)`.mapWith(Number),
      })
      .from(sql`(${selectPageVersions()}) as page`)
      .groupBy(sql`name`),
  ).execute(range);
}

function listRecords(
  database: Database,
  tableName: TableName,
  range: VersionRange,
): Promise<Record<string, unknown>[]> {
  return prepareQuery(database, `pull ${tableName}`, () =>
    database
      .select(getRecordColumns(tableName))
      .from(SYNCED_TABLES[tableName].table)
      .where(matchVersionRange(tableName)),
  ).execute(range);
}

async function hasVersionAbove(
  database: Database,
  userId: string,
  cursor: number,
): Promise<boolean> {
  const [account] = await prepareQuery(database, 'read sync version', () =>
    database
      .select({ syncVersion: users.syncVersion })
      .from(users)
      .where(eq(users.id, sql.placeholder('userId'))),
  ).execute({ userId });
  return account !== undefined && account.syncVersion > cursor;
}

/**
 * Needs no snapshot: every version up to `user.syncVersion` is committed. A row that changes during
 * the pull moves above the returned cursor, so `hasMore` is read last.
 */
export async function pullChanges(
  database: Database,
  user: User,
  requestedSince: number,
): Promise<PullPage> {
  if (requestedSince === user.syncVersion)
    return { changes: {}, cursor: user.syncVersion, hasMore: false };

  // A cursor above `syncVersion` predates a database restore, so the client starts again.
  const since = requestedSince > user.syncVersion ? 0 : requestedSince;
  const range = { userId: user.id, since, until: user.syncVersion };
  const pageTables = await listPageTables(database, range);
  const isFullPage = pageTables.reduce((total, row) => total + row.rowCount, 0) === PAGE_SIZE;
  const cursor = isFullPage ? Math.max(...pageTables.map((row) => row.maxVersion)) : range.until;

  const changes: PullPage['changes'] = {};
  for (const { tableName } of pageTables) {
    changes[tableName] = await listRecords(database, tableName, { ...range, until: cursor });
  }
  return { changes, cursor, hasMore: await hasVersionAbove(database, user.id, cursor) };
}

import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection';
import type { User } from '../../db/schema/accounts';
import { getColumn } from './accountWriter';
import type { PullPage } from './sync.schemas';
import { TABLE_NAMES, type TableName } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

const PAGE_SIZE = 1000;

interface VersionRange {
  userId: string;
  since: number;
  until: number;
}

export function getRecordColumns(tableName: TableName): Record<string, PgColumn> {
  const { table, schema } = SYNCED_TABLES[tableName];
  return Object.fromEntries(
    Object.keys(schema.shape).map((field) => [field, getColumn(table, field)]),
  );
}

function matchVersionRange(
  tableName: TableName,
  { userId, since, until }: VersionRange,
): SQL | undefined {
  const { table } = SYNCED_TABLES[tableName];
  return and(eq(table.userId, userId), gt(table.version, since), lte(table.version, until));
}

/** Finds the tables that hold the first PAGE_SIZE versions in `range`, and the page's last version. */
async function findPageBounds(
  database: Database,
  range: VersionRange,
): Promise<{ tableNames: TableName[]; cursor: number }> {
  const versionQueries = TABLE_NAMES.map((tableName) => {
    const { table } = SYNCED_TABLES[tableName];
    return sql`(
      select ${tableName}::text as name, version from ${table}
      where ${matchVersionRange(tableName, range)} order by version limit ${PAGE_SIZE}
    )`;
  });
  const { rows } = await database.execute<{
    name: TableName;
    rowCount: number;
    maxVersion: string;
  }>(sql`
    select name, count(*)::int as "rowCount", max(version) as "maxVersion"
    from (${sql.join(versionQueries, sql` union all `)} order by version limit ${PAGE_SIZE}) as page
    group by name
  `);
  const isFullPage = rows.reduce((total, row) => total + row.rowCount, 0) === PAGE_SIZE;
  return {
    tableNames: rows.map((row) => row.name),
    cursor: isFullPage ? Math.max(...rows.map((row) => Number(row.maxVersion))) : range.until,
  };
}

/**
 * Needs no snapshot: every version up to `user.syncVersion` is committed, and a row that changes
 * during the pull moves above the returned cursor.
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
  const { tableNames, cursor } = await findPageBounds(database, range);
  const changes: PullPage['changes'] = {};
  for (const tableName of tableNames) {
    changes[tableName] = await database
      .select(getRecordColumns(tableName))
      .from(SYNCED_TABLES[tableName].table)
      .where(matchVersionRange(tableName, { ...range, until: cursor }));
  }
  return { changes, cursor, hasMore: cursor < user.syncVersion };
}

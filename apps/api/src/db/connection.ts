import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConfig } from '../config';
import { memoize } from './memoize';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };
/** One client of the pool, between BEGIN and COMMIT. */
export type Transaction = NodePgDatabase & { $client: PoolClient };
export type QueryExecutor = Database | Transaction;

export function connectDatabase(config: DatabaseConfig, logger: Logger): Database {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  // An unhandled 'error' event ends the process. The pool emits it for idle clients only.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Each client keeps one Drizzle instance, and with it the queries of `prepareQuery`. */
const getClientDatabase = memoize((client: PoolClient) => drizzle(client, DRIZZLE_OPTIONS));

/**
 * Replaces `database.transaction`, which never releases its client if BEGIN fails. Each dropped
 * connection could then shrink the pool for good.
 */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const clientDatabase = getClientDatabase(client);
    return await clientDatabase.transaction(() => runQueries(clientDatabase));
  } finally {
    client.release();
  }
}

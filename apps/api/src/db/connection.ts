import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  // An unhandled 'error' event ends the process. The pool emits it for idle clients only.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle(pool, { casing: 'snake_case' });
}

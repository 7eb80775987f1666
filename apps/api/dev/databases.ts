import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { migrateDatabase } from '../src/db/migrate';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/syllacat';

function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the server's maintenance database, and returns the row count. */
async function runAdminStatement(statement: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: replaceDatabaseName('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const { host } = new URL(DEV_DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${message || String(code)}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  try {
    return (await client.query(statement, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

/** Creates the database at `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const matchCount = await runAdminStatement('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (matchCount === 0)
    await runAdminStatement(
      `create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    );
  await migrateDatabase(databaseUrl);
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a migrated database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `syllacat_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(databaseName);
  await prepareDatabase(url);
  return {
    url,
    async drop() {
      await runAdminStatement(`drop database ${databaseName} with (force)`);
    },
  };
}

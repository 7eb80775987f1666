import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { escapeIdentifier } from 'pg';
import type { Transaction } from './connection';

/** Serializing a batch blocks the event loop, so a large material is sent in several. */
const BATCH_SIZE = 1000;

function quoteColumn(field: string): string {
  return escapeIdentifier(toSnakeCase(field));
}

/**
 * Inserts each batch of rows through one JSON parameter. Drizzle's `values()` binds one parameter
 * a value, which is slow for thousands of rows and fails above 65,535 values. An omitted field
 * takes its column's constant default. On an `id` conflict, `overwrittenFields` are updated.
 */
export async function insertInBulk<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
  overwrittenFields: string[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns<PgTable>(table)).filter(
    ([, column]) => !column.generated,
  );
  const defaults = Object.fromEntries(columns.map(([field, column]) => [field, column.default]));

  const columnNames = columns.map(([field]) => quoteColumn(field)).join();
  const fieldTypes = columns
    .map(([field, column]) => `${escapeIdentifier(field)} ${column.getSQLType()}`)
    .join();
  const assignments = overwrittenFields
    .map((field) => `${quoteColumn(field)} = excluded.${quoteColumn(field)}`)
    .join();

  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
    const rowsJson = JSON.stringify(batch.map((row) => ({ ...defaults, ...row })));
    await transaction.execute(sql`
      insert into ${table} (${sql.raw(columnNames)})
      select * from json_to_recordset(${rowsJson}::json) as new_rows (${sql.raw(fieldTypes)})
      ${sql`on conflict (id) do update set ${sql.raw(assignments)}`.if(assignments !== '')}
    `);
  }
}

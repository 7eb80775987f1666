import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { QueryExecutor } from './database';

// Both functions pass their values as one JSON parameter. Binding each value separately is slow
// across the native boundary, and SQLite allows 32,766 parameters at most.

export function isInList(column: SQLiteColumn | SQL, values: readonly (string | null)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`, replacing those with the same primary key. */
export async function replaceRows<Table extends SQLiteTable>(
  executor: QueryExecutor,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(getTableColumns(table));
  const columnList = sql.join(
    fields.map((field) => sql.identifier(field)),
    sql`, `,
  );
  const valueList = sql.join(
    fields.map((_field, index) => sql.raw(`value ->> ${index}`)),
    sql`, `,
  );
  const tuples = rows.map((row: Record<string, unknown>) => fields.map((field) => row[field]));
  await executor.run(
    sql`replace into ${table} (${columnList}) select ${valueList} from json_each(${JSON.stringify(tuples)})`,
  );
}

import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Binds `values` as one array. Drizzle's `inArray` binds each value, and fails above 65,535. */
export function isInList(column: PgColumn, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

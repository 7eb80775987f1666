import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getColumn } from './columns';
import type { Transaction } from './connection';
import { prepareQuery } from './prepareQuery';

/** Serializing a batch blocks the event loop, so a large material is sent in several. */
const BATCH_SIZE = 1000;

/** Selects rows of `table` from the JSON array in the placeholder `rowsJson`. */
function selectFromJson(table: PgTable): SQL {
  const fieldTypes = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`
    select * from json_to_recordset(${sql.placeholder('rowsJson')}::json)
    as new_rows (${sql.join(fieldTypes, sql`, `)})
  `;
}

function assignNewValues(fields: string[]): Record<string, SQL> {
  return Object.fromEntries(
    fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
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
  const key = `insert ${getTableName(table)} overwriting ${overwrittenFields.join()}`;
  const query = prepareQuery(transaction, key, () => {
    const insert = transaction.insert<PgTable>(table).select(selectFromJson(table));
    if (overwrittenFields.length === 0) return insert;
    return insert.onConflictDoUpdate({
      target: getColumn(table, 'id'),
      set: assignNewValues(overwrittenFields),
    });
  });
  const defaults = Object.fromEntries(
    Object.entries(getTableColumns<PgTable>(table))
      .filter(([, column]) => column.hasDefault)
      .map(([field, column]) => [field, column.default]),
  );

  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
    await query.execute({
      rowsJson: JSON.stringify(batch.map((row) => ({ ...defaults, ...row }))),
    });
  }
}

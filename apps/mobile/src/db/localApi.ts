import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { EndpointError } from '../api/apiError';
import type { LocalDatabase, QueryExecutor } from './database';

interface TableTag {
  type: 'Table';
  id: string;
}

interface LocalQuery<Result, Argument> {
  providesTags: TableTag[];
  queryFn: (
    argument: Argument,
    api: BaseQueryApi,
  ) => Promise<{ data: Result } | { error: EndpointError }>;
}

/** Features inject their SQLite queries here. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<EndpointError>(),
  tagTypes: ['Table'],
  // The default waits until no query is pending, and a screen that opens meanwhile gets stale rows.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function getTableTag(tableName: string): TableTag {
  return { type: 'Table', id: tableName };
}

/** Defines an endpoint that runs `query`, and runs it again after each write to `tables`. */
export function defineLocalQuery<Result, Argument = void>(
  tables: SQLiteTable[],
  query: (executor: QueryExecutor, argument: Argument) => PromiseLike<Result>,
): LocalQuery<NoInfer<Result>, NoInfer<Argument>> {
  return {
    providesTags: tables.map((table) => getTableTag(getTableName(table))),
    async queryFn(argument, { extra }) {
      const { database } = extra as { database: LocalDatabase };
      try {
        return { data: await database.read((executor) => query(executor, argument)) };
      } catch (error) {
        return { error: { code: 'local_storage', message: String(error) } };
      }
    },
  };
}

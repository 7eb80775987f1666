import { hash } from 'node:crypto';
import type { QueryExecutor } from './connection';
import { memoize } from './memoize';

const getQueriesByKey = memoize<QueryExecutor, Map<string, unknown>>(() => new Map());

/**
 * Prepares a frequent query once for each executor and `key`: building and planning a query take
 * longer than running it. `buildQuery` must take every varying value from a `sql.placeholder`.
 */
export function prepareQuery<PreparedQuery>(
  executor: QueryExecutor,
  key: string,
  buildQuery: () => { prepare: (name: string) => PreparedQuery },
): PreparedQuery {
  const queriesByKey = getQueriesByKey(executor);
  // PostgreSQL truncates a statement's name to 63 bytes.
  if (!queriesByKey.has(key)) queriesByKey.set(key, buildQuery().prepare(hash('sha1', key)));
  return queriesByKey.get(key) as PreparedQuery;
}

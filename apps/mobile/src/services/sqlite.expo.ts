import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Sqlite } from './services';

/** A pulled page updates several UUID indexes, which overflows the default cache of 2 MB. */
const PRAGMAS = 'pragma journal_mode = wal; pragma temp_store = memory; pragma cache_size = -32000';

export const expoSqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync(PRAGMAS);
    // Values are always bound, so the app has a fixed set of sources.
    const statementsBySource = new Map<string, SQLiteStatement>();
    return {
      async execute(source, parameters) {
        const statement = statementsBySource.get(source) ?? (await database.prepareAsync(source));
        statementsBySource.set(source, statement);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } catch (error) {
          // SQLite reports a statement's error again when it is reset for its next run.
          statementsBySource.delete(source);
          await statement.finalizeAsync();
          throw error;
        }
      },
      async close() {
        for (const statement of statementsBySource.values()) await statement.finalizeAsync();
        statementsBySource.clear();
        await database.closeAsync();
      },
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};

import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from './services';

/** A pulled page updates several UUID indexes, which overflows the default cache of 2 MB. */
const PRAGMAS = 'pragma journal_mode = wal; pragma temp_store = memory; pragma cache_size = -16000';

export const expoSqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync(PRAGMAS);
    return {
      async execute(source, parameters) {
        const statement = await database.prepareAsync(source);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};

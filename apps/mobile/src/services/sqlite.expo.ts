import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from './services';

export const expoSqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync('pragma journal_mode = wal');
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

import initSqlJs, { type Database } from 'sql.js';
import type { Sqlite } from '../src/services/services';

/** In-memory databases that keep their contents when they are closed and opened again. */
export function createTestSqlite(): Sqlite {
  const databasesByName = new Map<string, Database>();
  return {
    async openDatabase(name) {
      const database = databasesByName.get(name) ?? new (await initSqlJs()).Database();
      databasesByName.set(name, database);
      let isClosed = false;
      return {
        async execute(statement, parameters) {
          if (isClosed) throw new Error(`Database ${name} is closed`);
          return database.exec(statement, parameters)[0]?.values ?? [];
        },
        async close() {
          isClosed = true;
        },
      };
    },
    deleteDatabase: async (name) => void databasesByName.delete(name),
  };
}

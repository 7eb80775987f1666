import { openDatabaseAsync } from 'expo-sqlite';
import { expoSqlite } from './sqlite.expo';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async (parameters) => ({
      getAllAsync: async () => [parameters],
    })),
    finalizeAsync: jest.fn(),
  };
  const database = { execAsync: jest.fn(), prepareAsync: async () => statement };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { database, statement, connection: await expoSqlite.openDatabase('account.db') };
}

test('opens a database with a write-ahead log', async () => {
  const { database } = await openConnection();

  expect(database.execAsync).toHaveBeenCalledWith(expect.stringContaining('journal_mode = wal'));
});

test('binds the parameters, and returns each row as an array', async () => {
  const { connection } = await openConnection();

  expect(await connection.execute('select ?, ?', ['Essay', null])).toEqual([['Essay', null]]);
});

test('finalizes a statement that fails', async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(connection.execute('delete from items', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

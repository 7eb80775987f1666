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
  const database = {
    execAsync: jest.fn(),
    prepareAsync: jest.fn(async () => statement),
    closeAsync: jest.fn(),
  };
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

test('prepares a repeated statement once', async () => {
  const { connection, database } = await openConnection();

  await connection.execute('select ?', [1]);
  await connection.execute('select ?', [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test('prepares a statement again after it failed', async () => {
  const { connection, database, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(connection.execute('delete from items', [])).rejects.toThrow();

  await connection.execute('delete from items', []);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

test('finalizes its statements when it closes', async () => {
  const { connection, statement } = await openConnection();
  await connection.execute('select 1', []);

  await connection.close();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

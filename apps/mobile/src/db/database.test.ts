import { createTestSqlite } from '../../test/sqlite';
import { openLocalDatabase } from './database';

test('serves a waiting edit, then reads, and then a pull', async () => {
  const database = await openLocalDatabase(createTestSqlite(), 'test.db');
  const order = [];

  await Promise.all([
    database.read(async () => order.push('running')),
    database.write(async () => order.push('pull'), 'pull'),
    database.read(async () => order.push('read')),
    database.write(async () => order.push('edit')),
  ]);

  expect(order).toEqual(['running', 'edit', 'read', 'pull']);
});

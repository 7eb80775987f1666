import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const deviceValues = sqliteTable('deviceValues', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

import { expect, test } from 'vitest';
import { configSchema } from './config';

test('names each missing configuration variable', () => {
  const { error } = configSchema.safeParse({});

  expect(error.issues.map((issue) => issue.path[0])).toEqual([
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

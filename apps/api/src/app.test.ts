import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createAccount } from '../test/accounts';
import { startTestServer } from '../test/testServer';
import { createLogger } from './logger';

let logOutput = '';
const logger = createLogger('info', { write: (line) => (logOutput += line) });
const server = await startTestServer({ logger });

test('returns the error format for an unknown route', async () => {
  const { body } = await server.request.get('/unknown');

  expect(body).toEqual({ error: { code: 'not_found', message: 'No route matches GET /unknown' } });
});

test('returns invalid_request for malformed JSON', async () => {
  const { body } = await server.request.post('/auth/magic').type('json').send('{"email":');

  expect(body.error.code).toBe('invalid_request');
});

test('logs a request without its token, query or body', async () => {
  const account = await createAccount(server);

  await account.request.patch('/me?text=private').send({ displayName: 'private' });

  await expect.poll(() => logOutput).toContain('"path":"/me"');
  expect(logOutput).not.toMatch(new RegExp(`private|${account.token}`));
});

test('logs a failed query without its parameters', () => {
  logger.error(
    { error: new DrizzleQueryError('select $1', ['my essay'], new Error('Timeout')) },
    'Query failed',
  );

  expect(logOutput).toContain('Timeout');
  expect(logOutput).not.toContain('my essay');
});

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createAccount } from '../../test/accounts';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();

function runSetTier(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/setTier.ts', ...commandArguments],
    { env: { DATABASE_URL: server.dependencies.config.DATABASE_URL } },
  );
}

test('sets the tier and its expiry', async () => {
  const account = await createAccount(server);

  await runSetTier(account.email, 'premium', '2027-06-01');

  expect((await account.request.get('/me')).body).toMatchObject({
    tier: 'premium',
    tierExpiresAt: '2027-06-01T00:00:00.000Z',
  });
});

test('fails for an address without an account', async () => {
  await expect(runSetTier('unknown@example.com', 'premium')).rejects.toMatchObject({
    code: 1,
    stderr: 'No account has email unknown@example.com\n',
  });
});

test('prints the usage for an unknown tier', async () => {
  await expect(runSetTier('ada@example.com', 'gold')).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringMatching(/^Usage:/),
  });
});

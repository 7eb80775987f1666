import { expect, test } from 'vitest';
import { createAccount, pushChanges } from '../../../test/accounts';
import { startTestServer } from '../../../test/testServer';
import { findOrCreateUser } from '../account/account.service';
import { pullChanges } from './pull.service';

const server = await startTestServer();

test('reports more to pull when a row changes during the pull', async () => {
  const account = await createAccount(server);
  const userAtRequest = await findOrCreateUser(server.dependencies, account.email);
  const [classRecord] = account.classes;
  const updatedAt = new Date(Date.parse(classRecord.updatedAt) + 1).toISOString();
  await pushChanges(account, { classes: [{ ...classRecord, name: 'Geology', updatedAt }] });

  const page = await pullChanges(server.dependencies.database, userAtRequest, 0);

  expect(page.hasMore).toBe(true);
});

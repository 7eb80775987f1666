import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { Tier } from '../src/db/schema/accounts';
import { findOrCreateUser, setTier } from '../src/modules/account/account.service';
import { createSession } from '../src/modules/auth/session.service';
import { buildClass, buildTerm } from './records';
import type { TestServer } from './testServer';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createClient(server: { baseUrl: string }, token: string) {
  return supertest.agent(server.baseUrl).auth(token, { type: 'bearer' });
}

/** Creates a signed-in account with a term and `classCount` classes. `classId` is the first. */
export async function createAccount(
  server: TestServer,
  { tier = 'free' as Tier, tierExpiresAt = null as string | null, classCount = 1 } = {},
) {
  const user = await findOrCreateUser(server.dependencies, createEmail());
  await setTier(server.dependencies.database, user.email, tier, tierExpiresAt);
  const { token } = await createSession(server.dependencies, user);
  const request = createClient(server, token);

  const term = buildTerm();
  const classes = Array.from({ length: classCount }, () => buildClass(term.id));
  await request
    .post('/sync')
    .send({ changes: { terms: [term], classes } })
    .expect(200, { rejected: [] });
  return {
    userId: user.id,
    email: user.email,
    token,
    request,
    termId: term.id,
    classes,
    classId: classes[0]?.id ?? '',
  };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

/** Returns the rejections. */
export async function pushChanges(account: TestAccount, changes: object) {
  const response = await account.request.post('/sync').send({ changes }).expect(200);
  return response.body.rejected;
}

/** Pulls every page after `since`, and returns the records of `tableName`. */
export async function pullRecords(account: TestAccount, tableName: string, since = 0) {
  const records = [];
  let page = { changes: {}, cursor: since, hasMore: true };
  while (page.hasMore) {
    page = (await account.request.get('/sync').query({ since: page.cursor }).expect(200)).body;
    records.push(...(page.changes[tableName] ?? []));
  }
  return records;
}

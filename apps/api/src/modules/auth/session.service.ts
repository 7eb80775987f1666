import { hash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { createBatchLoader } from '../../db/batchLoader';
import { isInList } from '../../db/conditions';
import type { Database } from '../../db/connection';
import { memoize } from '../../db/memoize';
import { prepareQuery } from '../../db/prepareQuery';
import { sessions, users, type User } from '../../db/schema/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import type { Session } from '../../http/route';
import { describeAccount } from '../account/account.rules';
import type { SignInResult } from './auth.schemas';

const TOKEN_BYTES = 32;

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function createSession(dependencies: Dependencies, user: User): Promise<SignInResult> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await dependencies.database.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    createdAt: dependencies.getCurrentTime().toISOString(),
  });
  return { token, user: describeAccount(dependencies, user) };
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

async function findUsersByTokenHash(
  database: Database,
  tokenHashes: string[],
): Promise<Map<string, User>> {
  const rows = await prepareQuery(database, 'find users by token hash', () =>
    database
      .select({ tokenHash: sessions.tokenHash, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(isInList(sessions.tokenHash, sql.placeholder('tokenHashes'))),
  ).execute({ tokenHashes });
  return new Map(rows.map(({ tokenHash, user }) => [tokenHash, user]));
}

/** This query is most of the cost of a pull without changes, so simultaneous requests share one. */
const getUserLoader = memoize((database: Database) =>
  createBatchLoader((tokenHashes) => findUsersByTokenHash(database, tokenHashes)),
);

export async function authenticateRequest(
  { database }: Dependencies,
  request: Request,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no Bearer token');

  const tokenHash = hashToken(token);
  const user = await getUserLoader(database)(tokenHash);
  if (!user) throw new ApiError('unauthorized', 'The Bearer token is unknown or revoked');
  return { user, tokenHash };
}

import { hash, randomBytes } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { Database } from '../../db/connection';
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

export async function authenticateRequest(
  { database }: Dependencies,
  request: Request,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no Bearer token');

  const tokenHash = hashToken(token);
  const [user] = await prepareQuery(database, 'find user by token hash', () =>
    database
      .select(getTableColumns(users))
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
  ).execute({ tokenHash });
  if (!user) throw new ApiError('unauthorized', 'The Bearer token is unknown or revoked');
  return { user, tokenHash };
}

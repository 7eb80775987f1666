import { randomUUID } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';
import { and, eq, ne } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/connection';
import { sessions, users, type User } from '../../db/schema/accounts';
import { ApiError } from '../../http/errors';
import type { Session } from '../../http/route';

/** Verified when there is no stored hash, so that response time does not reveal an account. */
const PLACEHOLDER_HASH = hashSync(randomUUID());

/** Keyboards differ in how they compose accented letters. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export async function verifyPassword(
  database: Database,
  email: string,
  password: string,
): Promise<User> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isCorrect = await verify(
    user?.passwordHash ?? PLACEHOLDER_HASH,
    normalizePassword(password),
  );
  if (!user || !isCorrect)
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  return user;
}

export async function setPassword(
  database: Database,
  { user, tokenHash }: Session,
  password: string,
): Promise<void> {
  const passwordHash = await hash(normalizePassword(password));
  await runTransaction(database, async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, tokenHash)));
  });
}

import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/connection';
import { signInCodes, users, type Tier, type User } from '../../db/schema/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import type { AccountUpdate } from './account.schemas';

export async function findOrCreateUser(
  { database, getCurrentTime }: Dependencies,
  email: string,
): Promise<User> {
  const [user] = await database
    .insert(users)
    .values({ email, createdAt: getCurrentTime().toISOString() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error('The upsert into users returned no row');
  return user;
}

export async function updateUser(
  database: Database,
  user: User,
  update: AccountUpdate,
): Promise<User> {
  if (Object.keys(update).length > 0)
    await database.update(users).set(update).where(eq(users.id, user.id));
  return { ...user, ...update };
}

export async function setTier(
  database: Database,
  email: string,
  tier: Tier,
  tierExpiresAt: string | null,
): Promise<User> {
  const [user] = await database
    .update(users)
    .set({ tier, tierExpiresAt })
    .where(eq(users.email, email))
    .returning();
  if (!user) throw new ApiError('not_found', `No account has email ${email}`);
  return user;
}

/** Foreign keys cascade from `users` to every row of the account, except its sign-in code. */
export async function deleteUser({ database, jobQueue }: Dependencies, user: User): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
    await jobQueue.enqueue(transaction, 'delete_files', { keyPrefix: user.id });
  });
}

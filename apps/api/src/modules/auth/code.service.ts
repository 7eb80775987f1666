import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { rateLimits, signInCodes, type User } from '../../db/schema/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { findOrCreateUser } from '../account/account.service';
import { buildSignInMail } from './signInMail';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPTS = 5;

async function deleteExpiredRows({ database, getCurrentTime }: Dependencies): Promise<void> {
  await database
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, getCurrentTime().toISOString()));
  // rate-limiter-flexible writes `expire` from the system clock.
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

/** Replaces any earlier code for `email`, unless the mail cannot be sent. */
export async function sendSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  const { database, mailer, logger, getCurrentTime } = dependencies;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: addMinutes(getCurrentTime(), CODE_LIFETIME_MINUTES).toISOString(),
  };
  try {
    await mailer.sendMail(buildSignInMail(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    logger.error({ error }, 'Sending the sign-in mail failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  await deleteExpiredRows(dependencies);
}

export async function verifySignInCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<User> {
  const { database, getCurrentTime } = dependencies;
  const invalidCodeError = new ApiError(
    'invalid_code',
    'code is incorrect, expired or already used',
  );

  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(signInCodes.expiresAt, getCurrentTime().toISOString()),
      ),
    )
    .returning();
  if (!storedCode || !(await verify(storedCode.codeHash, code))) throw invalidCodeError;

  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, storedCode.codeHash)));
  if (rowCount === 0) throw invalidCodeError;

  return findOrCreateUser(dependencies, email);
}

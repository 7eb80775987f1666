import { z } from 'zod';
import { databaseConfigSchema, readConfig } from '../config';
import { connectDatabase } from '../db/connection';
import { TIERS } from '../db/schema/accounts';
import { ApiError } from '../http/errors';
import { dateSchema, instantSchema } from '../http/schemas';
import { createLogger } from '../logger';
import { setTier } from '../modules/account/account.service';
import { emailSchema } from '../modules/auth/auth.schemas';

const argumentsSchema = z.tuple([
  emailSchema,
  z.enum(TIERS),
  z.union([instantSchema, dateSchema]).optional(),
]);

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error('Usage: npm run set-tier -- EMAIL free|premium [EXPIRES_AT in ISO 8601]');
  process.exit(2);
}

const [email, tier, expiresAt] = parsedArguments.data;
const database = connectDatabase(
  readConfig(databaseConfigSchema, process.env),
  createLogger('error'),
);
try {
  const user = await setTier(
    database,
    email,
    tier,
    expiresAt ? new Date(expiresAt).toISOString() : null,
  );
  console.log(`${user.email}: tier ${user.tier}, tierExpiresAt ${user.tierExpiresAt ?? 'null'}`);
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await database.$client.end();
}

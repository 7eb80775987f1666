import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/connection';
import { ApiError } from '../../http/errors';

const WINDOW_SECONDS = 15 * 60;
const MAX_REQUESTS_PER_EMAIL = { requestCode: 5, verifyCode: 20, logIn: 10, setPassword: 10 };
/** High, because a whole campus can share one IP address. */
const MAX_REQUESTS_PER_IP_ADDRESS = 3000;

async function consumePoint(database: Database, key: string, maxPoints: number): Promise<void> {
  // The limiter keeps no state of its own, so every process counts against the same rows.
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: maxPoints,
    duration: WINDOW_SECONDS,
  });
  try {
    await limiter.consume(hash('sha256', key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError(
      'rate_limited',
      `More than ${maxPoints} requests in ${WINDOW_SECONDS} s; retry in ${retryAfterSeconds} s`,
    );
  }
}

export async function consumeRateLimit(
  database: Database,
  operation: keyof typeof MAX_REQUESTS_PER_EMAIL,
  email: string,
  ipAddress = 'unknown',
): Promise<void> {
  await consumePoint(database, `${operation}:ip:${ipAddress}`, MAX_REQUESTS_PER_IP_ADDRESS);
  await consumePoint(database, `${operation}:email:${email}`, MAX_REQUESTS_PER_EMAIL[operation]);
}

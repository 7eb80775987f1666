import type { EndpointErrorCode } from '../../api/apiError';
import type { Upload } from '../../db/schema/uploads';

/** The server's limit on the photos or audio files of one material. */
export const MAX_PART_COUNT = 200;

const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];
const TRANSIENT_ERRORS: EndpointErrorCode[] = [
  'network',
  'internal_error',
  'rate_limited',
  'too_many_jobs',
];

/** Returns the changes to an upload that had failed `failureCount` times before this `error`. */
export function planRetry(
  failureCount: number,
  error: EndpointErrorCode,
  currentTime: Date,
): Partial<Upload> {
  const delayMs = RETRY_DELAYS_MS[failureCount];
  if (delayMs === undefined || !TRANSIENT_ERRORS.includes(error))
    return { status: 'failed', error };
  return {
    failureCount: failureCount + 1,
    retryAt: new Date(currentTime.getTime() + delayMs).toISOString(),
  };
}

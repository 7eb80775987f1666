import { DrizzleQueryError } from 'drizzle-orm';
import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

/** Drizzle's error message lists the query parameters, which hold user text. Its cause does not. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (error instanceof Error) return { type: error.name, stack: error.stack };
  return { type: typeof error };
}

/** Log an error under the `error` key, so that `serializeError` applies. */
export function createLogger(
  level: string,
  destination: DestinationStream = createDestination({ sync: false }),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

import type { Response } from 'express';
import type { Logger } from 'pino';
import type { User } from '../../db/schema/accounts';
import type { Dependencies } from '../../dependencies';
import { LlmError } from '../../engines/llm/llmClient';
import { ApiError } from '../../http/errors';
import type { TutorEvents, TutorMessage } from './tutor.schemas';
import { acceptMessage } from './tutor.service';
import { getUsage } from './usage.service';

/** Below the 60 s after which iOS and common proxies close an idle connection. */
const KEEP_ALIVE_INTERVAL_MS = 15_000;

function writeEvent<Name extends keyof TutorEvents>(
  response: Response,
  name: Name,
  payload: TutorEvents[Name],
): void {
  response.write(`event: ${name}\ndata: ${JSON.stringify(payload)}\n\n`);
}

function reportFailure(logger: Logger, error: unknown): TutorEvents['error'] {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  logger.error({ error }, 'Tutor answer failed');
  return error instanceof LlmError
    ? { code: 'engine_unavailable', message: error.message }
    : { code: 'internal_error', message: 'Internal server error' };
}

/** The answer is completed and stored even if the client disconnects, so that it syncs. */
export async function streamAnswer(
  dependencies: Dependencies,
  user: User,
  message: TutorMessage,
  response: Response,
): Promise<void> {
  const { database, getCurrentTime, logger } = dependencies;
  const getAnswer = await acceptMessage(dependencies, user.id, message);

  response.set({ 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' }).flushHeaders();
  const keepAliveTimer = setInterval(() => response.write(':\n\n'), KEEP_ALIVE_INTERVAL_MS);
  try {
    let deltaCount = 0;
    const answer = await getAnswer((text) => {
      deltaCount += 1;
      writeEvent(response, 'delta', { text });
    });
    if (deltaCount === 0) writeEvent(response, 'delta', { text: answer.text });
    const { remainingMessages } = await getUsage(database, user, getCurrentTime());
    writeEvent(response, 'done', { ...answer, remainingMessages });
  } catch (error) {
    writeEvent(response, 'error', reportFailure(logger, error));
  } finally {
    clearInterval(keepAliveTimer);
    response.end();
  }
}

import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Transaction } from '../db/connection';
import { JOB_NAMES, type JobHandlers, type JobName, type JobPayloads } from './jobTypes';

const MAINTENANCE_INTERVAL_SECONDS = 10;
const QUEUE_OPTIONS = {
  notify: true,
  heartbeatSeconds: 30,
  expireInSeconds: 6 * 3600,
  deleteAfterSeconds: 3600,
};
const WORK_OPTIONS = { notifyPollingIntervalSeconds: 2, burstWhenBatchFull: true };

interface JobAttempt<Payload> {
  payload: Payload;
  priority: number;
  attemptNumber: number;
}

export interface JobQueue {
  /** The job becomes visible when `transaction` commits. A higher `priority` runs first. */
  enqueue: <Name extends JobName>(
    transaction: Transaction,
    name: Name,
    payload: JobPayloads[Name],
    priority?: number,
  ) => Promise<void>;
  startWorkers: (handlers: JobHandlers) => Promise<void>;
  stop: (timeoutMs: number) => Promise<void>;
}

function getDeadLetterName(name: JobName): string {
  return `${name}_interrupted`;
}

export async function startJobQueue(
  databaseUrl: string,
  { logger, retryDelaysMs }: { logger: Logger; retryDelaysMs: readonly number[] },
): Promise<JobQueue> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 5,
    useListenNotify: true,
    schedule: false,
    superviseIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    monitorIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.error({ error }, 'Job queue error'));
  await boss.start();

  // pg-boss accepts no list of retry delays, so its retries are off and `retryOrFail` sends the
  // next attempt. A job whose process died arrives there through the dead letter queue.
  for (const name of JOB_NAMES) {
    const deadLetter = getDeadLetterName(name);
    await boss.createQueue(deadLetter, { ...QUEUE_OPTIONS, retryLimit: 10, retryDelay: 10 });
    await boss.createQueue(name, { ...QUEUE_OPTIONS, retryLimit: 0, deadLetter });
  }

  async function startWorker<Name extends JobName>(
    name: Name,
    handler: JobHandlers[Name],
  ): Promise<void> {
    if (!handler) return;
    type Attempt = JobAttempt<JobPayloads[Name]>;

    const retryOrFail = async ({ payload, priority, attemptNumber }: Attempt): Promise<void> => {
      if (attemptNumber >= handler.maxAttempts) {
        await handler.recordFailure(payload);
        return;
      }
      const delayMs = retryDelaysMs[Math.min(attemptNumber, retryDelaysMs.length) - 1] ?? 0;
      const nextAttempt: Attempt = { payload, priority, attemptNumber: attemptNumber + 1 };
      await boss.send(name, nextAttempt, { priority, startAfter: delayMs / 1000 });
    };

    await boss.work<Attempt>(
      name,
      { ...WORK_OPTIONS, localConcurrency: handler.concurrency },
      async (jobs) => {
        for (const { data: attempt } of jobs) {
          try {
            await handler.run(attempt.payload);
          } catch (error) {
            logger.warn({ error, job: name, ...attempt }, 'Job attempt failed');
            await retryOrFail(attempt);
          }
        }
      },
    );
    await boss.work<Attempt>(getDeadLetterName(name), WORK_OPTIONS, async (jobs) => {
      for (const job of jobs) await retryOrFail(job.data);
    });
  }

  return {
    async enqueue(transaction, name, payload, priority = 0) {
      const attempt = { payload, priority, attemptNumber: 1 };
      await boss.send(name, attempt, { priority, db: fromDrizzle(transaction, sql) });
    },
    async startWorkers(handlers) {
      for (const name of JOB_NAMES) await startWorker(name, handlers[name]);
    },
    stop: (timeoutMs) => boss.stop({ graceful: true, timeout: timeoutMs }),
  };
}

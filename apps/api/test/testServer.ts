import supertest from 'supertest';
import { afterAll, afterEach } from 'vitest';
import { createFakeMailer } from '../dev/mailer.fake';
import { startTemporaryServer } from '../dev/temporaryServer';
import { createProductionAdapters } from '../src/adapters';
import type { Config } from '../src/config';
import type { Adapters } from '../src/dependencies';
import { startServer } from '../src/server';
import { createWorkerPools, type WorkerPools } from '../src/workers/workerPools';

export const TEST_TIME = '2027-02-01T15:00:00.000Z';
/** A small pool keeps parallel test files within PostgreSQL's default of 100 connections. */
const TEST_ENVIRONMENT = { LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: '5' };

let sharedWorkerPools: WorkerPools | undefined;

/** Starting a process takes a second, so the files of a Vitest worker share the processes, which exit with it. */
function getSharedWorkerPools(config: Config) {
  return (sharedWorkerPools ??= createWorkerPools(config));
}

/** Starts a server on its own database for one test file. Call it at the top level of the file. */
export async function startTestServer(
  adapters: Partial<Adapters> = {},
  environment: NodeJS.ProcessEnv = {},
) {
  const mailer = createFakeMailer();
  let currentTime = TEST_TIME;
  const server = await startTemporaryServer({ ...TEST_ENVIRONMENT, ...environment }, (config) =>
    startServer(config, {
      ...createProductionAdapters(config, getSharedWorkerPools(config)),
      mailer,
      getCurrentTime: () => new Date(currentTime),
      retryDelaysMs: [0, 0, 0],
      ...adapters,
    }),
  );
  const setCurrentTime = (time: string) => {
    currentTime = time;
  };
  afterEach(() => setCurrentTime(TEST_TIME));
  afterAll(() => server.stop());

  const baseUrl = `http://127.0.0.1:${server.port}`;
  return { ...server, baseUrl, mailer, setCurrentTime, request: supertest(baseUrl) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

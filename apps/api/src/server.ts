import { once } from 'node:events';
import { createApp } from './app';
import type { Config } from './config';
import { connectDatabase } from './db/connection';
import type { Adapters, Dependencies } from './dependencies';
import { startHttpServer } from './http/httpServer';
import { startJobQueue } from './jobs/jobQueue';
import { healthRoutes } from './modules/health/health.routes';
import { createJobHandlers, ROUTES } from './modules/registry';
import { createDiskStore } from './storage/diskStore';
import { createS3Store } from './storage/s3Store';
import { stopWorkerPools } from './workers/workerPools';

const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  dependencies: Dependencies;
  port: number;
  stop: () => Promise<void>;
}

/** Starts the roles in `config.PROCESS_ROLE`. A jobs-only process serves GET /health alone. */
export async function startServer(
  config: Config,
  adapters: Adapters,
  routes = ROUTES,
): Promise<RunningServer> {
  const { logger } = adapters;
  const database = connectDatabase(config, logger);
  const jobQueue = await startJobQueue(config.DATABASE_URL, adapters);
  const fileStore = config.S3_BUCKET
    ? await createS3Store(config.S3_BUCKET, config)
    : createDiskStore(config.STORAGE_DIRECTORY);
  const dependencies = { ...adapters, config, database, jobQueue, fileStore };

  if (config.PROCESS_ROLE !== 'http') {
    await jobQueue.startWorkers(createJobHandlers(dependencies));
  }

  const app = createApp(dependencies, config.PROCESS_ROLE === 'jobs' ? healthRoutes : routes);
  const httpServer = await startHttpServer(app, config.PORT);
  const { port } = httpServer;
  logger.info({ port, role: config.PROCESS_ROLE }, 'Server started');

  async function stopServer(): Promise<void> {
    await httpServer.stop(SHUTDOWN_TIMEOUT_MS);
    await jobQueue.stop(SHUTDOWN_TIMEOUT_MS);
    await database.$client.end();
  }

  return { dependencies, port, stop: stopServer };
}

/** Finishes open requests and running jobs, then exits, on SIGINT or SIGTERM. */
export function stopOnSignal(server: RunningServer): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(async () => {
    server.dependencies.logger.info('Server stopping');
    await server.stop();
    await stopWorkerPools(server.dependencies.workerPools);
    process.exit(0);
  });
}

// `npm start` limits V8's young generation and heap growth. With their defaults, garbage takes up
// about half of this process's memory.
import { createProductionAdapters } from './adapters';
import { configSchema, readConfig } from './config';
import { startServer, stopOnSignal } from './server';
import { warmUpWorkerPools } from './workers/workerPools';

const config = readConfig(configSchema, process.env);
const server = await startServer(config, createProductionAdapters(config));
stopOnSignal(server);

const { logger, workerPools } = server.dependencies;
try {
  await warmUpWorkerPools(workerPools, config.PROCESS_ROLE);
  logger.info('Worker pools ready');
} catch (error) {
  logger.warn({ error }, 'Warming up the worker pools failed');
}

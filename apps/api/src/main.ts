import { createProductionAdapters } from './adapters';
import { configSchema, readConfig } from './config';
import { startServer, stopOnSignal } from './server';

const config = readConfig(configSchema, process.env);
stopOnSignal(await startServer(config, createProductionAdapters(config)));

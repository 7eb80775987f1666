import { stopOnSignal } from '../src/server';
import { DEV_DATABASE_URL, prepareDatabase } from './databases';
import { readDevConfig } from './devConfig';
import { startDevServer } from './devServer';
import { createTestAccounts } from './seed/createTestAccounts';

const config = readDevConfig({ ...process.env, DATABASE_URL: DEV_DATABASE_URL });
try {
  await prepareDatabase(config.DATABASE_URL);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

const server = await startDevServer(config);
stopOnSignal(server);
await createTestAccounts(server);
console.log(`Dev API listening on http://localhost:${server.port}`);

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Config } from '../src/config';
import type { RunningServer } from '../src/server';
import { createTemporaryDatabase } from './databases';
import { readDevConfig } from './devConfig';

/** Calls `start` with a new database and storage directory, which stopping the server removes. */
export async function startTemporaryServer(
  environment: NodeJS.ProcessEnv,
  start: (config: Config) => Promise<RunningServer>,
): Promise<RunningServer> {
  const database = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'syllacat-storage-'));
  const server = await start(
    readDevConfig({
      PORT: '0',
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
      DATABASE_URL: database.url,
    }),
  );
  return {
    ...server,
    async stop() {
      await server.stop();
      await database.drop();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

import type { LocalDatabase } from '../db/database';
import { pullPages } from './pull';
import { pushOutbox } from './push';
import type { SyncTransport } from './transport';

/** An error leaves the remaining work for the next call. */
export async function synchronizeDatabase(
  database: LocalDatabase,
  transport: SyncTransport,
  getCurrentTime: () => Date,
): Promise<void> {
  await pushOutbox(database, transport);
  await pullPages(database, transport, getCurrentTime);
}

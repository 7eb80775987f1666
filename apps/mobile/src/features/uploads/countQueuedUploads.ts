import { ne } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { uploads } from '../../db/schema/uploads';

/** Counts the materials that exist only on this device: queued, failed or still being recorded. */
export async function countQueuedUploads(executor: QueryExecutor): Promise<number> {
  return executor.$count(uploads, ne(uploads.status, 'cancelled'));
}

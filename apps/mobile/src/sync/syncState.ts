import type { QueryExecutor } from '../db/database';
import { syncState } from '../db/schema/sync';

type SyncState = typeof syncState.$inferSelect;

const INITIAL_STATE: SyncState = { id: 1, cursor: 0, clockOffsetMs: 0, hasCompletedPull: false };

export async function readSyncState(executor: QueryExecutor): Promise<SyncState> {
  const [state] = await executor.select().from(syncState);
  return state ?? INITIAL_STATE;
}

export async function updateSyncState(
  executor: QueryExecutor,
  changes: Partial<SyncState>,
): Promise<void> {
  await executor
    .insert(syncState)
    .values({ ...INITIAL_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}

import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { materials } from '../../db/schema/materials';
import { studySets } from '../../db/schema/study';
import { subscribeToTables } from '../../db/subscribeToTables';
import type { Unsubscribe } from '../../lib/observable';
import type { Session } from '../../store/session';

/** Most jobs finish within a second, and a scan or a lecture takes minutes. */
const INITIAL_POLL_DELAY_MS = 200;
const MAX_POLL_DELAY_MS = 8000;
const POLL_DELAY_FACTOR = 1.3;

async function listPendingJobIds(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor
    .select({ id: materials.id })
    .from(materials)
    .where(eq(materials.status, 'processing'))
    .union(
      executor
        .select({ id: studySets.id })
        .from(studySets)
        .where(eq(studySets.status, 'generating')),
    );
  return rows.map((row) => row.id);
}

/** Syncs while a job is pending: quickly after each new job, then more and more slowly. */
export function startJobPolling(session: Session): Unsubscribe {
  let pendingIds: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function schedulePoll(delayMs: number): void {
    clearTimeout(timer);
    if (isStopped) return;
    timer = setTimeout(() => {
      // After a failure, the sync scheduler's own backoff applies.
      if (!session.store.getState().connection.hasSyncFailed) void session.syncNow();
      schedulePoll(Math.min(delayMs * POLL_DELAY_FACTOR, MAX_POLL_DELAY_MS));
    }, delayMs);
  }

  async function updatePolling(): Promise<void> {
    if (session.hasEnded) return;
    const ids = await session.database.read(listPendingJobIds);
    if (ids.length === 0) clearTimeout(timer);
    if (ids.some((id) => !pendingIds.includes(id))) schedulePoll(INITIAL_POLL_DELAY_MS);
    pendingIds = ids;
  }

  const unsubscribe = subscribeToTables(
    session.database,
    [materials, studySets],
    () => void updatePolling(),
  );
  void updatePolling();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}

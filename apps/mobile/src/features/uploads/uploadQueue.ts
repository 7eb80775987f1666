import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { AppState } from 'react-native';
import { getErrorCode } from '../../api/apiError';
import type { QueryExecutor } from '../../db/database';
import { classes } from '../../db/schema/planner';
import { outbox } from '../../db/schema/sync';
import { uploads, type Upload } from '../../db/schema/uploads';
import { subscribeToTables } from '../../db/subscribeToTables';
import { coalesceCalls } from '../../lib/coalesceCalls';
import { subscribeToForeground } from '../../lib/foreground';
import type { Observable, Unsubscribe } from '../../lib/observable';
import type { Session } from '../../store/session';
import { sendUpload } from './sendUpload';
import { planRetry } from './uploads.rules';
import {
  deleteOrphanedParts,
  deleteUpload,
  deleteUploadsOfDeletedClasses,
  updateUpload,
} from './uploadStore';

/** An attempt that sends no byte for this long has failed. */
const STALL_TIMEOUT_MS = 60_000;

export interface ActiveUpload {
  id: string;
  progress: number;
}

/** Lists the queued uploads whose class has synced, the earliest due first. */
function listSendableUploads(executor: QueryExecutor): Promise<Upload[]> {
  const syncedClassIds = executor
    .select({ id: classes.id })
    .from(classes)
    .where(notInArray(classes.id, executor.select({ id: outbox.recordId }).from(outbox)));
  return executor
    .select()
    .from(uploads)
    .where(and(eq(uploads.status, 'queued'), inArray(uploads.classId, syncedClassIds)))
    .orderBy(uploads.retryAt, sql`rowid`);
}

async function isSendable({ database }: Session, uploadId: string): Promise<boolean> {
  return (await database.read(listSendableUploads)).some(({ id }) => id === uploadId);
}

/** A cancelled upload may have created its material, which only a pull can show. */
async function deleteCancelledUploads(session: Session): Promise<void> {
  const rows = await session.database.read((executor) =>
    executor.select().from(uploads).where(eq(uploads.status, 'cancelled')),
  );
  if (rows.length === 0 || !(await session.syncNow())) return;
  for (const upload of rows) {
    await session.writeRecords((writer) => writer.deleteRecords('materials', [upload.id]));
    await deleteUpload(session, upload);
  }
}

/** Sends the rows of the uploads table one at a time, until the returned function is called. */
export function startUploadQueue(
  session: Session,
  activeUpload: Observable<ActiveUpload | null>,
): Unsubscribe {
  const { database, services, store } = session;
  let isStopped = false;
  let isOnline = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let interruptAttempt: (() => void) | undefined;

  async function attemptUpload(upload: Upload): Promise<void> {
    const controller = new AbortController();
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let wasInterrupted = false;
    const appStateSubscription = AppState.addEventListener('change', () => {
      wasInterrupted = true;
    });
    interruptAttempt = () => {
      wasInterrupted = true;
      controller.abort();
    };

    try {
      await sendUpload(session, upload, controller.signal, (progress) => {
        activeUpload.set({ id: upload.id, progress });
        clearTimeout(stallTimer);
        stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
      });
      // The row stands in for the material until a pull has stored that.
      const hasSynced = await session.syncNow();
      if (hasSynced && (await isSendable(session, upload.id))) await deleteUpload(session, upload);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unauthorized') return stopQueue();
      // Being suspended or offline uses up no retry. A failed sync shows the latter.
      if (code === 'network' && (wasInterrupted || !(await session.syncNow()))) return;
      const changes = planRetry(upload.failureCount, code, services.getCurrentTime());
      await updateUpload(session, upload.id, changes);
    } finally {
      clearTimeout(stallTimer);
      appStateSubscription.remove();
      interruptAttempt = undefined;
      activeUpload.set(null);
    }
  }

  async function sendDueUploads(): Promise<void> {
    clearTimeout(retryTimer);
    while (isOnline && !isStopped) {
      await deleteCancelledUploads(session);
      const [upload] = await database.read(listSendableUploads);
      if (!upload || isStopped) return;
      const currentTimeMs = services.getCurrentTime().getTime();
      const delayMs = upload.retryAt ? Date.parse(upload.retryAt) - currentTimeMs : 0;
      if (delayMs > 0) {
        retryTimer = setTimeout(requestRun, delayMs);
        return;
      }
      await attemptUpload(upload);
    }
  }

  const runQueue = coalesceCalls(async () => {
    await deleteUploadsOfDeletedClasses(session);
    await sendDueUploads();
  });

  function reportError(error: unknown): void {
    if (!session.hasEnded) console.error('The upload queue failed', error);
  }

  function requestRun(): void {
    runQueue().catch(reportError);
  }

  async function interruptObsoleteAttempt(): Promise<void> {
    const id = activeUpload.get()?.id;
    if (id && !(await isSendable(session, id))) interruptAttempt?.();
  }

  function updateConnection(): void {
    const { isDeviceOnline, hasSyncFailed } = store.getState().connection;
    const wasOnline = isOnline;
    isOnline = isDeviceOnline && !hasSyncFailed;
    if (!isDeviceOnline) interruptAttempt?.();
    if (isOnline && !wasOnline) requestRun();
  }

  const subscriptions = [
    store.subscribe(updateConnection),
    subscribeToForeground(requestRun),
    subscribeToTables(database, [uploads, classes], () => {
      interruptObsoleteAttempt().catch(reportError);
    }),
    subscribeToTables(database, [uploads, classes, outbox], requestRun),
  ];

  function stopQueue(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    interruptAttempt?.();
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  deleteOrphanedParts(session).catch(reportError);
  updateConnection();
  return stopQueue;
}

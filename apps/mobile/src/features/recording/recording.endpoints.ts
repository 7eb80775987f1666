import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { uploads, type Upload } from '../../db/schema/uploads';

/** Finds the running, paused or recovered recording. There is at most one. */
export async function findUnsavedRecording(executor: QueryExecutor): Promise<Upload | null> {
  const [recording] = await executor.select().from(uploads).where(eq(uploads.status, 'recording'));
  return recording ?? null;
}

export const { useGetUnsavedRecordingQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getUnsavedRecording: build.query(defineLocalQuery([uploads], findUnsavedRecording)),
  }),
});

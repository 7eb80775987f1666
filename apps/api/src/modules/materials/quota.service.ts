import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { materialParts, materials } from '../../db/schema/materials';
import { studySets } from '../../db/schema/study';
import { ApiError } from '../../http/errors';
import type { AccountWriter } from '../sync/accountWriter';

export const MAX_PENDING_JOBS = 100;

/** Call it before enqueueing a job for a material or a study set. */
export async function assertCanEnqueueJob({ transaction, user }: AccountWriter): Promise<void> {
  const materialCount = await transaction.$count(
    materials,
    and(
      eq(materials.userId, user.id),
      isNull(materials.deletedAt),
      eq(materials.status, 'processing'),
    ),
  );
  const studySetCount = await transaction.$count(
    studySets,
    and(
      eq(studySets.userId, user.id),
      isNull(studySets.deletedAt),
      eq(studySets.status, 'generating'),
    ),
  );
  const jobCount = materialCount + studySetCount;
  if (jobCount >= MAX_PENDING_JOBS) {
    throw new ApiError(
      'too_many_jobs',
      `${jobCount} pending jobs reach MAX_PENDING_JOBS ${MAX_PENDING_JOBS}`,
    );
  }
}

export async function assertCanStoreBytes(
  { transaction, user }: AccountWriter,
  { ACCOUNT_STORAGE_MB }: Config,
  sizeBytes: number,
): Promise<void> {
  const [usage] = await transaction
    .select({ storedBytes: sql`coalesce(sum(${materialParts.sizeBytes}), 0)`.mapWith(Number) })
    .from(materialParts)
    .where(eq(materialParts.userId, user.id));
  const totalBytes = (usage?.storedBytes ?? 0) + sizeBytes;
  if (totalBytes > ACCOUNT_STORAGE_MB * 1024 ** 2) {
    throw new ApiError(
      'storage_limit_reached',
      `${totalBytes} stored bytes would exceed ACCOUNT_STORAGE_MB ${ACCOUNT_STORAGE_MB}`,
    );
  }
}

import { and, eq, isNull, sql, sum } from 'drizzle-orm';
import type { Config } from '../../config';
import { prepareQuery } from '../../db/prepareQuery';
import { users } from '../../db/schema/accounts';
import { materialParts, materials } from '../../db/schema/materials';
import { classTerms } from '../../db/schema/passages';
import { classes } from '../../db/schema/planner';
import { studySets } from '../../db/schema/study';
import { ApiError } from '../../http/errors';
import type { AccountWriter } from '../sync/accountWriter';

export const MAX_PENDING_JOBS = 100;

async function countPendingJobs({ transaction, user }: AccountWriter): Promise<number> {
  const userId = sql.placeholder('userId');
  const [counts] = await prepareQuery(transaction, 'count pending jobs', () =>
    transaction
      .select({
        materialCount: transaction.$count(
          materials,
          and(
            eq(materials.userId, userId),
            isNull(materials.deletedAt),
            eq(materials.status, 'processing'),
          ),
        ),
        studySetCount: transaction.$count(
          studySets,
          and(
            eq(studySets.userId, userId),
            isNull(studySets.deletedAt),
            eq(studySets.status, 'generating'),
          ),
        ),
      })
      .from(users)
      .where(eq(users.id, userId)),
  ).execute({ userId: user.id });
  return counts ? counts.materialCount + counts.studySetCount : 0;
}

async function countStoredBytes({ transaction, user }: AccountWriter): Promise<number> {
  const [usage] = await prepareQuery(transaction, 'count stored bytes', () =>
    transaction
      .select({ byteCount: sum(materialParts.sizeBytes).mapWith(Number) })
      .from(materialParts)
      .where(eq(materialParts.userId, sql.placeholder('userId'))),
  ).execute({ userId: user.id });
  return usage?.byteCount ?? 0;
}

/** Every passage has its class id as a term, so the vocabulary holds each class's passage count. */
async function countPassages({ transaction, user }: AccountWriter): Promise<number> {
  const [usage] = await prepareQuery(transaction, 'count passages', () =>
    transaction
      .select({ passageCount: sum(classTerms.passageCount).mapWith(Number) })
      .from(classes)
      .innerJoin(
        classTerms,
        and(eq(classTerms.classId, classes.id), eq(classTerms.term, sql`${classes.id}::text`)),
      )
      .where(eq(classes.userId, sql.placeholder('userId'))),
  ).execute({ userId: user.id });
  return usage?.passageCount ?? 0;
}

/** Call it before enqueueing a job for a material or a study set. */
export async function assertCanEnqueueJob(writer: AccountWriter): Promise<void> {
  const jobCount = await countPendingJobs(writer);
  if (jobCount >= MAX_PENDING_JOBS) {
    throw new ApiError(
      'too_many_jobs',
      `${jobCount} pending jobs reach MAX_PENDING_JOBS ${MAX_PENDING_JOBS}`,
    );
  }
}

export async function assertCanStoreBytes(
  writer: AccountWriter,
  { ACCOUNT_STORAGE_MB }: Config,
  sizeBytes: number,
): Promise<void> {
  const totalBytes = (await countStoredBytes(writer)) + sizeBytes;
  if (totalBytes > ACCOUNT_STORAGE_MB * 1024 ** 2) {
    throw new ApiError(
      'storage_limit_reached',
      `${totalBytes} stored bytes would exceed ACCOUNT_STORAGE_MB ${ACCOUNT_STORAGE_MB}`,
    );
  }
}

/** ACCOUNT_STORAGE_MB does not bound extracted text, since a small compressed file can hold a book. */
export async function assertCanStorePassages(
  writer: AccountWriter,
  { ACCOUNT_RECORDS_PER_TABLE }: Config,
): Promise<void> {
  const passageCount = await countPassages(writer);
  if (passageCount >= ACCOUNT_RECORDS_PER_TABLE) {
    throw new ApiError(
      'storage_limit_reached',
      `${passageCount} passages reach ACCOUNT_RECORDS_PER_TABLE ${ACCOUNT_RECORDS_PER_TABLE}`,
    );
  }
}

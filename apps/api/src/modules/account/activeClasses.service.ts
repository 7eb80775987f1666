import { and, eq, inArray, isNull, notInArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { prepareQuery } from '../../db/prepareQuery';
import { classes, type ClassRow } from '../../db/schema/planner';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { writeToAccount } from '../sync/accountWriter';
import type { Limits } from './account.schemas';

export function listClasses(executor: QueryExecutor, userId: string): Promise<ClassRow[]> {
  return prepareQuery(executor, 'list classes', () =>
    executor
      .select()
      .from(classes)
      .where(and(eq(classes.userId, sql.placeholder('userId')), isNull(classes.deletedAt))),
  ).execute({ userId });
}

function assertWithinClassLimit(activeClassCount: number, { maxActiveClasses }: Limits): void {
  if (activeClassCount > maxActiveClasses) {
    throw new ApiError(
      'class_limit_reached',
      `${activeClassCount} active classes exceed maxActiveClasses ${maxActiveClasses}`,
    );
  }
}

function getClass(classRows: ClassRow[], classId: string): ClassRow {
  const classRow = classRows.find((row) => row.id === classId);
  if (!classRow) throw new ApiError('not_found', `No class has id ${classId}`);
  return classRow;
}

/**
 * Guards uploads, generation and tutor messages: they need an active class, and an account that
 * is within its class limit. A null `classId` checks the account only.
 */
export async function assertClassWritable(
  executor: QueryExecutor,
  userId: string,
  limits: Limits,
  classId: string | null,
): Promise<void> {
  const classRows = await listClasses(executor, userId);
  if (classId !== null && !getClass(classRows, classId).isActive) {
    throw new ApiError('class_read_only', `Class ${classId} is inactive`);
  }
  assertWithinClassLimit(classRows.filter((row) => row.isActive).length, limits);
}

export function setActiveClasses(
  dependencies: Dependencies,
  userId: string,
  classIds: string[],
): Promise<void> {
  return writeToAccount(dependencies, userId, async (writer) => {
    const classRows = await listClasses(writer.transaction, userId);
    for (const classId of classIds) getClass(classRows, classId);
    assertWithinClassLimit(new Set(classIds).size, writer.limits);
    await writer.updateRows(classes, inArray(classes.id, classIds), { isActive: true });
    await writer.updateRows(classes, notInArray(classes.id, classIds), { isActive: false });
  });
}

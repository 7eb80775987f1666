import { isDeepStrictEqual } from 'node:util';
import type { ErrorCode } from '../../http/errors';
import type { Limits } from '../account/account.schemas';
import type { SyncedRecord } from './records/base.schemas';
import type { PushContext } from './syncedTable';

/** The later `updatedAt` wins, and the stored record wins a tie. A final deletion always wins. */
export function resolveConflict(
  pushed: SyncedRecord,
  stored: SyncedRecord | undefined,
  isDeletionFinal = false,
): SyncedRecord {
  if (!stored) return pushed;
  if (pushed.updatedAt > stored.updatedAt) return { ...stored, ...pushed };
  if (isDeletionFinal && pushed.deletedAt)
    return { ...stored, deletedAt: stored.deletedAt ?? pushed.deletedAt };
  return stored;
}

export function checkClassLimit(
  record: SyncedRecord,
  stored: SyncedRecord | undefined,
  { activeClassIds, limits }: PushContext,
): ErrorCode | null {
  const isNewClass = !stored && !record.deletedAt;
  return isNewClass && activeClassIds.size >= limits.maxActiveClasses
    ? 'class_limit_reached'
    : null;
}

/** An inactive class accepts late edits to its records, but no new records. */
export function checkClassIsActive(
  record: { classId: string },
  stored: { classId: string } | undefined,
  { activeClassIds }: PushContext,
): ErrorCode | null {
  const isNewToClass = record.classId !== stored?.classId;
  return isNewToClass && !activeClassIds.has(record.classId) ? 'class_read_only' : null;
}

/** Offsets stored before a lapse stay valid, so that the record's other fields remain editable. */
export function checkReminderOffsets(
  offsetsMin: number[] | null | undefined,
  storedOffsetsMin: number[] | null | undefined,
  limits: Limits,
): ErrorCode | null {
  const isAllowed =
    limits.hasCustomReminders ||
    !offsetsMin ||
    isDeepStrictEqual(offsetsMin, storedOffsetsMin) ||
    offsetsMin.every((offsetMin) => limits.reminderOffsetsMin.includes(offsetMin));
  return isAllowed ? null : 'premium_required';
}

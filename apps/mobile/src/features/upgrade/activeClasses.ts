import { generatedApi } from '../../api/generatedApi';
import type { QueryExecutor } from '../../db/database';
import { defineDeviceValue } from '../../db/deviceValue';
import type { ClassRecord } from '../../db/records';
import { getAccount } from '../../store/account';
import type { Session } from '../../store/session';
import { syncOrThrow } from '../../store/syncOrThrow';
import { listRejectedEntries, retryRejectedEntries } from '../../sync/outbox';
import { listActiveClasses, listClasses } from '../classes/classes.endpoints';
import { findCurrentTerm } from '../terms/terms.endpoints';

/** The classes that are inactive only because of the free tier's limit. A renewal reactivates them. */
const suspendedClassIdsValue = defineDeviceValue<string[]>('suspendedClassIds', []);

/** Omits a new class that the server rejected for exceeding the limit. */
export async function listAcceptedClasses(executor: QueryExecutor): Promise<ClassRecord[]> {
  const rejectedIds = (await listRejectedEntries(executor))
    .filter(({ rejectionCode }) => rejectionCode === 'class_limit_reached')
    .map(({ recordId }) => recordId);
  return (await listClasses(executor)).filter(({ id }) => !rejectedIds.includes(id));
}

/** A class that is left out although the limit has room for it was deactivated on purpose. */
function updateSuspendedClasses(
  session: Session,
  previousIds: string[],
  selectedIds: string[],
): Promise<void> {
  const { tier, limits } = getAccount(session);
  const isAtFreeLimit = tier === 'free' && selectedIds.length === limits.maxActiveClasses;
  return session.database.write(async (executor) => {
    const storedIds = await suspendedClassIdsValue.read(executor);
    const candidateIds = isAtFreeLimit ? [...storedIds, ...previousIds] : storedIds;
    const suspendedIds = candidateIds.filter((id) => !selectedIds.includes(id));
    await suspendedClassIdsValue.write(executor, suspendedIds);
  });
}

/** Makes exactly `classIds` active and pulls the result, or throws an EndpointError. */
export async function saveActiveClasses(session: Session, classIds: string[]): Promise<void> {
  await syncOrThrow(session);
  const previousIds = (await session.database.read(listActiveClasses)).map(({ id }) => id);
  await session.store
    .dispatch(
      generatedApi.endpoints.setActiveClasses.initiate({ body: { classIds } }, { track: false }),
    )
    .unwrap();
  await updateSuspendedClasses(session, previousIds, classIds);
  // Changes that were rejected for a read-only class or the class limit may be accepted now.
  await session.database.write(retryRejectedEntries);
  await syncOrThrow(session);
}

/** Activates the suspended classes of the current term and of each term with an active class, up to the limit. */
async function reactivateClasses(session: Session, suspendedIds: string[]): Promise<void> {
  const { database } = session;
  await syncOrThrow(session);
  const classRecords = await database.read(listAcceptedClasses);
  const currentTerm = await database.read(findCurrentTerm);
  const activeClasses = classRecords.filter(({ isActive }) => isActive);
  const termIds = [currentTerm?.id, ...activeClasses.map(({ termId }) => termId)];
  const suspendedClasses = classRecords.filter(
    ({ id, termId, isActive }) =>
      !isActive && suspendedIds.includes(id) && termIds.includes(termId),
  );
  if (suspendedClasses.length === 0) return;

  const classIds = [...activeClasses, ...suspendedClasses].map(({ id }) => id);
  await saveActiveClasses(session, classIds.slice(0, getAccount(session).limits.maxActiveClasses));
}

export async function reactivateClassesOnRenewal(session: Session): Promise<void> {
  if (getAccount(session).tier === 'free') return;
  const suspendedIds = await session.database.read(suspendedClassIdsValue.read);
  if (suspendedIds.length === 0) return;
  try {
    await reactivateClasses(session, suspendedIds);
  } catch {
    // The stored ids stay, so the next call tries again.
    return;
  }
  await session.database.write((executor) => suspendedClassIdsValue.write(executor, []));
}

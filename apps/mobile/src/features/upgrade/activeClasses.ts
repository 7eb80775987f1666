import { generatedApi } from '../../api/generatedApi';
import type { QueryExecutor } from '../../db/database';
import { defineDeviceValue } from '../../db/deviceValue';
import type { ClassRecord } from '../../db/records';
import { getAccount } from '../../store/account';
import type { Session } from '../../store/session';
import { syncOrThrow } from '../../store/syncOrThrow';
import { listRejectedEntries, retryRejectedEntries } from '../../sync/outbox';
import { listClasses } from '../classes/classes.endpoints';
import { findCurrentTerm } from '../terms/terms.endpoints';

/** True from the time the server reports the free tier until this device has reactivated the classes. */
const isRenewalAwaitedValue = defineDeviceValue<boolean>('isRenewalAwaited', false);

/** Omits a new class that the server refused for exceeding the limit. */
export async function listAcceptedClasses(executor: QueryExecutor): Promise<ClassRecord[]> {
  const refusedIds = (await listRejectedEntries(executor))
    .filter(({ rejectionCode }) => rejectionCode === 'class_limit_reached')
    .map(({ recordId }) => recordId);
  return (await listClasses(executor)).filter(({ id }) => !refusedIds.includes(id));
}

/** Makes exactly `classIds` active and pulls the result, or throws an EndpointError. */
export async function saveActiveClasses(session: Session, classIds: string[]): Promise<void> {
  await syncOrThrow(session);
  await session.store
    .dispatch(
      generatedApi.endpoints.setActiveClasses.initiate({ body: { classIds } }, { track: false }),
    )
    .unwrap();
  // Changes that were refused for a read-only class or the class limit may be accepted now.
  await session.database.write(retryRejectedEntries);
  await syncOrThrow(session);
}

/** Activates the classes of the current term and of each term with an active class, up to the limit. */
async function reactivateClasses(session: Session): Promise<void> {
  await syncOrThrow(session);
  const classRecords = await session.database.read(listAcceptedClasses);
  const termIds = [
    (await session.database.read(findCurrentTerm))?.id,
    ...classRecords.filter(({ isActive }) => isActive).map(({ termId }) => termId),
  ];
  const selectedClasses = classRecords
    .filter(({ termId }) => termIds.includes(termId))
    .sort((left, right) => Number(right.isActive) - Number(left.isActive))
    .slice(0, getAccount(session).limits.maxActiveClasses);
  const classIds = selectedClasses.map(({ id }) => id);
  if (selectedClasses.some(({ isActive }) => !isActive)) await saveActiveClasses(session, classIds);
}

export async function reactivateClassesOnRenewal(session: Session): Promise<void> {
  // The effective tier is also free between an expiry and the pull that reports its renewal.
  const isFree = session.store.getState().account.tier === 'free';
  if (isFree === (await session.database.read(isRenewalAwaitedValue.read))) return;
  try {
    if (!isFree) await reactivateClasses(session);
  } catch {
    // The stored value stays, so the next call tries again.
    return;
  }
  await session.database.write((executor) => isRenewalAwaitedValue.write(executor, isFree));
}

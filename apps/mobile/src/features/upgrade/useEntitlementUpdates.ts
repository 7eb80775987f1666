import { useEffect } from 'react';
import { syncState } from '../../db/schema/sync';
import { useSession } from '../../store/SessionContext';
import { useReconciler } from '../../store/useReconciler';
import { reactivateClassesOnRenewal } from './activeClasses';
import { retryPendingReceipt, submitReceipt } from './receipts';

/** Every successful pull writes this table, which shows that the server is reachable. */
const PULL_TABLES = [syncState];
const NO_TABLES: never[] = [];

/** Passes the store's receipts to the server, and brings classes back after a renewal. */
export function useEntitlementUpdates(): void {
  const session = useSession();
  useReconciler(PULL_TABLES, retryPendingReceipt);
  useReconciler(NO_TABLES, reactivateClassesOnRenewal);
  useEffect(
    () =>
      session.services.billing.onEntitlementChange(({ receipt }) => {
        if (receipt !== null) void submitReceipt(session, receipt);
      }),
    [session],
  );
}

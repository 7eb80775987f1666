import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { useEffect, useMemo } from 'react';
import { subscribeToTables } from '../db/subscribeToTables';
import { coalesceCalls } from '../lib/coalesceCalls';
import { subscribeToForeground } from '../lib/foreground';
import { useAccount } from './account';
import type { Session } from './session';
import { useSession } from './SessionContext';

/** Lets the screen show a write before background work competes for the database. */
const WRITE_DELAY_MS = 200;

/**
 * Runs `reconcile` at start, after each write or pull that touches `tables`, when the account or
 * its tier changes, and on return to the foreground. Runs never overlap. Pass module-level constants.
 */
export function useReconciler(
  tables: SQLiteTable[],
  reconcile: (session: Session) => Promise<void>,
): void {
  const session = useSession();
  const account = useAccount();
  const runReconciler = useMemo(
    () =>
      coalesceCalls(async () => {
        try {
          if (!session.hasEnded) await reconcile(session);
        } catch (error) {
          if (!session.hasEnded) console.error(`${reconcile.name} failed`, error);
        }
      }),
    [reconcile, session],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleRun = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => void runReconciler(), WRITE_DELAY_MS);
    };
    const subscriptions = [
      subscribeToForeground(scheduleRun),
      subscribeToTables(session.database, tables, scheduleRun),
    ];
    void runReconciler();
    return () => {
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [account, runReconciler, session, tables]);
}

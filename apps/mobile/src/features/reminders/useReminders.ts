import { router } from 'expo-router';
import { useEffect } from 'react';
import { classes, items, preferences } from '../../db/schema/planner';
import { useSession } from '../../store/SessionContext';
import { useReconciler } from '../../store/useReconciler';
import { reconcileReminders } from './reconcileReminders';

const WATCHED_TABLES = [classes, items, preferences];

/** Keeps the scheduled reminders current, and opens the item of a tapped one. */
export function useReminders(): void {
  const session = useSession();
  const { notifications } = session.services;
  useReconciler(WATCHED_TABLES, reconcileReminders);

  useEffect(
    () => notifications.subscribeToPermission(() => void reconcileReminders(session)),
    [notifications, session],
  );
  useEffect(
    () => notifications.subscribeToTaps((itemId) => router.push(`/item/${itemId}`)),
    [notifications],
  );
}

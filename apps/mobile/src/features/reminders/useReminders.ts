import { router } from 'expo-router';
import { useEffect } from 'react';
import { classes, items, preferences } from '../../db/schema/planner';
import type { NotificationTarget } from '../../services/notifications';
import { useSession } from '../../store/SessionContext';
import { useReconciler } from '../../store/useReconciler';
import { reconcileReminders } from './reconcileReminders';

const WATCHED_TABLES = [classes, items, preferences];

function openTarget(target: NotificationTarget): void {
  if (target.type === 'item') router.push(`/item/${target.itemId}`);
  else router.navigate('/focus');
}

/** Keeps the scheduled reminders current, and opens the target of a tapped notification. */
export function useReminders(): void {
  const session = useSession();
  const { notifications } = session.services;
  useReconciler(WATCHED_TABLES, reconcileReminders);

  useEffect(
    () => notifications.subscribeToPermission(() => void reconcileReminders(session)),
    [notifications, session],
  );
  useEffect(() => notifications.subscribeToTaps(openTarget), [notifications]);
}

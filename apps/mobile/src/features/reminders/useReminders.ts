import { router } from 'expo-router';
import { useEffect } from 'react';
import { deviceValues } from '../../db/schema/deviceValues';
import { classes, items, preferences } from '../../db/schema/planner';
import type { NotificationTarget } from '../../services/notifications';
import { useSession } from '../../store/SessionContext';
import { useReconciler } from '../../store/useReconciler';
import { reconcileFocusNotification, reconcileReminders } from './reconcileReminders';

const REMINDER_TABLES = [classes, items, preferences];
const FOCUS_TIMER_TABLES = [classes, deviceValues];

function openTarget(target: NotificationTarget): void {
  if (target.type === 'item') router.push(`/item/${target.itemId}`);
  else router.navigate('/focus');
}

/** Keeps the scheduled notifications current, and opens the target of a tapped notification. */
export function useReminders(): void {
  const session = useSession();
  const { notifications } = session.services;
  useReconciler(REMINDER_TABLES, reconcileReminders);
  useReconciler(FOCUS_TIMER_TABLES, reconcileFocusNotification);

  useEffect(
    () => notifications.subscribeToPermission(() => void reconcileReminders(session)),
    [notifications, session],
  );
  useEffect(() => notifications.subscribeToTaps(openTarget), [notifications]);
}

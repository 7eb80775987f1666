import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { Notifications } from './notifications';
import { getPermissionStatus } from './permission';

export function createExpoNotifications(): Notifications {
  return {
    getPermission: () => getPermissionsAsync().then(getPermissionStatus),
    requestPermission: () => requestPermissionsAsync().then(getPermissionStatus),
  };
}

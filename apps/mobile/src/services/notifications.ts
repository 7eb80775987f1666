import type { PermissionRequester } from './permission';

export type Notifications = PermissionRequester;

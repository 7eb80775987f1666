/** "blocked" means that the system will not ask again, so only its Settings app can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionRequester {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export function getPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}

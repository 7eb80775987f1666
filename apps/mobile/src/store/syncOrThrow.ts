import { RequestError } from '../api/sendRequest';
import type { Session } from './session';

/** For a request that needs the server and the device to hold the same records. */
export async function syncOrThrow(session: Session): Promise<void> {
  if (!(await session.syncNow())) throw new RequestError('network', 'syncNow returned false');
}

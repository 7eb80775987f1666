import { RequestError } from '../../api/sendRequest';
import { uploads } from '../../db/schema/uploads';
import type { Session } from '../../store/session';

/** Returns a path in the account's own directory, which a deliberate sign-out deletes. */
export function getAccountPath({ userId }: Session, ...segments: (string | number)[]): string {
  return ['accounts', userId, ...segments].join('/');
}

export function getAuthorizationHeaders({ token }: Session): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

/** Streams the API's response for `url` to `path`, or throws a RequestError. */
export async function downloadFromApi(session: Session, url: string, path: string): Promise<void> {
  const { apiUrl, files } = session.services;
  try {
    await files.downloadFile(apiUrl + url, path, getAuthorizationHeaders(session));
  } catch (error) {
    throw new RequestError('network', `GET ${url} failed: ${String(error)}`);
  }
}

export async function removeAccountFiles(session: Session): Promise<void> {
  const { files } = session.services;
  await files.deletePath(getAccountPath(session));
  const rows = await session.database.read((executor) => executor.select().from(uploads));
  for (const { capturePath } of rows) if (capturePath) await files.deletePath(capturePath);
}

import type { MaterialContent, MaterialPart, Passage } from '../../api/generatedApi';
import { sendRequest } from '../../api/sendRequest';
import { isInList } from '../../db/bulk';
import type { Material } from '../../db/records';
import { materials } from '../../db/schema/materials';
import type { Files } from '../../services/media/files';
import type { Session } from '../../store/session';
import { downloadFromApi, getAccountPath } from '../uploads/accountFiles';
import { getPartUrl } from '../uploads/sendUpload';

/** Holds one directory for each material, with its text and its originals. */
const CACHE_DIRECTORY = 'materials';
/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

export interface CachedContent {
  passages: Pick<Passage, 'id' | 'blocks'>[];
  parts: MaterialPart[];
}

/** A killed app leaves no partial file at `path`. */
async function writeContent(files: Files, path: string, content: CachedContent): Promise<void> {
  const partialPath = `${path}.partial`;
  await files.writeText(partialPath, JSON.stringify(content));
  await files.moveFile(partialPath, path);
}

/**
 * A ready material's text never changes, so it is fetched once. It is cached in a file, because a
 * row of several megabytes would hold the database lock for seconds.
 */
export async function loadMaterialContent(
  session: Session,
  materialId: string,
): Promise<CachedContent> {
  const { files } = session.services;
  const path = getAccountPath(session, CACHE_DIRECTORY, materialId, 'content.json');
  if ((await files.getSizeBytes(path)) > 0)
    return JSON.parse(await files.readStoredText(path)) as CachedContent;

  // The store is bypassed, because it would freeze and retain megabytes of text.
  const response = await sendRequest(session, { url: `/materials/${materialId}/passages` });
  const { passages, parts } = (await response.json()) as MaterialContent;
  // A passage's text repeats its blocks, and would double the stored size.
  const content = { parts, passages: passages.map(({ id, blocks }) => ({ id, blocks })) };
  // On a full disk the text is still shown, and is fetched again the next time.
  await writeContent(files, path, content).catch(() => undefined);
  return content;
}

/** Returns the path of a part's local copy, whose name other apps show. */
export async function downloadOriginal(
  session: Session,
  { id, fileName }: Pick<Material, 'id' | 'fileName'>,
  { partIndex, fileExtension }: MaterialPart,
): Promise<string> {
  const safeName = fileName
    .replace(/\.[a-z]\w{1,3}$/i, '')
    .replace(/[^\p{L}\p{M}\p{N} ,-]+/gu, '_');
  const baseName = [...safeName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  const path = getAccountPath(
    session,
    CACHE_DIRECTORY,
    id,
    partIndex,
    `${baseName}.${fileExtension}`,
  );
  if ((await session.services.files.getSizeBytes(path)) === 0)
    await downloadFromApi(session, getPartUrl(id, partIndex), path);
  return path;
}

/** Removes the cached text and originals of deleted materials. */
export async function pruneMaterialCache(session: Session): Promise<void> {
  const { database, services } = session;
  const cachedIds = await services.files.listDirectory(getAccountPath(session, CACHE_DIRECTORY));
  const rows = await database.read((executor) =>
    executor.select({ id: materials.id }).from(materials).where(isInList(materials.id, cachedIds)),
  );
  for (const id of cachedIds.filter((cachedId) => !rows.some((row) => row.id === cachedId))) {
    await services.files.deletePath(getAccountPath(session, CACHE_DIRECTORY, id));
  }
}

import { eq, notInArray } from 'drizzle-orm';
import type { MaterialContent, MaterialPart } from '../../api/generatedApi';
import { sendRequest } from '../../api/sendRequest';
import { isInList } from '../../db/bulk';
import type { Material } from '../../db/records';
import { materialContents, materials, type CachedContent } from '../../db/schema/materials';
import type { Session } from '../../store/session';
import { downloadFromApi, getAccountPath } from '../uploads/accountFiles';
import { getPartUrl } from '../uploads/sendUpload';

const ORIGINALS_DIRECTORY = 'originals';
/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** A ready material's text never changes, so it is fetched once. */
export async function loadMaterialContent(
  session: Session,
  materialId: string,
): Promise<CachedContent> {
  const [row] = await session.database.read((executor) =>
    executor.select().from(materialContents).where(eq(materialContents.materialId, materialId)),
  );
  if (row) return row.content;

  // The store is bypassed, because it would freeze and retain megabytes of text.
  const response = await sendRequest(session, { url: `/materials/${materialId}/passages` });
  const { passages, parts } = (await response.json()) as MaterialContent;
  // A passage's text repeats its blocks, and would double the stored size.
  const content = { parts, passages: passages.map(({ id, blocks }) => ({ id, blocks })) };
  await session.database
    .write((executor) =>
      executor.insert(materialContents).values({ materialId, content }).onConflictDoNothing(),
    )
    // On a full disk the text is still shown, and is fetched again the next time.
    .catch(() => undefined);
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
    ORIGINALS_DIRECTORY,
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
  await database.write((executor) =>
    executor
      .delete(materialContents)
      .where(
        notInArray(
          materialContents.materialId,
          executor.select({ id: materials.id }).from(materials),
        ),
      ),
  );
  const cachedIds = await services.files.listDirectory(
    getAccountPath(session, ORIGINALS_DIRECTORY),
  );
  const rows = await database.read((executor) =>
    executor.select({ id: materials.id }).from(materials).where(isInList(materials.id, cachedIds)),
  );
  for (const id of cachedIds.filter((cachedId) => !rows.some((row) => row.id === cachedId))) {
    await services.files.deletePath(getAccountPath(session, ORIGINALS_DIRECTORY, id));
  }
}

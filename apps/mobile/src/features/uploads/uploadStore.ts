import { and, eq, ne, notInArray } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { classes } from '../../db/schema/planner';
import { uploads, type Upload } from '../../db/schema/uploads';
import { sumBy } from '../../lib/collections';
import type { PickedFile } from '../../services/media/pickers';
import type { Session } from '../../store/session';
import { getAccountPath } from './accountFiles';

export interface NewUpload extends Pick<Upload, 'id' | 'kind' | 'fileName' | 'mimeType'> {
  /** The material's parts, or the text of a note. */
  content: PickedFile[] | string;
}

const UPLOAD_DIRECTORY = 'uploads';

export function getPartPath(session: Session, uploadId: string, partIndex: number): string {
  return getAccountPath(session, UPLOAD_DIRECTORY, uploadId, partIndex);
}

function deleteParts(session: Session, uploadId: string): Promise<void> {
  return session.services.files.deletePath(getAccountPath(session, UPLOAD_DIRECTORY, uploadId));
}

async function writeParts(
  session: Session,
  { id, content }: NewUpload,
): Promise<Pick<Upload, 'partCount' | 'sizeBytes'>> {
  const { files } = session.services;
  if (typeof content === 'string') {
    const path = getPartPath(session, id, 0);
    await files.writeText(path, content);
    return { partCount: 1, sizeBytes: await files.getSizeBytes(path) };
  }
  for (const [partIndex, { uri }] of content.entries()) {
    await files.copyPickedFile(uri, getPartPath(session, id, partIndex));
  }
  return { partCount: content.length, sizeBytes: sumBy(content, (file) => file.sizeBytes) };
}

/** Copies the content into app storage, then queues all of `newUploads` or, on an error, none. */
export async function enqueueUploads(
  session: Session,
  classId: string,
  newUploads: NewUpload[],
): Promise<void> {
  const createdAt = session.services.getCurrentTime().toISOString();
  const rows: (typeof uploads.$inferInsert)[] = [];
  try {
    for (const upload of newUploads) {
      const parts = await writeParts(session, upload);
      rows.push({ ...upload, ...parts, classId, createdAt, status: 'queued' });
    }
    await session.database.write((executor) => executor.insert(uploads).values(rows));
  } catch (error) {
    for (const { id } of newUploads) await deleteParts(session, id);
    throw error;
  }
}

/** A cancellation is final, so the result of an attempt that was still running cannot undo it. */
async function setUploadFields(
  executor: QueryExecutor,
  id: string,
  changes: Partial<Upload>,
): Promise<void> {
  await executor
    .update(uploads)
    .set(changes)
    .where(and(eq(uploads.id, id), ne(uploads.status, 'cancelled')));
}

export function updateUpload(
  session: Session,
  id: string,
  changes: Partial<Upload>,
): Promise<void> {
  return session.database.write((executor) => setUploadFields(executor, id, changes));
}

export function retryUpload(executor: QueryExecutor, id: string): Promise<void> {
  return setUploadFields(executor, id, {
    status: 'queued',
    failureCount: 0,
    retryAt: null,
    error: null,
  });
}

export function cancelUpload(executor: QueryExecutor, id: string): Promise<void> {
  return setUploadFields(executor, id, { status: 'cancelled' });
}

export async function deleteUpload(session: Session, { id, capturePath }: Upload): Promise<void> {
  await session.database.write((executor) => executor.delete(uploads).where(eq(uploads.id, id)));
  await deleteParts(session, id);
  if (capturePath) await session.services.files.deletePath(capturePath);
}

export async function deleteUploadsOfDeletedClasses(session: Session): Promise<void> {
  const rows = await session.database.read((executor) =>
    executor
      .select()
      .from(uploads)
      .where(notInArray(uploads.classId, executor.select({ id: classes.id }).from(classes))),
  );
  for (const upload of rows) await deleteUpload(session, upload);
}

/** Deletes the parts that have no row, because the app was killed between the two writes. */
export async function deleteOrphanedParts(session: Session): Promise<void> {
  const ids = await session.services.files.listDirectory(getAccountPath(session, UPLOAD_DIRECTORY));
  const rows = await session.database.read((executor) => executor.select().from(uploads));
  for (const id of ids) if (!rows.some((row) => row.id === id)) await deleteParts(session, id);
}

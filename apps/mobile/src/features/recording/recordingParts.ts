import { uploads, type Upload } from '../../db/schema/uploads';
import { formatDate } from '../../i18n/dateFormat';
import { i18n } from '../../i18n/i18n';
import { getLocalDate } from '../../lib/time';
import { RECORDING_BYTES_PER_SEC } from '../../services/media/recorder';
import { getAccount } from '../../store/account';
import type { Session } from '../../store/session';
import { getPartPath, updateUpload } from '../uploads/uploadStore';

/** A smaller file may hold no whole frame, and would fail the transcript of the other parts. */
const MIN_PART_BYTES = 1000;

export async function insertRecording(
  session: Session,
  classId: string,
  capturePath: string,
): Promise<void> {
  const createdAt = session.services.getCurrentTime().toISOString();
  const date = formatDate(getLocalDate(createdAt, getAccount(session).timeZone), 'MMM d');
  await session.database.write((executor) =>
    executor.insert(uploads).values({
      id: session.services.createId(),
      classId,
      kind: 'recording',
      fileName: i18n.t('recording.defaultName', { date }),
      mimeType: 'audio/aac',
      sizeBytes: 0,
      partCount: 0,
      createdAt,
      status: 'recording',
      capturePath,
    }),
  );
}

/**
 * Makes the stopped capture's file the recording's next part. It can be repeated after a kill at
 * any step. If `measuredSec` is 0, the duration is estimated from the size.
 */
export async function appendCapturedPart(
  session: Session,
  recording: Upload,
  measuredSec: number,
): Promise<Upload> {
  const { files } = session.services;
  const { id, capturePath, partCount } = recording;
  if (!capturePath) return recording;

  const partPath = getPartPath(session, id, partCount);
  if ((await files.getSizeBytes(capturePath)) >= MIN_PART_BYTES)
    await files.moveFile(capturePath, partPath);
  else await files.deletePath(capturePath);

  const sizeBytes = await files.getSizeBytes(partPath);
  const changes = {
    capturePath: null,
    ...(sizeBytes > 0 && {
      partCount: partCount + 1,
      sizeBytes: recording.sizeBytes + sizeBytes,
      durationSec:
        (recording.durationSec ?? 0) + (measuredSec || sizeBytes / RECORDING_BYTES_PER_SEC),
    }),
  };
  await updateUpload(session, id, changes);
  return { ...recording, ...changes };
}

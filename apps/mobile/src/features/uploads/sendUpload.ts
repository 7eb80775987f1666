import { generatedApi } from '../../api/generatedApi';
import { handleErrorResponse, RequestError } from '../../api/sendRequest';
import type { Upload } from '../../db/schema/uploads';
import type { Session } from '../../store/session';
import { getAuthorizationHeaders } from './accountFiles';
import { getPartPath, updateUpload } from './uploadStore';

export function getPartUrl(materialId: string, partIndex: number): string {
  return `/materials/${materialId}/file?partIndex=${partIndex}`;
}

/** Creates the material and sends its remaining parts. Repeating either request is harmless. */
export async function sendUpload(
  session: Session,
  upload: Upload,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<void> {
  const { apiUrl, files } = session.services;
  const { id, classId, kind, fileName, mimeType, sizeBytes, partCount, durationSec } = upload;
  const newMaterial = { id, classId, kind, fileName, mimeType, sizeBytes, partCount, durationSec };
  onProgress(upload.sentPartCount / partCount);
  await session.store
    .dispatch(generatedApi.endpoints.createMaterial.initiate({ newMaterial }, { track: false }))
    .unwrap();

  for (let partIndex = upload.sentPartCount; partIndex < partCount; partIndex += 1) {
    const url = getPartUrl(id, partIndex);
    const { status, body } = await files
      .uploadFile(getPartPath(session, id, partIndex), apiUrl + url, {
        headers: {
          ...getAuthorizationHeaders(session),
          'content-type': 'application/octet-stream',
        },
        signal,
        onProgress: (partProgress) => onProgress((partIndex + partProgress) / partCount),
      })
      .catch((error: unknown) => {
        throw new RequestError('network', `PUT ${url} failed: ${String(error)}`);
      });
    if (status !== 200) throw handleErrorResponse(session, status, body);
    await updateUpload(session, id, { sentPartCount: partIndex + 1 });
  }
}

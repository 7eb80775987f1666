import { stat } from 'node:fs/promises';
import { insertInBulk } from '../../db/insertInBulk';
import { materialParts, type MaterialPartRow, type MaterialRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { DocumentError } from '../../documents/documentError';
import { FILE_FORMATS, type FileFormat } from '../../documents/fileFormats';
import { ApiError } from '../../http/errors';
import { withTemporaryFile } from '../../storage/temporaryFile';
import { assertClassWritable } from '../account/activeClasses.service';
import { writeToAccount } from '../sync/accountWriter';
import { assertFormatsCombine, assertNotEmpty, assertNotTooLarge } from './materials.rules';
import { getMaterial, listParts, startProcessing, updateMaterial } from './materials.service';
import { stageFile } from './partFiles.service';
import { assertCanStoreBytes, assertCanStorePassages } from './quota.service';

const REJECTION_CODES = [
  'file_empty',
  'file_too_large',
  'file_encrypted',
  'file_unsupported',
] as const;

type PartAddress = Pick<MaterialPartRow, 'userId' | 'materialId' | 'partIndex'>;

async function inspectUpload({ workerPools }: Dependencies, filePath: string): Promise<FileFormat> {
  try {
    return await workerPools.inspection.runTask('inspectFile', filePath);
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    const code = error.code === 'file_encrypted' ? error.code : 'file_unsupported';
    throw new ApiError(code, error.message);
  }
}

/** Records a stored file as a part, which makes it permanent. The last part starts processing. */
function commitPart(dependencies: Dependencies, part: MaterialPartRow): Promise<MaterialRow> {
  const { userId, materialId } = part;
  return writeToAccount(dependencies, userId, async (writer) => {
    const { transaction } = writer;
    const material = await getMaterial(transaction, userId, materialId);
    const storedParts = await listParts(transaction, materialId);
    if (storedParts.some(({ partIndex }) => partIndex === part.partIndex)) return material;

    const parts = [...storedParts, part];
    const sizeBytes = parts.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    assertNotTooLarge(sizeBytes);
    assertFormatsCombine(
      parts.map(({ format }) => format),
      material.partCount,
    );
    await assertClassWritable(transaction, userId, writer.limits, material.classId);
    await assertCanStoreBytes(writer, dependencies.config, part.sizeBytes);
    await assertCanStorePassages(writer, dependencies.config);
    await insertInBulk(transaction, materialParts, [part]);

    if (parts.length < material.partCount) {
      return updateMaterial(writer, material, { status: 'uploading', error: null });
    }
    if (sizeBytes < material.sizeBytes) {
      throw new ApiError(
        'invalid_request',
        `Received ${sizeBytes} bytes, expected sizeBytes ${material.sizeBytes}`,
      );
    }
    const { mimeType } = FILE_FORMATS[part.format];
    return startProcessing(writer, material, { sizeBytes, mimeType });
  });
}

async function storePart(
  dependencies: Dependencies,
  address: PartAddress,
  filePath: string,
): Promise<MaterialRow> {
  assertNotEmpty((await stat(filePath)).size);
  const format = await inspectUpload(dependencies, filePath);
  return stageFile(dependencies, address, filePath, (file) =>
    commitPart(dependencies, { ...address, ...file, format, durationSec: null }),
  );
}

async function recordRejection(
  dependencies: Dependencies,
  { userId, materialId, partIndex }: PartAddress,
  error: unknown,
): Promise<void> {
  const code = REJECTION_CODES.find((code) => error instanceof ApiError && error.code === code);
  if (!code) return;
  await writeToAccount(dependencies, userId, async (writer) => {
    const material = await getMaterial(writer.transaction, userId, materialId);
    const storedParts = await listParts(writer.transaction, materialId);
    if (storedParts.some((part) => part.partIndex === partIndex)) return;
    await updateMaterial(writer, material, { status: 'failed', error: code });
  });
}

/** Idempotent: the content of a part that is already stored is discarded. */
export async function uploadPart(
  dependencies: Dependencies,
  address: PartAddress,
  content: AsyncIterable<Uint8Array>,
): Promise<MaterialRow> {
  const { partCount } = await getMaterial(
    dependencies.database,
    address.userId,
    address.materialId,
  );
  if (address.partIndex >= partCount) {
    throw new ApiError(
      'invalid_request',
      `partIndex ${address.partIndex} is not below partCount ${partCount}`,
    );
  }
  try {
    return await withTemporaryFile(content, (filePath) =>
      storePart(dependencies, address, filePath),
    );
  } catch (error) {
    await recordRejection(dependencies, address, error);
    throw error;
  }
}

import { and, eq, isNull, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { prepareQuery } from '../../db/prepareQuery';
import {
  materialParts,
  materials,
  type MaterialPartRow,
  type MaterialRow,
} from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { FILE_FORMATS } from '../../documents/fileFormats';
import { ApiError } from '../../http/errors';
import { assertClassWritable } from '../account/activeClasses.service';
import { writeToAccount, type AccountWriter } from '../sync/accountWriter';
import { assertNotEmpty, assertNotTooLarge } from './materials.rules';
import type { Material, MaterialContent, NewMaterial } from './materials.schemas';
import { listPassages } from './passages.service';
import { assertCanEnqueueJob, assertCanStoreBytes } from './quota.service';

export function describeMaterial({ userId, version, ...material }: MaterialRow): Material {
  return material;
}

export async function findMaterial(
  executor: QueryExecutor,
  userId: string,
  materialId: string,
): Promise<MaterialRow | undefined> {
  const [material] = await prepareQuery(executor, 'find material', () =>
    executor
      .select()
      .from(materials)
      .where(
        and(
          eq(materials.id, sql.placeholder('materialId')),
          eq(materials.userId, sql.placeholder('userId')),
          isNull(materials.deletedAt),
        ),
      ),
  ).execute({ userId, materialId });
  return material;
}

export async function getMaterial(
  executor: QueryExecutor,
  userId: string,
  materialId: string,
): Promise<MaterialRow> {
  const material = await findMaterial(executor, userId, materialId);
  if (!material) throw new ApiError('not_found', `No material has id ${materialId}`);
  return material;
}

export function listParts(executor: QueryExecutor, materialId: string): Promise<MaterialPartRow[]> {
  return prepareQuery(executor, 'list parts', () =>
    executor
      .select()
      .from(materialParts)
      .where(eq(materialParts.materialId, sql.placeholder('materialId')))
      .orderBy(materialParts.partIndex),
  ).execute({ materialId });
}

/** `material` must have been read in the transaction of `writer`. */
export async function updateMaterial(
  writer: AccountWriter,
  material: MaterialRow,
  values: Partial<MaterialRow>,
): Promise<MaterialRow> {
  const updatedMaterial = { ...material, ...values };
  await writer.upsertRows(materials, [updatedMaterial], [...Object.keys(values), 'version']);
  return updatedMaterial;
}

export async function startProcessing(
  writer: AccountWriter,
  material: MaterialRow,
  values: Partial<MaterialRow> = {},
): Promise<MaterialRow> {
  await assertCanEnqueueJob(writer);
  await writer.enqueueJob('extract', { userId: material.userId, materialId: material.id });
  return updateMaterial(writer, material, {
    ...values,
    status: 'processing',
    stage: 'extracting',
    progress: null,
    error: null,
  });
}

export function createMaterial(
  dependencies: Dependencies,
  userId: string,
  { durationSec, partCount = 1, mimeType = '', ...fields }: NewMaterial,
): Promise<MaterialRow> {
  assertNotEmpty(fields.sizeBytes);
  assertNotTooLarge(fields.sizeBytes);
  return writeToAccount(dependencies, userId, async (writer) => {
    const { transaction } = writer;
    if ((await transaction.$count(materials, eq(materials.id, fields.id))) === 0) {
      await assertClassWritable(transaction, userId, writer.limits, fields.classId);
      await assertCanStoreBytes(writer, dependencies.config, fields.sizeBytes);
      await assertCanEnqueueJob(writer);
      await writer.insertRows(materials, [
        {
          ...fields,
          mimeType,
          partCount,
          durationSec: durationSec ? Math.round(durationSec) : null,
          status: 'queued',
          createdAt: writer.timestamp,
        },
      ]);
    }
    return getMaterial(transaction, userId, fields.id);
  });
}

/** Resumes a failed material. A material in any other status is returned unchanged. */
export function retryMaterial(
  dependencies: Dependencies,
  userId: string,
  materialId: string,
): Promise<MaterialRow> {
  return writeToAccount(dependencies, userId, async (writer) => {
    const material = await getMaterial(writer.transaction, userId, materialId);
    if (material.status !== 'failed') return material;
    await assertClassWritable(writer.transaction, userId, writer.limits, material.classId);
    const parts = await listParts(writer.transaction, materialId);
    if (parts.length < material.partCount) {
      throw new ApiError(
        'material_not_ready',
        `Material ${materialId} has ${parts.length} of ${material.partCount} parts`,
      );
    }
    return startProcessing(writer, material);
  });
}

export async function getMaterialContent(
  executor: QueryExecutor,
  userId: string,
  materialId: string,
): Promise<MaterialContent> {
  await getMaterial(executor, userId, materialId);
  const [passages, parts] = await Promise.all([
    listPassages(executor, materialId),
    listParts(executor, materialId),
  ]);
  return {
    passages: passages.map(({ materialId, ...passage }) => passage),
    parts: parts.map(({ partIndex, format, sizeBytes, durationSec }) => ({
      partIndex,
      mimeType: FILE_FORMATS[format].mimeType,
      fileExtension: format,
      sizeBytes,
      durationSec,
    })),
  };
}

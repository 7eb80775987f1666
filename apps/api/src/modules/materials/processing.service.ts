import { eq } from 'drizzle-orm';
import { materialSegments, type MaterialRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import type { JobPayloads } from '../../jobs/jobTypes';
import { writeToAccount, type AccountWriter } from '../sync/accountWriter';
import { findMaterial, updateMaterial } from './materials.service';
import { createPassages, replacePassages, type IndexedPassage } from './passages.service';

const STAGE_BY_JOB = { recognize: 'recognizing', transcribe: 'transcribing' } as const;

export type MaterialJob = JobPayloads['extract'];

/** Skips `write` if the material is no longer processing, or it or its account is deleted. */
export async function writeJobResult(
  dependencies: Dependencies,
  { userId, materialId }: MaterialJob,
  write: (writer: AccountWriter, material: MaterialRow) => Promise<void>,
): Promise<void> {
  try {
    await writeToAccount(dependencies, userId, async (writer) => {
      const material = await findMaterial(writer.transaction, userId, materialId);
      if (material?.status === 'processing') await write(writer, material);
    });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
  }
}

export async function failMaterial(
  writer: AccountWriter,
  material: MaterialRow,
  error: MaterialRow['error'],
): Promise<void> {
  await updateMaterial(writer, material, { status: 'failed', stage: null, progress: null, error });
}

/** Stores a material's whole text. A syllabus becomes ready later, in its `syllabus_parse` job. */
export async function completeMaterial(
  writer: AccountWriter,
  material: MaterialRow,
  passages: IndexedPassage[],
): Promise<void> {
  if (passages.length === 0) return failMaterial(writer, material, 'no_text');
  await replacePassages(writer.transaction, material, passages);
  if (material.kind === 'syllabus') {
    await updateMaterial(writer, material, { stage: 'parsing_syllabus', progress: null });
    await writer.enqueueJob('syllabus_parse', { userId: material.userId, materialId: material.id });
  } else {
    await updateMaterial(writer, material, { status: 'ready', stage: null, progress: null });
  }
}

/**
 * Enqueues a job for the next pending segments, or completes the material if there are none. A job
 * is short, so a long scan or lecture is interleaved with other students' and resumes where it failed.
 */
export async function advanceMaterial(writer: AccountWriter, material: MaterialRow): Promise<void> {
  const { transaction } = writer;
  const isOfMaterial = eq(materialSegments.materialId, material.id);
  const segments = await transaction
    .select({ source: materialSegments.source, isPending: materialSegments.isPending })
    .from(materialSegments)
    .where(isOfMaterial);
  const pendingSegments = segments.filter((segment) => segment.isPending);
  const job = pendingSegments[0]?.source?.job;

  if (job) {
    const progress = 1 - pendingSegments.length / segments.filter(({ source }) => source).length;
    await updateMaterial(writer, material, { stage: STAGE_BY_JOB[job], progress });
    await writer.enqueueJob(job, { userId: material.userId, materialId: material.id });
    return;
  }
  const readSegments = await transaction.delete(materialSegments).where(isOfMaterial).returning();
  readSegments.sort((left, right) => left.segmentIndex - right.segmentIndex);
  const blocks = readSegments.flatMap((segment) => segment.blocks);
  await completeMaterial(writer, material, await createPassages(material.id, blocks));
}

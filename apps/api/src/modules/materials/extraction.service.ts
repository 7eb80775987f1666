import { and, eq } from 'drizzle-orm';
import { insertInBulk } from '../../db/insertInBulk';
import {
  materialParts,
  materialSegments,
  type MaterialPartRow,
  type MaterialRow,
} from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import type { Block } from '../../documents/blocks';
import type { SegmentPlan } from '../../documents/segments';
import { processSyllabus } from '../syllabus/syllabus.service';
import type { AccountWriter } from '../sync/accountWriter';
import { listParts, updateMaterial } from './materials.service';
import { convertAacPart } from './partFiles.service';
import { indexPassages, splitMaterial } from './passages.service';
import {
  advanceMaterial,
  completeMaterial,
  writeJobResult,
  type MaterialJob,
} from './processing.service';

type PlannedPart = Pick<MaterialPartRow, 'partIndex'> & SegmentPlan;

async function storeDurations(
  writer: AccountWriter,
  material: MaterialRow,
  parts: PlannedPart[],
): Promise<void> {
  const totalSec = parts.reduce((total, part) => total + (part.durationSec ?? 0), 0);
  if (totalSec === 0) return;
  for (const { partIndex, durationSec } of parts) {
    await writer.transaction
      .update(materialParts)
      .set({ durationSec })
      .where(
        and(eq(materialParts.materialId, material.id), eq(materialParts.partIndex, partIndex)),
      );
  }
  await updateMaterial(writer, material, { durationSec: Math.round(totalSec) });
}

/** Stores the segments that need recognition or transcription, and enqueues the first job. */
async function storeSegments(
  writer: AccountWriter,
  material: MaterialRow,
  parts: PlannedPart[],
): Promise<void> {
  const { transaction } = writer;
  const storedCount = await transaction.$count(
    materialSegments,
    eq(materialSegments.materialId, material.id),
  );
  // A retry keeps the segments that an earlier attempt has read.
  if (storedCount === 0) {
    const rows = parts
      .flatMap(({ partIndex, segments }) => segments.map((segment) => ({ ...segment, partIndex })))
      .map((segment, segmentIndex) => ({
        ...segment,
        materialId: material.id,
        segmentIndex,
        isPending: segment.source !== null,
      }));
    await insertInBulk(transaction, materialSegments, rows);
    await storeDurations(writer, material, parts);
  }
  await advanceMaterial(writer, material);
}

/**
 * The extractive engine parses a syllabus sooner than a `syllabus_parse` job would start, so it runs
 * here. A model takes minutes, for which it must not occupy this queue.
 */
async function storeText(
  dependencies: Dependencies,
  job: MaterialJob,
  blocks: Block[],
): Promise<void> {
  const passages = splitMaterial(job.materialId, blocks);
  const canParseNow = passages.length > 0 && !dependencies.config.LLM_BASE_URL;
  const isParsed = canParseNow && (await processSyllabus(dependencies, job, passages));
  if (isParsed) return;
  const indexedPassages = await indexPassages(passages);
  await writeJobResult(dependencies, job, (writer, material) =>
    completeMaterial(writer, material, indexedPassages),
  );
}

/** Reads what each part holds as text, and plans the recognition or transcription of the rest. */
export async function extractMaterial(dependencies: Dependencies, job: MaterialJob): Promise<void> {
  const { database, fileStore, workerPools } = dependencies;
  const parts: PlannedPart[] = [];
  for (const part of await listParts(database, job.materialId)) {
    const plan = await fileStore.withLocalFile(part.storageKey, (filePath) =>
      workerPools.extraction.runTask('planSegments', filePath, part.format, part.partIndex),
    );
    if (part.format === 'aac') await convertAacPart(dependencies, part);
    parts.push({ partIndex: part.partIndex, ...plan });
  }

  const segments = parts.flatMap((part) => part.segments);
  if (segments.every((segment) => segment.source === null)) {
    const blocks = segments.flatMap((segment) => segment.blocks);
    return storeText(dependencies, job, blocks);
  }
  await writeJobResult(dependencies, job, (writer, material) =>
    storeSegments(writer, material, parts),
  );
}

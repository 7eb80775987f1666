import { and, eq } from 'drizzle-orm';
import { insertInBulk } from '../../db/insertInBulk';
import {
  materialParts,
  materialSegments,
  type MaterialPartRow,
  type MaterialRow,
} from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import type { SegmentPlan } from '../../documents/segments';
import type { AccountWriter } from '../sync/accountWriter';
import { listParts, updateMaterial } from './materials.service';
import { convertAacPart } from './partFiles.service';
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

/** Reads what each part holds as text, and plans the recognition or transcription of the rest. */
export async function extractMaterial(dependencies: Dependencies, job: MaterialJob): Promise<void> {
  const { database, fileStore, workerPools } = dependencies;
  const { materialId } = job;
  const parts: PlannedPart[] = [];
  for (const part of await listParts(database, materialId)) {
    const plan = await fileStore.withLocalFile(part.storageKey, (filePath) =>
      workerPools.extraction.runTask('planSegments', filePath, part.format, part.partIndex),
    );
    if (part.format === 'aac') await convertAacPart(dependencies, part);
    parts.push({ partIndex: part.partIndex, ...plan });
  }
  const segments = parts
    .flatMap(({ partIndex, segments }) => segments.map((segment) => ({ ...segment, partIndex })))
    .map((segment, segmentIndex) => ({
      ...segment,
      materialId,
      segmentIndex,
      isPending: segment.source !== null,
    }));

  await writeJobResult(dependencies, job, async (writer, material) => {
    if (!segments.some((segment) => segment.isPending)) {
      return completeMaterial(
        writer,
        material,
        segments.flatMap((segment) => segment.blocks),
      );
    }
    // A retry keeps the segments that an earlier attempt has read.
    const { transaction } = writer;
    if (
      (await transaction.$count(materialSegments, eq(materialSegments.materialId, materialId))) ===
      0
    ) {
      await insertInBulk(transaction, materialSegments, segments);
      await storeDurations(writer, material, parts);
    }
    await advanceMaterial(writer, material);
  });
}

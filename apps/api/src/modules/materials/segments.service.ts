import { and, eq } from 'drizzle-orm';
import { materialSegments, type MaterialPartRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { countCharacters, type Block } from '../../documents/blocks';
import { DocumentError } from '../../documents/documentError';
import type { AudioSource, PageSource } from '../../documents/segments';
import { convertTranscript } from '../../transcription/transcriptBlocks';
import { listParts } from './materials.service';
import { advanceMaterial, writeJobResult, type MaterialJob } from './processing.service';

type SegmentRow = typeof materialSegments.$inferSelect;

function recognizeSegment(
  { fileStore, workerPools }: Dependencies,
  part: MaterialPartRow,
  { pageNumber }: PageSource,
): Promise<Block[]> {
  return fileStore.withLocalFile(part.storageKey, (filePath) =>
    workerPools.recognition.runTask('recognizePage', filePath, part.format, pageNumber),
  );
}

async function transcribeSegment(
  { fileStore, transcriber, workerPools }: Dependencies,
  part: MaterialPartRow,
  source: AudioSource,
  precedingParts: MaterialPartRow[],
): Promise<Block[]> {
  if (!transcriber) {
    throw new DocumentError('transcription_unavailable', 'TRANSCRIPTION_BASE_URL is not set');
  }
  const clip = await fileStore.withLocalFile(part.storageKey, (filePath) =>
    workerPools.extraction.runTask('cutAudioClip', filePath, part.format, source),
  );
  const partStartSec = precedingParts.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0);
  return convertTranscript(await transcriber.transcribeAudio(clip), partStartSec + source.startSec);
}

async function readSegment(
  dependencies: Dependencies,
  parts: MaterialPartRow[],
  segment: SegmentRow,
): Promise<SegmentRow> {
  const { partIndex, source } = segment;
  const part = parts[partIndex];
  if (!part || !source) return segment;
  const blocks = await (source.job === 'recognize'
    ? recognizeSegment(dependencies, part, source)
    : transcribeSegment(dependencies, part, source, parts.slice(0, partIndex)));
  // A page's own short text layer is exact, so it stays unless the image holds clearly more.
  return countCharacters(blocks) > 2 * countCharacters(segment.blocks)
    ? { ...segment, blocks }
    : segment;
}

/** Reads the material's first `segmentCount` pending segments concurrently. */
async function readNextSegments(
  dependencies: Dependencies,
  job: MaterialJob,
  segmentCount: number,
): Promise<void> {
  const { database } = dependencies;
  const isPending = and(
    eq(materialSegments.materialId, job.materialId),
    materialSegments.isPending,
  );
  const pendingSegments = await database
    .select()
    .from(materialSegments)
    .where(isPending)
    .orderBy(materialSegments.segmentIndex)
    .limit(segmentCount);
  const parts = await listParts(database, job.materialId);
  const segments = await Promise.all(
    pendingSegments.map((segment) => readSegment(dependencies, parts, segment)),
  );

  await writeJobResult(dependencies, job, async (writer, material) => {
    let storedCount = 0;
    for (const { segmentIndex, blocks } of segments) {
      const { rowCount } = await writer.transaction
        .update(materialSegments)
        .set({ blocks, isPending: false })
        .where(and(isPending, eq(materialSegments.segmentIndex, segmentIndex)));
      storedCount += rowCount ?? 0;
    }
    // If a duplicate of this job stored the segments first, it has also enqueued the next job.
    if (storedCount > 0) await advanceMaterial(writer, material);
  });
}

/** Reads a page in each recognition process, so that a single scan can use all of them. */
export function recognizeNextPages(dependencies: Dependencies, job: MaterialJob): Promise<void> {
  return readNextSegments(dependencies, job, dependencies.config.RECOGNITION_PROCESS_COUNT);
}

export function transcribeNextClip(dependencies: Dependencies, job: MaterialJob): Promise<void> {
  return readNextSegments(dependencies, job, 1);
}

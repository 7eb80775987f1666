import { and, eq } from 'drizzle-orm';
import { materialSegments, type MaterialPartRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { countCharacters, type Block } from '../../documents/blocks';
import { DocumentError } from '../../documents/documentError';
import type { AudioSource, PageSource } from '../../documents/segments';
import { convertTranscript } from '../../transcription/transcriptBlocks';
import { listParts } from './materials.service';
import { advanceMaterial, writeJobResult, type MaterialJob } from './processing.service';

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

/** Recognizes or transcribes the material's first pending segment. */
export async function readNextSegment(dependencies: Dependencies, job: MaterialJob): Promise<void> {
  const { database } = dependencies;
  const isPending = and(
    eq(materialSegments.materialId, job.materialId),
    materialSegments.isPending,
  );
  const [segment] = await database
    .select()
    .from(materialSegments)
    .where(isPending)
    .orderBy(materialSegments.segmentIndex)
    .limit(1);
  const parts = await listParts(database, job.materialId);
  const part = segment && parts[segment.partIndex];
  if (!part || !segment.source) return;

  const readBlocks = await (segment.source.job === 'recognize'
    ? recognizeSegment(dependencies, part, segment.source)
    : transcribeSegment(dependencies, part, segment.source, parts.slice(0, part.partIndex)));
  // A page's own short text layer is exact, so it stays unless the image holds clearly more.
  const blocks =
    countCharacters(readBlocks) > 2 * countCharacters(segment.blocks) ? readBlocks : segment.blocks;

  await writeJobResult(dependencies, job, async (writer, material) => {
    const { rowCount } = await writer.transaction
      .update(materialSegments)
      .set({ blocks, isPending: false })
      .where(and(isPending, eq(materialSegments.segmentIndex, segment.segmentIndex)));
    // If a duplicate of this job stored the segment first, it has also enqueued the next one.
    if (rowCount) await advanceMaterial(writer, material);
  });
}

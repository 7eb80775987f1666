import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { materialParts, type MaterialPartRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { withTemporaryFile } from '../../storage/temporaryFile';
import { writeJobResult, type MaterialJob } from './processing.service';

type StoredFile = Pick<MaterialPartRow, 'storageKey' | 'sizeBytes'>;

/**
 * Stores a file under a new key, so that it never overwrites a part. The file is deleted again
 * unless `commitFile` records it in a part's row.
 */
export async function stageFile<Result>(
  { database, fileStore, logger }: Dependencies,
  { userId, materialId }: MaterialJob,
  filePath: string,
  commitFile: (file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const storageKey = `${userId}/${materialId}/${randomUUID()}`;
  const { size: sizeBytes } = await stat(filePath);
  try {
    await fileStore.saveFile(storageKey, filePath, sizeBytes);
    return await commitFile({ storageKey, sizeBytes });
  } finally {
    // A lost connection can hide a successful commit, so the row decides whether the file stays.
    if ((await database.$count(materialParts, eq(materialParts.storageKey, storageKey))) === 0) {
      await fileStore.deleteFiles(storageKey).catch((error: unknown) => {
        logger.warn({ error, storageKey }, 'Deleting an uncommitted file failed');
      });
    }
  }
}

/** Android cannot seek in an .aac file, so its packets move to an .m4a, without re-encoding. */
export function convertAacPart(dependencies: Dependencies, part: MaterialPartRow): Promise<void> {
  const { fileStore, workerPools } = dependencies;
  return withTemporaryFile(Readable.from([]), async (outputPath) => {
    await fileStore.withLocalFile(part.storageKey, (filePath) =>
      workerPools.extraction.runTask('convertAacToM4a', filePath, outputPath),
    );
    await stageFile(dependencies, part, outputPath, (file) =>
      writeJobResult(dependencies, part, async (writer) => {
        await writer.transaction
          .update(materialParts)
          .set({ ...file, format: 'm4a' })
          .where(eq(materialParts.storageKey, part.storageKey));
        await writer.enqueueJob('delete_files', { keyPrefix: part.storageKey });
      }),
    );
  });
}

import type { MaterialRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { DocumentError } from '../../documents/documentError';
import type { JobHandler } from '../../jobs/jobTypes';
import { failMaterial, writeJobResult, type MaterialJob } from './processing.service';

/** A DocumentError fails the material at once. Any other error is retried. */
export function createMaterialHandler(
  dependencies: Dependencies,
  concurrency: number,
  processMaterial: (dependencies: Dependencies, job: MaterialJob) => Promise<unknown>,
): JobHandler<MaterialJob> {
  const { logger, retryDelaysMs } = dependencies;
  const recordError = (job: MaterialJob, error: MaterialRow['error']): Promise<void> =>
    writeJobResult(dependencies, job, (writer, material) => failMaterial(writer, material, error));

  return {
    concurrency,
    maxAttempts: 1 + retryDelaysMs.length,
    async run(job) {
      try {
        await processMaterial(dependencies, job);
      } catch (error) {
        if (!(error instanceof DocumentError)) throw error;
        logger.info({ ...job, code: error.code, reason: error.message }, 'Material failed');
        await recordError(job, error.code);
      }
    },
    recordFailure: (job) => recordError(job, 'processing_failed'),
  };
}

import type { MaterialRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { DocumentError } from '../../documents/documentError';
import type { JobHandler, JobHandlers } from '../../jobs/jobTypes';
import { extractMaterial } from './extraction.service';
import { failMaterial, writeJobResult, type MaterialJob } from './processing.service';
import { readNextSegment } from './segments.service';

/** With the last retry delay of 5 minutes, deletion outlasts a storage outage of a week. */
const MAX_DELETION_ATTEMPTS = 2000;

export function createMaterialJobs(dependencies: Dependencies): JobHandlers {
  const { config, fileStore, logger, retryDelaysMs } = dependencies;

  function recordError(job: MaterialJob, error: MaterialRow['error']): Promise<void> {
    return writeJobResult(dependencies, job, (writer, material) =>
      failMaterial(writer, material, error),
    );
  }

  function createHandler(
    concurrency: number,
    processMaterial: (dependencies: Dependencies, job: MaterialJob) => Promise<void>,
  ): JobHandler<MaterialJob> {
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

  return {
    extract: createHandler(config.EXTRACTION_PROCESS_COUNT, extractMaterial),
    recognize: createHandler(config.RECOGNITION_PROCESS_COUNT, readNextSegment),
    transcribe: createHandler(config.TRANSCRIPTION_CONCURRENCY, readNextSegment),
    delete_files: {
      concurrency: 1,
      maxAttempts: MAX_DELETION_ATTEMPTS,
      run: ({ keyPrefix }) => fileStore.deleteFiles(keyPrefix),
      recordFailure: ({ keyPrefix }) => logger.error({ keyPrefix }, 'Deleting files failed'),
    },
  };
}

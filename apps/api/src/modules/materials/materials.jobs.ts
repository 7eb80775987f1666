import type { Dependencies } from '../../dependencies';
import type { JobHandlers } from '../../jobs/jobTypes';
import { extractMaterial } from './extraction.service';
import { createMaterialHandler } from './materialHandler';
import { recognizeNextPages, transcribeNextClip } from './segments.service';

/** With the last retry delay of 5 minutes, deletion outlasts a storage outage of a week. */
const MAX_DELETION_ATTEMPTS = 2000;

export function createMaterialJobs(dependencies: Dependencies): JobHandlers {
  const { config, fileStore, logger } = dependencies;

  return {
    extract: createMaterialHandler(dependencies, config.EXTRACTION_PROCESS_COUNT, extractMaterial),
    recognize: createMaterialHandler(
      dependencies,
      config.RECOGNITION_PROCESS_COUNT,
      recognizeNextPages,
    ),
    transcribe: createMaterialHandler(
      dependencies,
      config.TRANSCRIPTION_CONCURRENCY,
      transcribeNextClip,
    ),
    delete_files: {
      concurrency: 1,
      maxAttempts: MAX_DELETION_ATTEMPTS,
      run: ({ keyPrefix }) => fileStore.deleteFiles(keyPrefix),
      recordFailure: ({ keyPrefix }) => logger.error({ keyPrefix }, 'Deleting files failed'),
    },
  };
}

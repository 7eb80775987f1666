import type { MaterialRow } from '../../db/schema/materials';
import type { Dependencies } from '../../dependencies';
import { DocumentError } from '../../documents/documentError';
import type { JobHandlers } from '../../jobs/jobTypes';
import { failMaterial, writeJobResult, type MaterialJob } from '../materials/processing.service';
import { processSyllabus } from './syllabus.service';

/** With the llm engine, a job spends minutes waiting for the model. */
const CONCURRENCY = 4;

export function createSyllabusJobs(dependencies: Dependencies): JobHandlers {
  const { logger, retryDelaysMs } = dependencies;
  const recordError = (job: MaterialJob, error: MaterialRow['error']): Promise<void> =>
    writeJobResult(dependencies, job, (writer, material) => failMaterial(writer, material, error));

  return {
    syllabus_parse: {
      concurrency: CONCURRENCY,
      maxAttempts: 1 + retryDelaysMs.length,
      async run(job) {
        try {
          await processSyllabus(dependencies, job);
        } catch (error) {
          if (!(error instanceof DocumentError)) throw error;
          logger.info({ ...job, code: error.code, reason: error.message }, 'Syllabus failed');
          await recordError(job, error.code);
        }
      },
      recordFailure: (job) => recordError(job, 'processing_failed'),
    },
  };
}

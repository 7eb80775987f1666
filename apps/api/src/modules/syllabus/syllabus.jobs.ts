import type { Dependencies } from '../../dependencies';
import type { JobHandlers } from '../../jobs/jobTypes';
import { failMaterial, writeJobResult } from '../materials/processing.service';
import { processSyllabus } from './syllabus.service';

/** With the llm engine, a job spends minutes waiting for the model. */
const CONCURRENCY = 4;

export function createSyllabusJobs(dependencies: Dependencies): JobHandlers {
  return {
    syllabus_parse: {
      concurrency: CONCURRENCY,
      maxAttempts: 1 + dependencies.retryDelaysMs.length,
      run: (job) => processSyllabus(dependencies, job),
      recordFailure: (job) =>
        writeJobResult(dependencies, job, (writer, material) =>
          failMaterial(writer, material, 'processing_failed'),
        ),
    },
  };
}

import type { Dependencies } from '../../dependencies';
import type { JobHandlers } from '../../jobs/jobTypes';
import { createMaterialHandler } from '../materials/materialHandler';
import { processSyllabus } from './syllabus.service';

/** With the llm engine, a job spends minutes waiting for the model. */
const CONCURRENCY = 4;

export function createSyllabusJobs(dependencies: Dependencies): JobHandlers {
  return { syllabus_parse: createMaterialHandler(dependencies, CONCURRENCY, processSyllabus) };
}

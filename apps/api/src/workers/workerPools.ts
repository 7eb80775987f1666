import { constants } from 'node:os';
import type { Config } from '../config';
import { PDFJS_MODULES } from '../nodeArguments';
import { createWorkerPool, type WorkerPool } from './workerPool';

const INSPECTION_PROCESS_COUNT = 2;
const INSPECTION_TIMEOUT_MS = 30_000;
/** Below requests and PostgreSQL, and above recognition and generation, which take longer anyway. */
const EXTRACTION_PRIORITY = constants.priority.PRIORITY_BELOW_NORMAL / 2;

/** Separate pools, so that a scan delays no syllabus, and neither delays an upload's response. */
export type WorkerPools = Record<
  'inspection' | 'extraction' | 'recognition' | 'generation',
  WorkerPool
>;

export function createWorkerPools(config: Config): WorkerPools {
  const defaults = {
    timeoutMs: config.PARSER_TIMEOUT_MS,
    maxMemoryBytes: config.PARSER_MEMORY_MB * 1024 ** 2,
    priority: constants.priority.PRIORITY_NORMAL,
    preloadedModules: PDFJS_MODULES,
  };
  return {
    inspection: createWorkerPool({
      ...defaults,
      processCount: INSPECTION_PROCESS_COUNT,
      timeoutMs: INSPECTION_TIMEOUT_MS,
    }),
    extraction: createWorkerPool({
      ...defaults,
      processCount: config.EXTRACTION_PROCESS_COUNT,
      priority: EXTRACTION_PRIORITY,
    }),
    recognition: createWorkerPool({
      ...defaults,
      processCount: config.RECOGNITION_PROCESS_COUNT,
      priority: constants.priority.PRIORITY_BELOW_NORMAL,
    }),
    generation: createWorkerPool({
      ...defaults,
      processCount: config.GENERATION_PROCESS_COUNT,
      priority: constants.priority.PRIORITY_BELOW_NORMAL,
      preloadedModules: [],
    }),
  };
}

/** Starts a process for each task that the role runs, except recognition, which takes far longer than a start. */
export async function warmUpWorkerPools(
  pools: WorkerPools,
  role: Config['PROCESS_ROLE'],
): Promise<void> {
  const httpTasks = role === 'jobs' ? [] : [pools.inspection.loadTasks('inspectFile')];
  const jobTasks =
    role === 'http'
      ? []
      : [
          pools.extraction.loadTasks('planSegments', 'parseSyllabus'),
          pools.generation.loadTasks('generateStudySet'),
        ];
  await Promise.all([...httpTasks, ...jobTasks]);
}

export async function stopWorkerPools(pools: WorkerPools): Promise<void> {
  await Promise.all(Object.values(pools).map((pool) => pool.stop()));
}

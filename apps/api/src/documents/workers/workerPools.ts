import { constants } from 'node:os';
import type { Config } from '../../config';
import { createWorkerPool, type WorkerPool } from './workerPool';

const INSPECTION_PROCESS_COUNT = 2;
const INSPECTION_TIMEOUT_MS = 30_000;

/** Separate pools, so that a scan delays no syllabus, and neither delays an upload's response. */
export type WorkerPools = Record<'inspection' | 'extraction' | 'recognition', WorkerPool>;

export function createWorkerPools(config: Config): WorkerPools {
  const limits = {
    timeoutMs: config.PARSER_TIMEOUT_MS,
    maxMemoryBytes: config.PARSER_MEMORY_MB * 1024 ** 2,
  };
  return {
    inspection: createWorkerPool({
      ...limits,
      timeoutMs: INSPECTION_TIMEOUT_MS,
      processCount: INSPECTION_PROCESS_COUNT,
      priority: constants.priority.PRIORITY_NORMAL,
    }),
    extraction: createWorkerPool({
      ...limits,
      processCount: config.EXTRACTION_PROCESS_COUNT,
      priority: constants.priority.PRIORITY_NORMAL,
    }),
    recognition: createWorkerPool({
      ...limits,
      processCount: config.RECOGNITION_PROCESS_COUNT,
      priority: constants.priority.PRIORITY_BELOW_NORMAL,
    }),
  };
}

/**
 * Starts the processes that every upload waits for, and loads their libraries. Recognition
 * processes start with the first scan, which takes far longer than their start.
 */
export async function warmUpWorkerPools(pools: WorkerPools, config: Config): Promise<void> {
  const inspectionCount = config.PROCESS_ROLE === 'jobs' ? 0 : INSPECTION_PROCESS_COUNT;
  const extractionCount = config.PROCESS_ROLE === 'http' ? 0 : config.EXTRACTION_PROCESS_COUNT;
  // Concurrent tasks each start a process.
  await Promise.all([
    ...Array.from({ length: inspectionCount }, () => pools.inspection.runTask('warmUpInspection')),
    ...Array.from({ length: extractionCount }, () => pools.extraction.runTask('warmUpExtraction')),
  ]);
}

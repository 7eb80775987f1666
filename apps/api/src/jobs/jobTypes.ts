/** The payload of each job. Payloads hold ids only, never user text. */
export interface JobPayloads {
  extract: { userId: string; materialId: string };
  recognize: { userId: string; materialId: string };
  transcribe: { userId: string; materialId: string };
  syllabus_parse: { userId: string; materialId: string };
  generate: { userId: string; studySetId: string };
  delete_files: { keyPrefix: string };
}

export type JobName = keyof JobPayloads;

export const JOB_NAMES: JobName[] = [
  'extract',
  'recognize',
  'transcribe',
  'syllabus_parse',
  'generate',
  'delete_files',
];

export interface JobHandler<Payload> {
  /** The number of jobs that one process runs at a time. */
  concurrency: number;
  maxAttempts: number;
  /** Must be idempotent. Throwing schedules a retry, so record a permanent error and return. */
  run: (payload: Payload) => Promise<void>;
  /** Called after `maxAttempts` failed attempts. */
  recordFailure: (payload: Payload) => Promise<void> | void;
}

export type JobHandlers = { [Name in JobName]?: JobHandler<JobPayloads[Name]> };

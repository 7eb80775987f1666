import type { DocumentErrorCode } from '../documentError';

/** Each task's module loads on first use, so that a process holds only the libraries it needs. */
export const TASK_LOADERS = {
  inspectFile: async () => (await import('../inspectFile')).inspectFile,
  planSegments: async () => (await import('../planSegments')).planSegments,
  recognizePage: async () => (await import('../recognition/recognizePage')).recognizePage,
  cutAudioClip: async () => (await import('../audio/splitAudio')).cutAudioClip,
  convertAacToM4a: async () => (await import('../audio/splitAudio')).convertAacToM4a,
  warmUpInspection: async () => (await import('./warmUp')).warmUpInspection,
  warmUpExtraction: async () => (await import('./warmUp')).warmUpExtraction,
};

export type TaskName = keyof typeof TASK_LOADERS;
export type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASK_LOADERS)[Name]>>;

/** The signal with which a worker process ends itself at its memory limit. */
export const MEMORY_LIMIT_SIGNAL = 'SIGUSR2';

export interface TaskRequest {
  name: TaskName;
  parameters: unknown[];
}

export interface TaskResponse {
  result?: unknown;
  error?: { code: DocumentErrorCode; message: string };
  memoryBytes: number;
}

import type { DocumentErrorCode } from '../documents/documentError';

/** Each task's module loads on first use, so that a process holds only the libraries it needs. */
export const TASK_LOADERS = {
  inspectFile: async () => (await import('../documents/inspectFile')).inspectFile,
  planSegments: async () => (await import('../documents/planSegments')).planSegments,
  recognizePage: async () => (await import('../documents/recognition/recognizePage')).recognizePage,
  cutAudioClip: async () => (await import('../documents/audio/splitAudio')).cutAudioClip,
  convertAacToM4a: async () => (await import('../documents/audio/splitAudio')).convertAacToM4a,
  parseSyllabus: async () => (await import('./syllabusTask')).parseValidSyllabus,
  generateStudySet: async () => (await import('./generationTask')).generateValidStudySet,
};

export type TaskName = keyof typeof TASK_LOADERS;
export type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASK_LOADERS)[Name]>>;

/** The signal with which a worker process ends itself at its memory limit. */
export const MEMORY_LIMIT_SIGNAL = 'SIGUSR2';

export interface TaskRequest {
  name: TaskName;
  /** Null loads the task's module without running the task. */
  parameters: unknown[] | null;
}

export interface TaskResponse {
  result?: unknown;
  error?: { code: DocumentErrorCode; message: string };
  memoryBytes: number;
}

// The entry point of a worker process. Its argument is its memory limit.
import { Worker } from 'node:worker_threads';
import { DocumentError } from '../documents/documentError';
import { MEMORY_LIMIT_SIGNAL, TASK_LOADERS, type TaskRequest, type TaskResponse } from './tasks';

const maxMemoryBytes = Number(process.argv[2]);

// This process's output goes to the server's log, and a library's warning can quote the file.
for (const stream of [process.stdout, process.stderr]) stream.write = () => true;

new Worker(new URL('watchdog.js', import.meta.url), {
  execArgv: [],
  workerData: { maxMemoryBytes, signal: MEMORY_LIMIT_SIGNAL, parentProcessId: process.ppid },
}).unref();

export default async function handleTask({ name, parameters }: TaskRequest): Promise<TaskResponse> {
  const runTask = (await TASK_LOADERS[name]()) as (...parameters: unknown[]) => Promise<unknown>;
  try {
    const result = parameters && (await runTask(...parameters));
    return { result, memoryBytes: process.memoryUsage.rss() };
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    const { code, message } = error;
    return { error: { code, message }, memoryBytes: process.memoryUsage.rss() };
  }
}

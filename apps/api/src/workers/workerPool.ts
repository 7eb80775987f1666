import { getPriority, setPriority } from 'node:os';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { DocumentError } from '../documents/documentError';
import { createNodeArguments } from '../nodeArguments';
import {
  MEMORY_LIMIT_SIGNAL,
  type Task,
  type TaskName,
  type TaskRequest,
  type TaskResponse,
} from './tasks';

/** V8 aborts at its own heap limit, which can be below `maxMemoryBytes` on a small machine. */
const OUT_OF_MEMORY_SIGNALS = new Set([MEMORY_LIMIT_SIGNAL, 'SIGABRT']);
/** A process above this share of its memory limit is replaced, so that the next file has room. */
const MAX_RETAINED_MEMORY_RATIO = 0.5;

interface WorkerPoolOptions {
  processCount: number;
  timeoutMs: number;
  maxMemoryBytes: number;
  /** The processes' scheduling priority, as for `os.setPriority`. */
  priority: number;
  /** See `createNodeArguments`. */
  preloadedModules: string[];
}

export interface WorkerPool {
  /** Throws a DocumentError if the file is the cause, and another error if a retry may succeed. */
  runTask: <Name extends TaskName>(
    name: Name,
    ...parameters: Parameters<Task<Name>>
  ) => Promise<Awaited<ReturnType<Task<Name>>>>;
  /** Loads the tasks' libraries in one process, so that their first runs do not wait for them. */
  loadTasks: (...names: TaskName[]) => Promise<void>;
  stop: () => Promise<void>;
}

/** One Tinypool a process, because Tinypool does not report which process ran a failed task. */
interface WorkerProcess {
  tinypool: Tinypool;
  isOutOfMemory: boolean;
}

/** Tinypool sends a task's error as a plain object, which the log would not describe. */
function restoreError(error: unknown): Error {
  return error instanceof Error ? error : Object.assign(new Error('The task failed'), error);
}

/** Processes start on demand and stay warm. They inherit no environment variable. */
export function createWorkerPool(options: WorkerPoolOptions): WorkerPool {
  const { processCount, timeoutMs, maxMemoryBytes, priority, preloadedModules } = options;
  const limitConcurrency = pLimit(processCount);
  const workers = new Set<WorkerProcess>();
  let idleWorkers: WorkerProcess[] = [];
  let isStopped = false;

  async function stopWorker(worker: WorkerProcess): Promise<void> {
    idleWorkers = idleWorkers.filter((idleWorker) => idleWorker !== worker);
    if (workers.delete(worker)) await worker.tinypool.destroy();
  }

  function startWorker(): WorkerProcess {
    if (isStopped) throw new Error('The worker pool is stopped');
    const tinypool = new Tinypool({
      filename: new URL('workerMain.ts', import.meta.url),
      runtime: 'child_process',
      serialization: 'advanced',
      minThreads: 1,
      maxThreads: 1,
      execArgv: createNodeArguments(preloadedModules),
      argv: [String(maxMemoryBytes)],
    });
    const worker = { tinypool, isOutOfMemory: false };
    const [child] = tinypool.threads;
    child?.once('exit', (_exitCode: number | null, signal: string) => {
      worker.isOutOfMemory = OUT_OF_MEMORY_SIGNALS.has(signal);
    });
    // Tinypool emits 'error' when its process ends while it has no task.
    tinypool.on('error', () => void stopWorker(worker));
    workers.add(worker);
    // On Linux, a child that set its own priority would miss the threads that V8 has started by
    // then, which collect garbage. `threadId` is the child's process id.
    if (child) setPriority(child.threadId, Math.max(getPriority(), priority));
    return worker;
  }

  async function sendRequest(request: TaskRequest): Promise<TaskResponse> {
    const worker = idleWorkers.pop() ?? startWorker();
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const response = (await worker.tinypool.run(request, { signal })) as TaskResponse;
      if (response.memoryBytes > MAX_RETAINED_MEMORY_RATIO * maxMemoryBytes)
        await stopWorker(worker);
      else idleWorkers.push(worker);
      return response;
    } catch (error) {
      await stopWorker(worker);
      if (!signal.aborted && !worker.isOutOfMemory) throw restoreError(error);
      const limit = signal.aborted ? `timeoutMs ${timeoutMs}` : `maxMemoryBytes ${maxMemoryBytes}`;
      throw new DocumentError('too_complex', `Task ${request.name} exceeded ${limit}`);
    }
  }

  return {
    async runTask<Name extends TaskName>(
      name: Name,
      ...parameters: Parameters<Task<Name>>
    ): Promise<Awaited<ReturnType<Task<Name>>>> {
      const { result, error } = await limitConcurrency(sendRequest, { name, parameters });
      if (error) throw new DocumentError(error.code, error.message);
      return result as Awaited<ReturnType<Task<Name>>>;
    },
    async loadTasks(...names) {
      for (const name of names) await limitConcurrency(sendRequest, { name, parameters: null });
    },
    async stop() {
      isStopped = true;
      await Promise.all([...workers].map(stopWorker));
    },
  };
}

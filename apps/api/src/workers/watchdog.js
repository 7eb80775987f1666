// Runs in a thread of each worker process, so that it keeps running while a parser blocks the main
// thread. V8's heap limit is not enough: it does not count Buffers or WebAssembly memory.
import process from 'node:process';
import { setInterval } from 'node:timers';
import { workerData } from 'node:worker_threads';

const POLL_INTERVAL_MS = 100;
const { maxMemoryBytes, signal, parentProcessId } = workerData;

setInterval(() => {
  const isOrphaned = process.ppid !== parentProcessId;
  if (isOrphaned || process.memoryUsage.rss() > maxMemoryBytes) process.kill(process.pid, signal);
}, POLL_INTERVAL_MS);

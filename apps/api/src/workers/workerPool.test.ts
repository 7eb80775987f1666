import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { truncate, writeFile } from 'node:fs/promises';
import { getPriority } from 'node:os';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createEndlessFile, createTemporaryPath } from '../../test/temporaryPaths';
import { createWorkerPool } from './workerPool';

function createPool(options = {}) {
  const pool = createWorkerPool({
    processCount: 1,
    timeoutMs: 45_000,
    maxMemoryBytes: 400 * 1024 ** 2,
    priority: 0,
    preloadedModules: ['pdfjs-dist/legacy/build/pdf.mjs'],
    ...options,
  });
  onTestFinished(() => pool.stop());
  return pool;
}

async function createTextFile(sizeBytes = 5) {
  const filePath = createTemporaryPath();
  await writeFile(filePath, 'Tides');
  await truncate(filePath, sizeBytes);
  return filePath;
}

test("throws a task's unexpected error with its stack", async () => {
  const error = await createPool()
    .runTask('inspectFile', createTemporaryPath())
    .catch((error) => error);

  expect(error).toBeInstanceOf(Error);
  expect(error.stack).toContain('ENOENT');
});

test('starts a process at the priority of its pool', async () => {
  const recordSpawn = vi.fn();
  subscribe('child_process', recordSpawn);
  onTestFinished(() => unsubscribe('child_process', recordSpawn));
  const priority = getPriority() + 1;

  await createPool({ priority }).loadTasks('inspectFile');

  expect(getPriority(recordSpawn.mock.lastCall[0].process.pid)).toBe(priority);
});

test('fails a task that exceeds its timeout with too_complex', async () => {
  const task = createPool({ timeoutMs: 500 }).runTask('inspectFile', createEndlessFile());

  await expect(task).rejects.toMatchObject({
    code: 'too_complex',
    message: expect.stringContaining('timeoutMs 500'),
  });
});

test('fails a task that exceeds its memory limit, and runs the task behind it', async () => {
  const pool = createPool();
  const filePaths = [await createTextFile(1900 * 1024 ** 2), await createTextFile()];

  const results = await Promise.allSettled(
    filePaths.map((filePath) => pool.runTask('inspectFile', filePath)),
  );

  expect(results).toMatchObject([
    { reason: { code: 'too_complex', message: expect.stringContaining('maxMemoryBytes') } },
    { value: 'txt' },
  ]);
});

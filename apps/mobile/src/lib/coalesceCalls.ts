/**
 * Wraps `task` so that it never runs twice at once. All calls made during a run share one
 * following run, so each caller's promise covers the changes made before its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= latestRun.then(startRun, startRun);
    latestRun = queuedRun;
    return queuedRun;
  };
}

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Importing the server takes seconds, so the files of one worker share their modules.
    isolate: false,
    // The default on two cores is one worker, which would idle while it waits for PostgreSQL.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 45_000, interval: 20 } },
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Importing the server takes seconds, so the files of one worker share their modules.
    isolate: false,
    retry: process.env.CI ? 1 : 0,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 45_000 } },
  },
});

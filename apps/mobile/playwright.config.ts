import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const EXPORT_PORT = 8090;
/** Set PREVIEW_URL to test against a running `npm run dev` instead of a new export. */
const previewUrl = process.env.PREVIEW_URL;

/** Returns CHROMIUM_PATH, or the first of `executableNames` that is on PATH. */
function findChromium(executableNames: string[]): string {
  const directories = String(process.env.PATH).split(delimiter);
  const candidates = executableNames.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(CHROMIUM_NAMES) },
  },
  projects: [
    {
      name: 'flows',
      testMatch: '*.spec.ts',
      fullyParallel: true,
      use: {
        // Playwright waits for animations to end before each click. The screenshots keep them.
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: {
          // The headless shell opens a page with less work, since it has no browser window.
          executablePath: findChromium(['chromium-headless-shell', ...CHROMIUM_NAMES]),
          // A page lives for seconds, too briefly for V8's optimizing compilers to repay their cost.
          args: ['--js-flags=--no-turbofan --no-maglev --liftoff-only'],
        },
      },
    },
    { name: 'screenshots', testMatch: ['*.spec.ts', '*.states.ts'], timeout: 300_000 },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && npx expo serve dev/dist --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1' },
      },
});

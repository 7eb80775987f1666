import { test as baseTest, expect } from '@playwright/test';
import { TEST_TIME } from '../../test/records';
import { startApiServer } from './apiServer';
import { AppDriver } from './AppDriver';
import { callApi, ServerAccount } from './ServerAccount';

interface TestFixtures {
  /** Exists on the server after `account.create()`. */
  account: ServerAccount;
  app: AppDriver;
  /** A second phone. */
  otherApp: AppDriver;
}

export const test = baseTest.extend<TestFixtures, { apiUrl: string }>({
  apiUrl: [
    async ({ browser: _browser }, provide) => {
      const server = await startApiServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  account: [
    async ({ apiUrl }, provide) => {
      await callApi(apiUrl, 'PUT', '/dev/time', { time: TEST_TIME });
      await provide(new ServerAccount(apiUrl));
    },
    { auto: true },
  ],
  async app({ page, apiUrl }, provide) {
    const app = new AppDriver(page, apiUrl);
    await provide(app);
    expect(app.consoleErrors).toEqual([]);
  },
  async otherApp({ browser, apiUrl }, provide) {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage(), apiUrl);
    await provide(app);
    await context.close();
    expect(app.consoleErrors).toEqual([]);
  },
});

export { expect };

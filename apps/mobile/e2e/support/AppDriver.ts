import { expect, test, type Page } from '@playwright/test';
import { TEST_TIME } from '../../test/records';
import { listAccessibilityViolations } from './accessibility';
import { callApi, type ServerAccount } from './ServerAccount';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 400;

/** Operates the app in one browser context, which stands for one phone. */
export class AppDriver {
  readonly consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(String(error.stack)));
    page.on('console', (message) => {
      // Chromium logs every 4xx response and refused connection, which the app handles.
      const isRequestLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestLog) this.consoleErrors.push(message.text());
    });
  }

  /** Starts the app signed out, at TEST_TIME. `fakeStates` sets the initial state of fakes by name. */
  async launch(fakeStates: Record<string, object> = {}, path = '/') {
    const system = { clockOffsetMs: Date.parse(TEST_TIME) - Date.now(), ...fakeStates.system };
    await this.page.addInitScript(
      ({ apiUrl, states }) => {
        if (localStorage.getItem('apiUrl')) return;
        localStorage.setItem('apiUrl', apiUrl);
        for (const [name, state] of Object.entries(states))
          localStorage.setItem(`fake.${name}`, JSON.stringify(state));
      },
      { apiUrl: this.apiUrl, states: { ...fakeStates, system } },
    );
    await this.page.goto(path);
    await this.page.waitForFunction(() => globalThis.testControls);
  }

  /** Starts the app signed in to `account`, with notifications allowed, and waits for the tabs. */
  async signIn(account: ServerAccount, fakeStates: Record<string, object> = {}) {
    await this.launch({ notifications: { permission: 'granted' }, ...fakeStates });
    await this.page.evaluate(
      (result) => globalThis.testControls.sessionManager.signIn(result),
      await account.createSession(),
    );
    await expect(this.getControl('tab', 'Home')).toBeVisible();
  }

  /** Kills the app once the writes that it has started are committed, and starts it again. */
  async restart() {
    await this.page.evaluate(() =>
      globalThis.testControls.sessionManager.state.get().session?.database.read(async () => null),
    );
    await this.page.goto('/');
    await this.page.waitForFunction(() => globalThis.testControls);
  }

  async navigateTo(path: string) {
    await this.page.evaluate((href) => globalThis.testControls.router.navigate(href), path);
  }

  /** Stands for pull-to-refresh, which the preview lacks. */
  async syncNow() {
    await this.page.evaluate(() =>
      globalThis.testControls.sessionManager.state.get().session.syncNow(),
    );
  }

  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  getFakeState(name: string) {
    return this.page.evaluate(
      (serviceName) => globalThis.testControls.services[serviceName].state.get(),
      name,
    );
  }

  async updateFakeState(name: string, changes: object) {
    await this.page.evaluate(
      (input) => globalThis.testControls.services[input.name].state.update(input.changes),
      { name, changes },
    );
  }

  setOnline(isOnline: boolean) {
    return this.updateFakeState('connectivity', { isOnline });
  }

  /** Moves the clocks of the device and the server, as if the app had been in the background. */
  async setTime(time: string) {
    await callApi(this.apiUrl, 'PUT', '/dev/time', { time });
    await this.updateFakeState('system', { clockOffsetMs: Date.parse(time) - Date.now() });
    await this.returnToForeground();
  }

  /** The last match, which is the one in the topmost sheet if a sheet is open. */
  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** Ignores the screens behind the current one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
      .first();
  }

  pressButton(name: string | RegExp) {
    return this.getControl('button', name).click();
  }

  selectTab(name: string) {
    return this.getControl('tab', name).click();
  }

  fillField(label: string, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  /** Presses the button that opens a date or time picker, and picks YYYY-MM-DD or HH:mm. */
  async pickDateOrTime(buttonName: string | RegExp, value: string) {
    const [format, confirmLabel] = value.includes(':')
      ? ['HH:mm', 'Set time']
      : ['YYYY-MM-DD', 'Set date'];
    await this.pressButton(buttonName);
    await this.fillField(format, value);
    await this.pressButton(confirmLabel);
    await expect(this.getControl('button', confirmLabel)).toBeHidden();
  }

  /** Fails on a serious accessibility violation. `npm run screenshots` also saves the screen as `name`. */
  async checkScreen(name: string) {
    if (test.info().project.name !== 'screenshots') return this.checkAccessibility(name);
    for (const colorScheme of ['dark', 'light'] as const) {
      // With `emulateMedia`, Chromium drops the change event if a render reads the media query first.
      await this.page.evaluate((theme) => globalThis.testControls.setTheme(theme), colorScheme);
      for (const viewport of VIEWPORTS) {
        await this.page.setViewportSize(viewport);
        await this.page.waitForTimeout(LAYOUT_DELAY_MS);
        await this.page.screenshot({
          path: `screenshots/${name}.${viewport.width}.${colorScheme}.png`,
          style: '.__expo_fast_refresh { display: none }',
        });
      }
      await this.checkAccessibility(`${name} (${colorScheme})`);
    }
  }

  private async checkAccessibility(screenName: string) {
    const violations = await listAccessibilityViolations(this.page);
    expect.soft(violations, `Accessibility of ${screenName}`).toEqual([]);
  }
}

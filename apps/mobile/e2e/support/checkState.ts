import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Waits until `text` is visible, and then checks the screen as `name`. */
export async function checkState(app: AppDriver, name: string, text: string | RegExp) {
  await expect(app.getText(text)).toBeVisible();
  await app.checkScreen(name);
}

import type { Page } from '@playwright/test';

export async function setCpuSlowdown(page: Page, rate: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate });
}

/**
 * Returns the milliseconds from a click on `pressedSelector` until a frame that shows `resultSelector`
 * is painted. Without `pressedSelector`, it counts from the start of the page load.
 */
export function measureUntilPainted(page: Page, resultSelector: string, pressedSelector?: string) {
  return page.evaluate(
    async (selectors) => {
      const findShownElement = (selector) =>
        [...document.querySelectorAll(`${selector}:not([aria-hidden="true"] *)`)].find((element) =>
          element.checkVisibility(),
        );
      const pressedElement =
        selectors.pressedSelector && findShownElement(selectors.pressedSelector);
      const startTime = selectors.pressedSelector ? performance.now() : 0;
      if (selectors.pressedSelector) pressedElement.click();
      do await new Promise(requestAnimationFrame);
      while (!findShownElement(selectors.resultSelector));
      // A task that is posted from an animation frame runs after that frame is painted.
      await scheduler.postTask(() => undefined, { priority: 'user-blocking' });
      return performance.now() - startTime;
    },
    { resultSelector, pressedSelector },
  );
}

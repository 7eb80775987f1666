import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const DISABLED_AXE_RULES = [
  // Requires a tab stop on a scroll view for a desktop keyboard. A phone's scroll view needs none.
  'scrollable-region-focusable',
  // Requires a label to repeat all of a card's text in order. `listLabelViolations` replaces it.
  'label-content-name-mismatch',
];
const LABELED_CONTROLS =
  '[aria-label]:is([role=button], [role=checkbox], [role=radio], [role=tab]):not([aria-hidden=true] *)';

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(DISABLED_AXE_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

/** Voice Control finds a control by its label, so the label must contain the first visible phrase. */
async function listLabelViolations(page: Page) {
  const controls = await page
    .locator(LABELED_CONTROLS)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, innerText }) => ({
        label: ariaLabel,
        firstPhrase: innerText.split(/[\n·]/)[0],
      })),
    );
  const extractWords = (text: string) =>
    text
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim();
  return controls
    .filter(({ label, firstPhrase }) => !extractWords(label).includes(extractWords(firstPhrase)))
    .map(
      ({ label, firstPhrase }) => `The label "${label}" lacks the visible text "${firstPhrase}"`,
    );
}

export async function listAccessibilityViolations(page: Page) {
  return [...(await listAxeViolations(page)), ...(await listLabelViolations(page))];
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const MAX_SCREENSHOT_ATTEMPTS = 20;
const HIDE_DEV_PANEL = '[data-testid=dev-panel-handle] { display: none; }';

/** Takes screenshots until two in a row are equal, so that transitions have ended. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot({ path, animations: 'disabled', style: HIDE_DEV_PANEL });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

/**
 * Saves `build/screens/<project>/<name>.png` and fails on a WCAG A or AA violation.
 * `excludedSelector` names elements that are low in contrast on purpose (dimmed tree nodes).
 */
export async function captureScreen(
  page: Page,
  name: string,
  excludedSelector?: string,
): Promise<void> {
  await saveStableScreenshot(page, `build/screens/${test.info().project.name}/${name}.png`);

  const axe = new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These rules concern the preview's HTML page and keyboard scrolling, not the phone app.
    .disableRules(['document-title', 'meta-viewport', 'scrollable-region-focusable']);
  if (excludedSelector !== undefined) axe.exclude(excludedSelector);
  const { violations } = await axe.analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations on ${name}`).toEqual([]);
}

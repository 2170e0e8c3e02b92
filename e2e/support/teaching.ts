import { expect, type Page } from '@playwright/test';

import { tapButton } from './navigation';

/** Swaps the viewport's sides, as a phone does when Teaching Mode locks or restores orientation. */
export async function rotateDevice(page: Page): Promise<void> {
  const size = page.viewportSize();
  if (size === null) throw new Error('the Playwright project sets no viewport');
  await page.setViewportSize({ width: size.height, height: size.width });
}

/** Starts on a set's screen and ends on its first slide, in landscape. */
export async function presentSet(page: Page): Promise<void> {
  await tapButton(page, 'Present');
  await expect(page.locator('html')).toHaveAttribute('data-orientation-lock', 'landscape');
  await rotateDevice(page);
}

/** Expects the slide of the figure `name`, with its node highlighted and fully in view. */
export async function expectSlide(page: Page, name: string): Promise<void> {
  const presentation = page.getByTestId('presentation');
  await expect(presentation.getByRole('heading')).toHaveText(name);
  const node = presentation.getByTestId('tree-node-highlighted');
  await expect(node).toContainText(name);
  await expect(node).toBeInViewport({ ratio: 0.99 });
}

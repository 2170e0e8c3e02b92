import { expect, type Locator, type Page } from '@playwright/test';

import { tapButton } from './navigation';
import { dragFingers } from './touch';

/** Dimmed nodes are low in contrast on purpose. */
export const DIMMED_NODES = '[data-testid="tree-node-dimmed"]';

export function getTreeNodes(page: Page): Locator {
  return page.getByTestId(/^tree-node/);
}

/** `name` is the start of the node's label, such as "Ruth" or "Jacob, son of Isaac". */
export function getTreeNode(page: Page, name: string): Locator {
  return page.getByTestId('tree-detail').getByLabel(new RegExp(`^(\\d+\\. )?${name}\\b`));
}

export function getEraChip(page: Page): Locator {
  return page.getByRole('button', { name: /Jump to an era$/ });
}

export async function jumpToEra(page: Page, eraName: string): Promise<void> {
  await getEraChip(page).tap();
  await tapButton(page, new RegExp(`^${eraName}, \\d+ figures`));
  await expect(getEraChip(page)).toContainText(eraName);
}

/** Checks or unchecks the relationship types and eras in `names`, in the open filters sheet. */
export async function toggleFilters(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).tap();
}

export async function applyFilters(page: Page, names: string[]): Promise<void> {
  await tapButton(page, /^Filters(, active)?$/);
  await toggleFilters(page, names);
  await tapButton(page, 'Apply');
}

export interface NodePosition {
  x: number;
  y: number;
  zoom: number;
}

/** Waits until the node of `name` is stationary, and returns its center on screen and its scale. */
export async function measureNode(page: Page, name: string): Promise<NodePosition> {
  return getTreeNode(page, name).evaluate(async (node: HTMLElement) => {
    const STATIONARY_FRAME_COUNT = 10;
    let box = node.getBoundingClientRect();
    for (let frameCount = 0; frameCount < STATIONARY_FRAME_COUNT; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      const previous = box;
      box = node.getBoundingClientRect();
      if (box.x !== previous.x || box.y !== previous.y) frameCount = 0;
    }
    return {
      x: box.x + box.width / 2,
      y: box.y + box.height / 2,
      zoom: box.width / node.offsetWidth,
    };
  });
}

/** Moves two fingers from `fromDistance` to `toDistance` apart, horizontally about `center`. */
export async function pinchFingers(
  page: Page,
  center: { x: number; y: number },
  fromDistance: number,
  toDistance: number,
): Promise<void> {
  const paths = [-0.5, 0.5].map((side) => ({
    from: { x: center.x + side * fromDistance, y: center.y },
    to: { x: center.x + side * toDistance, y: center.y },
  }));
  await dragFingers(page, paths, 30);
}

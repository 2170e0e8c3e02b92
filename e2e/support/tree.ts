import { expect, type Locator, type Page } from '@playwright/test';

import { tapButton } from './navigation';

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

import { expect, type Locator, type Page } from '@playwright/test';

type TabName = 'Tree' | 'Books' | 'Timeline' | 'Study' | 'Account';

export function getTab(page: Page, name: TabName): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}(, locked)?$`) });
}

export async function openApp(page: Page): Promise<void> {
  await page.goto('/');
  await expect(getTab(page, 'Tree')).toBeVisible({ timeout: 90_000 });
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await getTab(page, name).tap();
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Ignores the screens under the current one, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Starts from the Tree tab. */
export async function searchFor(page: Page, query: string): Promise<void> {
  await tapButton(page, 'Search a name or meaning');
  await page.getByRole('searchbox').fill(query);
}

export function getFigureRows(page: Page): Locator {
  return page.getByRole('button', { name: /\. Meaning: / });
}

/** Opens the first search result for `query`, starting from the Tree tab. */
export async function openFigure(page: Page, query: string): Promise<void> {
  await searchFor(page, query);
  await getFigureRows(page).first().tap();
}

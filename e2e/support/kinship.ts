import { expect, type Page } from '@playwright/test';

import { refundScholar } from './account';
import { openFigure, tapButton } from './navigation';

/** Picks the first figure called `name` in the open figure picker. */
export async function pickFigure(page: Page, name: string): Promise<void> {
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(name);
  await picker
    .getByRole('button', { name: new RegExp(`^${name}, `) })
    .first()
    .tap();
  await picker.waitFor({ state: 'hidden' });
}

/** Starts from the Tree tab. */
export async function openKinship(page: Page, fromName: string, toName: string): Promise<void> {
  await openFigure(page, fromName);
  await tapButton(page, /^How are they related\?/);
  await pickFigure(page, toName);
}

export async function changeFigure(page: Page, name: string, newName: string): Promise<void> {
  await tapButton(page, new RegExp(`^Change ${name},`));
  await pickFigure(page, newName);
}

/** Starts from the Tree tab. */
export async function openGenealogyComparison(page: Page): Promise<void> {
  await tapButton(page, 'Line to Jesus');
  await tapButton(page, /^Compare Matthew and Luke/);
}

export async function jumpToSection(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Scrolls the comparison down until `text` is rendered, then centers it. */
export async function scrollToText(page: Page, text: string): Promise<void> {
  const list = page.getByTestId('genealogy-list');
  const target = list.getByText(text, { exact: true });
  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, 200));
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Refunds the purchase and reconnects, which makes the open app refetch its entitlement. */
export async function refundWhileOpen(page: Page, token: string): Promise<void> {
  await page.context().setOffline(true);
  await refundScholar(page, token);
  await page.context().setOffline(false);
}

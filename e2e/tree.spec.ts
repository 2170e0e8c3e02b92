import { expect, test, type Page } from '@playwright/test';

import { dataset, getFigure, lineageFigureIds } from '../src/dataset/dataset';

import { openAppAsScholar } from './support/account';
import { SERVER_URL } from './support/environment';
import { getVisibleText, openApp, openFigure, tapButton } from './support/navigation';
import { dragFingers } from './support/touch';
import {
  getEraChip,
  getTreeNode,
  getTreeNodes,
  jumpToEra,
  measureNode,
  pinchFingers,
} from './support/tree';

const BACKGROUND_POINT = { x: 60, y: 520 };

async function openTree(page: Page) {
  await openApp(page);
  await expect(getTreeNodes(page)).toHaveCount(152);
}

test('acceptance 1: a fresh install draws the tree offline, with locks on premium figures', async ({
  page,
}) => {
  await page.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
  await openTree(page);
  await page.context().setOffline(true);

  await expect(getTreeNode(page, 'Adam')).toBeInViewport({ ratio: 1 });
  await expect(getTreeNode(page, 'Eve')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('tree-edge-parent_child').first()).toBeVisible();
  await expect(page.getByTestId('tree-detail').getByLabel(/, locked$/)).toHaveCount(
    dataset.figures.filter(({ isFree }) => !isFree).length,
  );
  await jumpToEra(page, 'Patriarchs');
  await expect(getTreeNode(page, 'Hagar')).toBeInViewport();
  await expect(getTreeNode(page, 'Hagar')).toHaveAccessibleName(/, locked$/);
});

test('acceptance 2: Line to Jesus highlights the path in order and dims the rest', async ({
  page,
}) => {
  await openTree(page);

  await tapButton(page, 'Line to Jesus');

  await expect(page.getByTestId('tree-node-highlighted')).toHaveCount(64);
  const nodes = await getTreeNodes(page).evaluateAll((elements) =>
    elements.map((element) => ({
      label: element.ariaLabel,
      top: element.getBoundingClientRect().top,
      isDimmed: Number(getComputedStyle(element).opacity) < 0.5,
    })),
  );
  const labelsFromTop = nodes
    .filter(({ isDimmed }) => !isDimmed)
    .sort((first, second) => first.top - second.top)
    .map(({ label }) => label);
  expect(labelsFromTop).toEqual(
    lineageFigureIds
      .map(getFigure)
      .map(({ name, disambiguator }, index) => `${index + 1}. ${name}, ${disambiguator}`),
  );
  expect(nodes.filter(({ isDimmed }) => isDimmed)).toHaveLength(152 - 64);
});

test('acceptance 5: Filters opens the Paywall for a free user', async ({ page }) => {
  await openTree(page);

  await tapButton(page, 'Filters, locked');

  await expect(page.getByRole('button', { name: 'Restore purchase' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('every name and subtitle fits its node', async ({ page }) => {
  await openAppAsScholar(page);
  await expect(getTreeNodes(page)).toHaveCount(152);

  const truncatedTexts = await getTreeNodes(page)
    .getByText(/\w/)
    .evaluateAll((texts) =>
      texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    );

  expect(truncatedTexts).toEqual([]);
});

test('a tap on a node opens its detail', async ({ page }) => {
  await openTree(page);

  await getTreeNode(page, 'Eve').tap();

  await expect(page.getByRole('heading', { name: 'Eve', exact: true })).toBeVisible();
});

test('a tap on a locked node opens the Paywall', async ({ page }) => {
  await openTree(page);
  await jumpToEra(page, 'Patriarchs');

  await getTreeNode(page, 'Hagar').tap();

  await expect(page.getByRole('button', { name: 'Restore purchase' })).toBeVisible();
});

test('a drag that starts on a node moves the tree and opens nothing', async ({ page }) => {
  await openTree(page);
  const before = await measureNode(page, 'Enosh');

  await dragFingers(page, [{ from: before, to: { x: before.x, y: before.y - 150 } }]);

  expect((await measureNode(page, 'Enosh')).y).toBeLessThan(before.y - 100);
  await expect(page.getByRole('button', { name: 'Line to Jesus' })).toBeVisible();
});

test('a pinch zooms about the fingers', async ({ page }) => {
  await openTree(page);
  const before = await measureNode(page, 'Kenan');

  await pinchFingers(page, before, 100, 300);

  const after = await measureNode(page, 'Kenan');
  expect(after.zoom).toBeCloseTo(1.5);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(15);
});

test('a double tap on the background zooms in', async ({ page }) => {
  await openTree(page);

  await page.mouse.dblclick(BACKGROUND_POINT.x, BACKGROUND_POINT.y);

  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  expect((await measureNode(page, 'Kenan')).zoom).toBeCloseTo(1.5);
});

test('zoomed out, a tap on a dot zooms to its figure', async ({ page }) => {
  await openTree(page);
  await tapButton(page, 'Show the overview');
  await expect(page.getByRole('button', { name: 'Show names' })).toBeVisible();
  await expect(page.getByTestId('tree-detail')).toHaveCSS('opacity', '0');
  const dot = await measureNode(page, 'Noah');

  await page.touchscreen.tap(dot.x, dot.y);

  await expect(page.getByTestId('tree-detail')).toHaveCSS('opacity', '1');
  expect((await measureNode(page, 'Noah')).zoom).toBeCloseTo(1);
  await expect(getTreeNode(page, 'Noah')).toBeInViewport({ ratio: 1 });
});

test('the tree returns from a drag into an empty area', async ({ page }) => {
  await openTree(page);

  await dragFingers(page, [{ from: { x: 10, y: 300 }, to: { x: 385, y: 700 } }]);

  await expect(getTreeNode(page, 'Cain')).toBeInViewport({ ratio: 0.99 });
});

test('the viewport is restored after a restart on a smaller screen', async ({ page }) => {
  await openTree(page);
  await jumpToEra(page, 'Judges');
  await tapButton(page, 'Zoom in');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeDisabled();

  await page.setViewportSize({ width: 320, height: 568 });
  await openTree(page);

  await expect(getTreeNode(page, 'Obed')).toBeInViewport({ ratio: 0.99 });
  expect((await measureNode(page, 'Obed')).zoom).toBeCloseTo(1.5);
});

test('"Show in tree" moves to the figure and highlights it', async ({ page }) => {
  await openTree(page);
  await openFigure(page, 'David');

  await tapButton(page, 'Show in tree');

  await expect(page.getByTestId('tree-node-highlighted')).toHaveAccessibleName(/^David, /);
  await expect(getTreeNode(page, 'David')).toBeInViewport({ ratio: 1 });
  await expect(getEraChip(page)).toContainText('United Kingdom');
});

test('with Reduce Motion, the gold line is complete at once', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openTree(page);

  await tapButton(page, 'Line to Jesus');

  const scaleY = await page.getByTestId('tree-path-line').evaluate(async (line) => {
    const FRAME_COUNT = 5;
    for (let frame = 0; frame < FRAME_COUNT; frame += 1) await new Promise(requestAnimationFrame);
    return new DOMMatrix(getComputedStyle(line).transform).d;
  });
  expect(scaleY).toBe(1);
});

test('the Line to Jesus card follows an era jump and opens the verse of its step', async ({
  page,
}) => {
  await openTree(page);
  await tapButton(page, 'Line to Jesus');

  await jumpToEra(page, 'Judges');
  await expect(getVisibleText(page, 'Boaz, son of Salmon')).toBeVisible();
  await tapButton(page, /^Read Ruth 4:21/);

  await expect(page.getByRole('dialog')).toContainText('Salmon became the father of Boaz');
});

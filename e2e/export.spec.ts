import { expect, test, type Page } from '@playwright/test';

import { dataset, getFigure } from '../src/dataset/dataset';
import { formatVerseRef } from '../src/dataset/verse-ref';
import { formatMeaning } from '../src/i18n/format-meaning';

import { openAppAsScholar } from './support/account';
import { exportPdf, getWordBoxes, runPopplerTool, type ExportedPdf } from './support/pdf';
import { openStoredNote, openStoredSet } from './support/stored-records';
import { createStudySet } from './support/study';

const PAGE_WIDTH_POINTS = 612;
const MIN_MARGIN_POINTS = 52;

function exportToOutput(page: Page): Promise<ExportedPdf> {
  return exportPdf(page, test.info().outputPath('export.pdf'));
}

function findWordsInMargins({ path }: ExportedPdf): object[] {
  return getWordBoxes(path).filter(
    ({ left, top, right }) => Math.min(left, top, PAGE_WIDTH_POINTS - right) < MIN_MARGIN_POINTS,
  );
}

test('acceptance 10: an exported set is a PDF with its title and 3 figures', async ({ page }) => {
  await openAppAsScholar(page);
  await createStudySet(page, {
    title: 'Harvest in Bethlehem',
    theme: 'Loyal love in hard times',
    figureNames: ['Ruth', 'Boaz', 'Naomi'],
  });

  const { fileName, pageTexts } = await exportToOutput(page);

  expect(fileName).toBe('Harvest in Bethlehem.pdf');
  expect(pageTexts).toHaveLength(1);
  const figureTexts = ['ruth', 'boaz', 'naomi']
    .map(getFigure)
    .flatMap(({ name, meaning, role, verseRefs }) => [
      name,
      formatMeaning(meaning),
      role,
      ...verseRefs.map(formatVerseRef),
    ]);
  for (const expected of ['Harvest in Bethlehem', 'Loyal love in hard times', ...figureTexts]) {
    expect(pageTexts[0]).toContain(expected);
  }
});

test('a title with markup prints as typed and gives a safe file name', async ({ page }) => {
  await openStoredSet(page, { title: '<b>Ruth</b> / "Q&A"', figureIds: ['ruth'] });

  const { fileName, lines } = await exportToOutput(page);

  expect(lines).toContain('<b>Ruth</b> / "Q&A"');
  expect(fileName).toBe('b Ruth b Q&A.pdf');
});

test('a handout with Hebrew and Greek names uses only the embedded fonts', async ({ page }) => {
  await openStoredSet(page, { title: 'Hebrew and Greek', figureIds: ['moses', 'jesus', 'peter'] });

  const { path } = await exportToOutput(page);

  const fontRows = runPopplerTool('pdffonts', [path]).trim().split('\n').slice(2);
  const families = fontRows.map((row) => /^\w+\+([A-Za-z]+)/.exec(row)?.[1]);
  expect(new Set(families)).toEqual(new Set(['Cardo', 'Inter']));
});

test('a set of 60 figures keeps each figure on one page, inside the margins', async ({ page }) => {
  const figures = dataset.figures.filter((_, index) => index % 2 === 0).slice(0, 60);
  await openStoredSet(page, { title: 'Sixty figures', figureIds: figures.map(({ id }) => id) });

  const pdf = await exportToOutput(page);

  const splitFigures = figures.filter(({ transliteration, meaning, role, verseRefs }) => {
    const parts = [transliteration, formatMeaning(meaning), role, ...verseRefs.map(formatVerseRef)];
    return !pdf.pageTexts.some((text) => parts.every((part) => text.includes(part)));
  });
  expect(splitFigures.map(({ id }) => id)).toEqual([]);
  expect(findWordsInMargins(pdf)).toEqual([]);
});

test('a note of 10,000 characters prints every line', async ({ page }) => {
  const lines = Array.from({ length: 200 }, (_, index) =>
    `Line ${index + 1} of the note `.padEnd(49, 'x'),
  );
  await openStoredNote(page, `${lines.join('\n')}\n`);

  const pdf = await exportToOutput(page);

  expect(pdf.lines.filter((line) => line.startsWith('Line '))).toEqual(lines);
});

test('a word wider than the page wraps inside the margins', async ({ page }) => {
  await openStoredNote(page, 'x'.repeat(400));

  const pdf = await exportToOutput(page);

  expect(pdf.lines.filter((line) => /^x+$/.test(line)).join('')).toHaveLength(400);
  expect(findWordsInMargins(pdf)).toEqual([]);
});

test('Hebrew at the start of an English line keeps the typed order', async ({ page }) => {
  await openStoredNote(page, 'חסד 333 times');

  const { path } = await exportToOutput(page);

  const words = getWordBoxes(path)
    .filter(({ text }) => /[א-ת]|333|times/.test(text))
    .sort((first, second) => first.left - second.left);
  expect(words.map(({ text }) => text)).toEqual([expect.stringMatching(/[א-ת]/), '333', 'times']);
});

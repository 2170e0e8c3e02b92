import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { tapButton } from './navigation';

export interface ExportedPdf {
  fileName: string;
  path: string;
  /** The text of each page, with every run of whitespace replaced by one space. */
  pageTexts: string[];
  /** The lines of all pages, in the layout that `pdftotext` reconstructs. */
  lines: string[];
}

export function runPopplerTool(tool: string, parameters: string[]): string {
  return execFileSync(tool, parameters, { encoding: 'utf8' });
}

/**
 * Taps "Export PDF" and prints the HTML that the app shares to `path`, with Chromium as on Android.
 * The printing page is offline, so the document must be self-contained.
 */
export async function exportPdf(page: Page, path: string): Promise<ExportedPdf> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export PDF'),
  ]);
  const printPage = await page.context().newPage();
  await printPage.route('**', (route) => route.abort());
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path, format: 'Letter' });
  await printPage.close();

  const text = runPopplerTool('pdftotext', ['-layout', path, '-']);
  const pages = text.split('\f').slice(0, -1);
  return {
    fileName: download.suggestedFilename().replace(/\.html$/, ''),
    path,
    pageTexts: pages.map((pageText) => pageText.replace(/\s+/g, ' ')),
    lines: text.split(/[\n\f]/).map((line) => line.trim()),
  };
}

/** Returns the position of every word in points from the top left of its page. */
export function getWordBoxes(
  path: string,
): { text: string; left: number; top: number; right: number }[] {
  const wordPattern = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax=".+?">(.*?)<\/word>/g;
  const words = runPopplerTool('pdftotext', ['-bbox', path, '-']).matchAll(wordPattern);
  return [...words].map(([, left, top, right, text = '']) => ({
    text,
    left: Number(left),
    top: Number(top),
    right: Number(right),
  }));
}

import { i18n } from '@/i18n';
import type { PdfSharer } from '@/services/pdf-sharer';
import { fonts } from '@/theme';
import { fontAssets } from '@/theme/font-assets';

import { DIAGRAM_STYLES } from './diagram-styles';
import { markup, type Markup } from './markup';
import { getPageRule, PAGE_STYLES } from './page-styles';
import { renderUserText } from './user-text';

export interface Handout {
  fileName: string;
  /** The kind of handout, printed above the title. */
  label: string;
  title: string;
  subtitle: string;
  content: Markup;
}

const EMBEDDED_FONTS = [
  fonts.serif,
  fonts.serifItalic,
  fonts.serifBold,
  fonts.sans,
  fonts.sansSemiBold,
];

async function createFontFaces(readFont: PdfSharer['readFont']): Promise<string> {
  const rules = await Promise.all(
    EMBEDDED_FONTS.map(async (family) => {
      const source = `url(data:font/ttf;base64,${await readFont(fontAssets[family])})`;
      // With `swap`, a page that prints before a font is decoded still has visible text.
      return `@font-face { font-family: ${family}; font-display: swap; src: ${source}; }`;
    }),
  );
  return rules.join('\n');
}

/** Renders a self-contained HTML document, which prints without a network. */
export async function renderHandout(
  { label, title, subtitle, content }: Handout,
  readFont: PdfSharer['readFont'],
): Promise<string> {
  const styles = [await createFontFaces(readFont), getPageRule(), PAGE_STYLES, DIAGRAM_STYLES];
  return markup`<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>${title}</title>
  <style>${{ html: styles.join('\n') }}</style>
</head>
<body>
  <header>
    <p class="overline">
      <span>${label}</span><span class="app-name">${i18n.t('export:appName')}</span>
    </p>
    <h1>${renderUserText(title)}</h1>
    ${subtitle !== '' && markup`<p class="subtitle">${renderUserText(subtitle)}</p>`}
  </header>
  ${content}
</body>
</html>`.html;
}

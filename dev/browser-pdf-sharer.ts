import { Asset } from 'expo-asset';

import type { PdfDocument, PdfSharer } from '@/services/pdf-sharer';

async function readFont(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function downloadHtml({ html, fileName }: PdfDocument): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  link.download = `${fileName}.html`;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser cannot print to a file, so this downloads the HTML that a phone would print. */
export const browserPdfSharer: PdfSharer = {
  readFont,
  sharePdf: downloadHtml,
  deleteSharedFile: () => {},
};

import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PdfDocument {
  html: string;
  /** A single path segment that ends in `.pdf`. */
  fileName: string;
}

export interface PdfSharer {
  /** Reads a bundled font as Base64, because the print web view cannot load the app's assets. */
  readFont: (assetModule: number) => Promise<string>;
  /** Resolves when the share sheet closes, whether the user shared the file or canceled. */
  sharePdf: (document: PdfDocument) => Promise<void>;
  /** Deletes the last shared file from the cache. */
  deleteSharedFile: () => void;
}

/** iOS takes the margin as a print option. Android ignores the option and reads `@page`. */
export const PAGE_MARGIN_POINTS = 54;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function readFont(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`font asset "${name}" has no localUri`);
  return new File(localUri).base64();
}

function deleteSharedFile(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function printToFile(html: string, destination: File): Promise<void> {
  const margin = PAGE_MARGIN_POINTS;
  const { uri } = await printToFileAsync({
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android otherwise applies the system font scale to the page.
    textZoom: 100,
  });
  const printedFile = new File(uri);
  try {
    await printedFile.move(destination);
  } catch (error) {
    printedFile.delete();
    throw error;
  }
}

async function sharePdf({ html, fileName }: PdfDocument): Promise<void> {
  // The receiving app can read the file after shareAsync resolves, so the next export deletes it.
  deleteSharedFile();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  await printToFile(html, file);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
}

export const devicePdfSharer: PdfSharer = { readFont, sharePdf, deleteSharedFile };

import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { devicePdfSharer } from './pdf-sharer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Ruth</p>', fileName: 'Ruth’s family.pdf' };

function listCachedFileNames(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('prints with margins and without the system font scale', async () => {
  await devicePdfSharer.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: DOCUMENT.html,
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
    textZoom: 100,
  });
});

it('shares the printed file as a PDF, under the name of the document', async () => {
  await devicePdfSharer.sharePdf(DOCUMENT);

  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(decodeURI(uri)).toMatch(/\/Ruth’s family\.pdf$/);
  expect(await new File(uri).text()).toBe('PDF of <p>Ruth</p>');
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

it('keeps only the last shared file in the cache', async () => {
  await devicePdfSharer.sharePdf({ ...DOCUMENT, fileName: 'First.pdf' });
  await devicePdfSharer.sharePdf({ ...DOCUMENT, fileName: 'Second.pdf' });

  expect(listCachedFileNames()).toEqual(['Second.pdf']);
});

it('deletes the last shared file on request', async () => {
  await devicePdfSharer.sharePdf(DOCUMENT);

  devicePdfSharer.deleteSharedFile();

  expect(listCachedFileNames()).toEqual([]);
});

it('deletes the printed file when it cannot be moved', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('disk full'));

  await expect(devicePdfSharer.sharePdf(DOCUMENT)).rejects.toThrow('disk full');

  expect(listCachedFileNames()).toEqual([]);
});

it('shares nothing when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('PDF not rendered'));

  await expect(devicePdfSharer.sharePdf(DOCUMENT)).rejects.toThrow('PDF not rendered');

  expect(shareAsync).not.toHaveBeenCalled();
});

it('reads a font asset as Base64', async () => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write('FONT');
  const asset = { localUri: file.uri, downloadAsync: async (): Promise<unknown> => asset };
  jest.spyOn(Asset, 'fromModule').mockReturnValueOnce(asset as Asset);

  expect(await devicePdfSharer.readFont(1)).toBe(btoa('FONT'));
});

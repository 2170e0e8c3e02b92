/** At 4 bytes per code point, the name and its extension stay under the 255-byte limit. */
const MAX_CODE_POINT_COUNT = 60;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}’'&,-]+/gu;

function sanitizeName(name: string): string {
  const safeName = name.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').trim();
  return [...safeName].slice(0, MAX_CODE_POINT_COUNT).join('').trim();
}

/** Creates a file name from `title`, or from `defaultTitle` when it has no letter or digit. */
export function createPdfFileName(title: string, defaultTitle: string): string {
  const name = sanitizeName(title);
  return `${/[\p{L}\p{N}]/u.test(name) ? name : sanitizeName(defaultTitle)}.pdf`;
}

import { CANON } from './canon';
import { readPackageJsonFile } from './package-json-file';
import type { Verse } from './verse';

const BOOK_IDS_BY_NAME = new Map<string, string>([
  ...CANON.map(({ id, name }) => [name, id] as const),
  ["Solomon's Song", 'SNG'],
]);

/** `#` marks a paragraph and brackets mark italics. */
const MARKUP_PATTERN = /[#[\]]/g;

function parseVerse(reference: string, markedText: string): Verse {
  const [, bookName = '', chapter, verse] = /^(.+) (\d+):(\d+)$/.exec(reference) ?? [];
  const book = BOOK_IDS_BY_NAME.get(bookName);
  if (book === undefined) {
    throw new Error(`KJV reference "${reference}" has an unknown book`);
  }
  const text = markedText.replace(MARKUP_PATTERN, '').trim();
  return { book, chapter: Number(chapter), verse: Number(verse), text };
}

/** Reads the King James Version (1769) from the `kjv` package. */
export function readKjvVerses(): Verse[] {
  const textsByReference = readPackageJsonFile<Record<string, string>>('kjv/json/verses-1769.json');
  return Object.entries(textsByReference).map(([reference, text]) => parseVerse(reference, text));
}

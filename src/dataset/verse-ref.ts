import { getBook } from './dataset';
import type { VerseRef } from './types';

/** Formats a reference as "Ruth 4:13" or "Ruth 1:16–17". */
export function formatVerseRef({ book, chapter, verseStart, verseEnd }: VerseRef): string {
  const bookName = book === 'PSA' ? 'Psalm' : getBook(book).name;
  const verses = verseEnd === null ? `${verseStart}` : `${verseStart}–${verseEnd}`;
  return `${bookName} ${chapter}:${verses}`;
}

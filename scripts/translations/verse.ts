export interface VerseLocation {
  /** USFM book code. */
  book: string;
  chapter: number;
  verse: number;
}

export interface Verse extends VerseLocation {
  /** Empty when the translation omits the verse. */
  text: string;
}

/** Returns a reference such as `GEN 1:1`. */
export function formatVerseLocation({ book, chapter, verse }: VerseLocation): string {
  return `${book} ${chapter}:${verse}`;
}

/** Returns the line that `import-translation` reads: the reference, then the text if any. */
export function formatVerseLine(verse: Verse): string {
  return `${formatVerseLocation(verse)} ${verse.text}`.trimEnd();
}

const BASE_LETTERS: Record<string, string> = { ς: 'σ', ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

/** Removes case, accents, Hebrew points and final letter forms, so equal words compare equal. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[ςךםןףץ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Splits `text` into normalized words. Apostrophes are dropped; other punctuation separates. */
export function splitIntoWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/['‘’ʼʾʿ]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

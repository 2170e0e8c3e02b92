import type { VerseRef } from '@/dataset/types';

import { readTranslation, TRANSLATION_IDS, type TranslationId } from '../translations/translations';
import { formatVerseLocation } from '../translations/verse';

/** Verse text by reference (`GEN 1:1`), for each translation. */
export type Scripture = ReadonlyMap<TranslationId, ReadonlyMap<string, string>>;

export function loadScripture(): Scripture {
  return new Map(
    TRANSLATION_IDS.map((translationId) => [
      translationId,
      new Map(
        readTranslation(translationId).map((verse) => [formatVerseLocation(verse), verse.text]),
      ),
    ]),
  );
}

/** Returns a reference such as `GEN 1:1` or `GEN 1:1-3`. */
export function formatVerseRef({ book, chapter, verseStart, verseEnd }: VerseRef): string {
  const firstVerse = formatVerseLocation({ book, chapter, verse: verseStart });
  return verseEnd === null ? firstVerse : `${firstVerse}-${verseEnd}`;
}

/** Returns the text of each verse in `verseRef`; a verse that does not exist has an empty string. */
export function getVerseTexts(
  scripture: Scripture,
  translationId: TranslationId,
  { book, chapter, verseStart, verseEnd }: VerseRef,
): string[] {
  const textsByReference = scripture.get(translationId);
  return Array.from({ length: (verseEnd ?? verseStart) - verseStart + 1 }, (_, offset) => {
    const reference = formatVerseLocation({ book, chapter, verse: verseStart + offset });
    return textsByReference?.get(reference) ?? '';
  });
}

export function getPassageText(
  scripture: Scripture,
  translationId: TranslationId,
  verseRefs: VerseRef[],
): string {
  return verseRefs
    .flatMap((verseRef) => getVerseTexts(scripture, translationId, verseRef))
    .join(' ');
}

/** Matches whole words with case, so "Dan" is not in "Daniel" and "Mark" is not in "mark". */
export function containsName(text: string, name: string): boolean {
  const separateWords = (value: string): string => ` ${value} `.replace(/\P{L}+/gu, ' ');
  return separateWords(text).includes(separateWords(name));
}

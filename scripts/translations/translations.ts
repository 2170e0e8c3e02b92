import { readAsvVerses } from './asv';
import { readKjvVerses } from './kjv';
import type { Verse } from './verse';
import { readWebVerses } from './web';

export const TRANSLATION_IDS = ['web', 'kjv', 'asv'] as const;
export type TranslationId = (typeof TRANSLATION_IDS)[number];

const READERS: Record<TranslationId, () => Verse[]> = {
  web: readWebVerses,
  kjv: readKjvVerses,
  asv: readAsvVerses,
};

/** Returns every verse of `translationId` in canonical order. */
export function readTranslation(translationId: TranslationId): Verse[] {
  return READERS[translationId]();
}

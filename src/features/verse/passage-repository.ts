import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { VerseRef } from '@/dataset/types';
import type { ApiSchemas, TranslationId } from '@/services/api/api-types';
import type { KeyValueStorage } from '@/services/key-value-storage';

export type Passage = ApiSchemas['Passage'];

interface PassageSource {
  http: AxiosInstance;
  storage: KeyValueStorage;
}

/** Shorter than the client's default, because the user is waiting in front of an open sheet. */
const PASSAGE_TIMEOUT_MS = 8000;

const passageSchema: z.ZodType<Passage> = z.object({
  ref: z.string(),
  text: z.string(),
  verses: z.array(z.object({ number: z.number(), text: z.string() })),
  omittedVerses: z.array(z.number()),
});

export function getPassageKey(verseRef: VerseRef, translationId: TranslationId): string {
  const { book, chapter, verseStart, verseEnd } = verseRef;
  return `passage/${translationId}/${book}/${chapter}/${verseStart}-${verseEnd ?? verseStart}`;
}

/** Treats an unreadable entry as absent: the server holds the original. */
async function readCachedPassage(storage: KeyValueStorage, key: string): Promise<Passage | null> {
  try {
    return passageSchema.nullable().parse(JSON.parse((await storage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}

/** Returns the passage from the device's cache, or fetches and caches it. */
export async function loadPassage(
  { http, storage }: PassageSource,
  verseRef: VerseRef,
  translationId: TranslationId,
): Promise<Passage> {
  const key = getPassageKey(verseRef, translationId);
  const cachedPassage = await readCachedPassage(storage, key);
  if (cachedPassage !== null) return cachedPassage;

  const { book, chapter, verseStart, verseEnd } = verseRef;
  const response = await http.get<unknown>('/verses', {
    params: {
      translation: translationId,
      book,
      chapter,
      from: verseStart,
      to: verseEnd ?? verseStart,
    },
    timeout: PASSAGE_TIMEOUT_MS,
  });
  // A captive portal answers 200 with its own page, which must not be cached.
  const passage = passageSchema.parse(response.data);
  // A full disk must not hide text that has already arrived.
  await storage.setItem(key, JSON.stringify(passage)).catch(() => undefined);
  return passage;
}

import type { ApiSchemas } from '@/services/api/api-types';

import type { FakeNetwork } from './fake-network';

/** Serves canned text that names its translation and verse, such as "WEB text of RUT 1:16." */
export function addFakeVerseRoutes(network: FakeNetwork): void {
  network.addRoute('GET', '/verses', ({ query }) => {
    const { translation, book, chapter } = query;
    const from = Number(query.from);
    const verses = Array.from({ length: Number(query.to) - from + 1 }, (_, offset) => ({
      number: from + offset,
      text: `${String(translation).toUpperCase()} text of ${book} ${chapter}:${from + offset}.`,
    }));
    const passage: ApiSchemas['Passage'] = {
      ref: `${book} ${chapter}:${from}`,
      text: verses.map((verse) => verse.text).join(' '),
      verses,
      omittedVerses: [],
    };
    return { status: 200, body: passage };
  });
}

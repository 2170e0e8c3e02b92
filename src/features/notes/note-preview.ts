import type { Note } from '@/features/sync/study-data';

import { getSearchText } from './search-notes';

const MAX_HEADING_LENGTH = 80;
const MAX_EXCERPT_LENGTH = 280;
/** The number of words that an excerpt displays before the first match. */
const CONTEXT_WORD_COUNT = 4;

export interface NotePreview {
  heading: string | null;
  excerpt: string;
}

/** Returns the start of `text` on one line. Laying out a whole body would slow down the list. */
function createExcerpt(text: string): string {
  return text
    .trimStart()
    .slice(0, MAX_EXCERPT_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .replace(/\s+/g, ' ');
}

/** A short first line that is followed by more text becomes the heading. */
function createStartPreview(body: string): NotePreview {
  const text = body.trim();
  const lineEndIndex = text.search(/[\r\n]/);
  if (lineEndIndex === -1 || lineEndIndex > MAX_HEADING_LENGTH) {
    return { heading: null, excerpt: createExcerpt(text) };
  }
  return { heading: text.slice(0, lineEndIndex), excerpt: createExcerpt(text.slice(lineEndIndex)) };
}

function splitAtWhitespace(text: string): string[] {
  return text.trimStart().split(/\s+/);
}

/** Previews the start of the body, or the passage around the first of `terms` when it is later. */
export function createNotePreview(
  note: Pick<Note, 'body' | 'figureId'>,
  terms: string[],
): NotePreview {
  const preview = createStartPreview(note.body);
  const [firstTerm] = terms;
  if (firstTerm === undefined) return preview;

  // Normalization shifts character offsets but keeps the words, so the match is located by word.
  const searchText = getSearchText(note);
  const matchWordIndex =
    splitAtWhitespace(searchText.slice(0, searchText.indexOf(firstTerm))).length - 1;
  const words = splitAtWhitespace(note.body.trimEnd());
  const headingWordCount = preview.heading === null ? 0 : splitAtWhitespace(preview.heading).length;
  const startIndex = matchWordIndex - CONTEXT_WORD_COUNT;
  const matchesFigureOnly = matchWordIndex >= words.length;
  if (matchesFigureOnly || startIndex <= headingWordCount) return preview;
  return { ...preview, excerpt: `…${createExcerpt(words.slice(startIndex).join(' '))}` };
}

import { findFigure } from '@/dataset/dataset';
import { normalizeText } from '@/dataset/normalize-text';
import type { Note } from '@/features/sync/study-data';

type SearchableNote = Pick<Note, 'body' | 'figureId'>;

/** A note object is immutable, so each body is normalized once rather than on every keystroke. */
const searchTextCache = new WeakMap<SearchableNote, string>();

/** Also removes apostrophes, which keyboards type as straight or curly characters. */
function normalizeForSearch(text: string): string {
  return normalizeText(text).replace(/['‘’]/g, '');
}

/** Returns the normalized body, followed by the names of the linked figure. */
export function getSearchText(note: SearchableNote): string {
  let searchText = searchTextCache.get(note);
  if (searchText === undefined) {
    const figure = note.figureId === null ? undefined : findFigure(note.figureId);
    const names = figure ? [figure.name, ...figure.alternateNames] : [];
    searchText = normalizeForSearch([note.body, ...names].join(' '));
    searchTextCache.set(note, searchText);
  }
  return searchText;
}

/**
 * Fills the cache one note per task, so that the first keystroke does not block on up to 5 million
 * characters. Returns the function that cancels the work.
 */
export function indexNotesInBackground(notes: SearchableNote[]): () => void {
  const pendingNotes = notes.filter((note) => !searchTextCache.has(note));
  const intervalId = setInterval(() => {
    const note = pendingNotes.pop();
    if (note === undefined) clearInterval(intervalId);
    else getSearchText(note);
  });
  return () => clearInterval(intervalId);
}

/** Splits `query` at whitespace. Inner punctuation stays, so "1:16" is one term. */
export function parseSearchTerms(query: string): string[] {
  return normalizeForSearch(query)
    .split(/\s+/)
    .map((term) => term.replace(/^\p{P}+|\p{P}+$/gu, ''))
    .filter((term) => term !== '');
}

export function containsAnyTerm(text: string, terms: string[]): boolean {
  const normalizedText = normalizeForSearch(text);
  return terms.some((term) => normalizedText.includes(term));
}

/** Returns the notes that contain every one of `terms`, in their original order. */
export function searchNotes<Item extends SearchableNote>(notes: Item[], terms: string[]): Item[] {
  return notes.filter((note) => terms.every((term) => getSearchText(note).includes(term)));
}

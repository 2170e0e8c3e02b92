import { dataset, getEra } from './dataset';
import { splitIntoWords } from './normalize-text';
import type { Figure } from './types';

const MIN_QUERY_LENGTH = 2;
export const MAX_RESULT_COUNT = 50;

interface SearchEntry {
  figure: Figure;
  name: string;
  /** Alternate names, the original spelling and its transliteration. */
  otherNames: string[];
  nameWords: string[];
  /** `nameWords` and the words of the meaning. */
  searchWords: string[];
  disambiguatorWords: string[];
}

/** All figures by era, in dataset order within an era. */
export const chronologicalFigures = [...dataset.figures].sort(
  (first, second) => getEra(first.eraId).order - getEra(second.eraId).order,
);

let searchIndex: SearchEntry[] | undefined;

function createSearchEntry(figure: Figure): SearchEntry {
  const otherNames = [...figure.alternateNames, figure.originalName, figure.transliteration].map(
    splitIntoWords,
  );
  const name = splitIntoWords(figure.name);
  // The joined form lets "bathshua" match "Bath-shua".
  const nameWords = [name, ...otherNames].flatMap((words) => [...words, words.join('')]);
  return {
    figure,
    name: name.join(''),
    otherNames: otherNames.map((words) => words.join('')),
    nameWords,
    searchWords: [...nameWords, ...splitIntoWords(figure.meaning)],
    disambiguatorWords: splitIntoWords(figure.disambiguator),
  };
}

function hasPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** Returns the entry's rank, lowest first, or null when it does not match. `query` is the words joined. */
function rankEntry(entry: SearchEntry, query: string, queryWords: string[]): number | null {
  if (entry.name === query) return 0;
  if (entry.otherNames.includes(query)) return 1;
  if (entry.name.startsWith(query)) return 2;

  const isKnownWord = (word: string): boolean =>
    hasPrefix(entry.searchWords, word) || hasPrefix(entry.disambiguatorWords, word);
  if (!queryWords.every(isKnownWord)) return null;

  const remainingWords = queryWords.filter((word) => !hasPrefix(entry.nameWords, word));
  if (remainingWords.length === 0) return 3;

  // A disambiguator only narrows a name ("mary magdalene"): "jacob" must not list Jacob's sons.
  const matchesName = remainingWords.length < queryWords.length;
  if (matchesName && remainingWords.every((word) => hasPrefix(entry.disambiguatorWords, word))) {
    return hasPrefix([entry.name], queryWords[0] ?? '') ? 3 : 4;
  }
  return remainingWords.every((word) => hasPrefix(entry.searchWords, word)) ? 5 : null;
}

export function isQueryTooShort(query: string): boolean {
  return splitIntoWords(query).join('').length < MIN_QUERY_LENGTH;
}

/** Finds figures by word prefixes of their names and meanings. Exact names rank first. */
export function searchFigures(query: string): Figure[] {
  if (isQueryTooShort(query)) return [];
  const words = splitIntoWords(query);
  const joinedWords = words.join('');
  const distinctWords = [...new Set(words)];
  searchIndex ??= chronologicalFigures.map(createSearchEntry);
  return searchIndex
    .flatMap((entry) => {
      const rank = rankEntry(entry, joinedWords, distinctWords);
      return rank === null ? [] : [{ figure: entry.figure, rank }];
    })
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ figure }) => figure);
}

import { chronologicalFigures } from './search-figures';
import type { Figure } from './types';

/** Lists the figures that appear in `bookId`, by era. */
export function getBookFigures(bookId: string): Figure[] {
  return chronologicalFigures.filter((figure) => figure.books.includes(bookId));
}

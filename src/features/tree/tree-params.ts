import type { TreePath } from './highlight/tree-path';

/** A request to the Tree tab, which clears the params once it has applied them. */
export interface TreeParams {
  /** Moves the viewport to this figure and highlights it. */
  focusFigureId?: string;
  /** Highlights a chain of figures, with a card that has `title` and steps through them. */
  chain?: TreePath & { title: string };
}

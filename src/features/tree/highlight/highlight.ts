import type { TreeParams } from '../tree-params';

import type { TreePath } from './tree-path';

export interface PathHighlight {
  kind: 'path';
  title: string;
  path: TreePath;
}

/** What the tree points out. Any highlight overrides the filters while it is displayed. */
export type Highlight = PathHighlight | { kind: 'figure'; figureId: string };

export function createHighlight({ chain, focusFigureId }: TreeParams = {}): Highlight | null {
  if (chain) {
    const { title, ...path } = chain;
    return { kind: 'path', title, path };
  }
  return focusFigureId === undefined ? null : { kind: 'figure', figureId: focusFigureId };
}

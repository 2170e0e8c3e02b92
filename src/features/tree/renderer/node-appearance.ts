import type { ViewStyle } from 'react-native';

import type { Figure } from '@/dataset/types';
import type { FilteredGraph } from '@/features/filters/filter-graph';
import type { NodeVariant } from '@/theme/node-styles';

import type { TreePath } from '../highlight/tree-path';
import { treeLayout } from '../tree-layout';
import type { Position } from '../viewport/viewport';

export type NodeEmphasis = 'normal' | 'highlighted' | 'dimmed';

/** What the renderer draws. */
export interface TreeScene {
  graph: FilteredGraph;
  /** Highlighted and numbered, with everything else dimmed. */
  path: TreePath | null;
  /** Highlighted, with a halo. */
  selectedFigureId: string | null;
  isFigureLocked: (figure: Figure) => boolean;
}

export const DIMMED_OPACITY = 0.25;

export function getNodeEmphasis(figureId: string, scene: TreeScene): NodeEmphasis {
  if (scene.path) return scene.path.figureIds.includes(figureId) ? 'highlighted' : 'dimmed';
  if (figureId === scene.selectedFigureId) return 'highlighted';
  return scene.graph.matchingFigureIds.has(figureId) ? 'normal' : 'dimmed';
}

export function getNodeVariant(
  figure: Figure,
  emphasis: NodeEmphasis,
  isLocked: boolean,
): NodeVariant {
  if (emphasis === 'highlighted') return 'highlighted';
  return isLocked ? 'locked' : figure.sex;
}

/** Returns the style of a `width` by `height` view centered on `center`, in tree coordinates. */
export function getCenteredStyle(center: Position, width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
  };
}

export function getNodeStyle(center: Position): ViewStyle {
  return getCenteredStyle(center, treeLayout.nodeWidth, treeLayout.nodeHeight);
}

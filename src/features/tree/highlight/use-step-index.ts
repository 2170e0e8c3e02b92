import { useState } from 'react';

import { getItemAt } from '../get-item-at';
import { getNode } from '../tree-layout';
import { findCentralNodeIndex, isNodeInView } from '../viewport/framing';
import type { CanvasSize, Viewport } from '../viewport/viewport';

import type { TreePath } from './tree-path';

/**
 * Holds the current step of `path`, from 0. When the tree comes to rest with that figure off
 * screen, the step follows to the figure of the path that is nearest to the center.
 */
export function useStepIndex(
  path: TreePath | null,
  restingViewport: Viewport,
  size: CanvasSize,
): [number, (stepIndex: number) => void] {
  const [state, setState] = useState({ path, restingViewport, stepIndex: 0 });

  let { stepIndex } = state;
  if (path !== state.path) {
    stepIndex = 0;
    setState({ path, restingViewport, stepIndex });
  } else if (path && restingViewport !== state.restingViewport) {
    const nodes = path.figureIds.map(getNode);
    if (!isNodeInView(getItemAt(nodes, stepIndex), restingViewport, size))
      stepIndex = findCentralNodeIndex(nodes, restingViewport);
    setState({ path, restingViewport, stepIndex });
  }

  return [stepIndex, (nextIndex) => setState({ path, restingViewport, stepIndex: nextIndex })];
}

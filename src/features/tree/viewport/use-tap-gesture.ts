import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LayoutNode } from '@/dataset/layout-types';

import { getReadableZoom } from './framing';
import { DRAG_THRESHOLD } from './use-move-gesture';
import type { ViewportController } from './use-viewport';
import {
  findNodeAt,
  getRestingViewport,
  isOverviewZoom,
  MAX_ZOOM,
  toTreePosition,
  type CanvasSize,
  type Position,
} from './viewport';

const MAX_PRESS_DURATION_MS = 2000;
const MAX_DOUBLE_TAP_DELAY_MS = 300;

interface TapGestureOptions {
  controller: ViewportController;
  size: CanvasSize;
  /** The nodes that can be tapped. */
  nodes: LayoutNode[];
  onOpenFigure: (figureId: string) => void;
}

interface TapGesture {
  gesture: ComposedGesture;
  pressedNode: SharedValue<LayoutNode | null>;
}

/**
 * A tap opens a node or zooms to a dot, and a double tap on the background zooms. Nodes are found
 * by position on the UI thread: a `Pressable` would render in React when a drag starts on it.
 */
export function useTapGesture({
  controller,
  size,
  nodes,
  onOpenFigure,
}: TapGestureOptions): TapGesture {
  const pressedNode = useSharedValue<LayoutNode | null>(null);

  const gesture = useMemo(() => {
    const { viewport, motion, animateViewport } = controller;
    const readableZoom = getReadableZoom(size);

    const findTouchedNode = (touch: Position): LayoutNode | null => {
      'worklet';
      return findNodeAt(toTreePosition(touch, viewport.get(), size), nodes, viewport.get().zoom);
    };

    const zoomToPosition = ({ x, y }: Position, zoom: number): void => {
      'worklet';
      animateViewport(getRestingViewport({ x, y, zoom }, size, nodes), 'transition');
    };

    const tap = Gesture.Tap()
      .maxDistance(DRAG_THRESHOLD)
      .maxDuration(MAX_PRESS_DURATION_MS)
      // A touch on a moving tree only stops it.
      .onBegin((touch) => pressedNode.set(motion.get() === 'idle' ? findTouchedNode(touch) : null))
      .onStart(() => {
        const node = pressedNode.get();
        if (node === null || motion.get() !== 'idle') return;
        if (isOverviewZoom(viewport.get().zoom)) zoomToPosition(node, readableZoom);
        else scheduleOnRN(onOpenFigure, node.id);
      })
      .onFinalize(() => pressedNode.set(null));

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart((touch) => {
        if (motion.get() !== 'idle' || findTouchedNode(touch) !== null) return;
        const { zoom } = viewport.get();
        const targetZoom = zoom >= readableZoom && zoom < MAX_ZOOM ? MAX_ZOOM : readableZoom;
        zoomToPosition(toTreePosition(touch, viewport.get(), size), targetZoom);
      });

    return Gesture.Simultaneous(tap, doubleTap);
  }, [controller, size, nodes, onOpenFigure, pressedNode]);

  return { gesture, pressedNode };
}

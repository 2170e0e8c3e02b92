import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TreeScene } from './renderer/node-appearance';
import { TreeRenderer } from './renderer/tree-renderer';
import { getNodes } from './tree-layout';
import { useMoveGesture } from './viewport/use-move-gesture';
import { useTapGesture } from './viewport/use-tap-gesture';
import type { ViewportController } from './viewport/use-viewport';
import type { CanvasSize, Position, Viewport } from './viewport/viewport';

interface TreeCanvasProps {
  scene: TreeScene;
  controller: ViewportController;
  initialViewport: Viewport;
  size: CanvasSize;
  boundingNodes: Position[];
  onOpenFigure: (figureId: string) => void;
}

/** The renderer with its gestures, which attach to an untransformed view of the canvas's size. */
export function TreeCanvas({
  scene,
  controller,
  initialViewport,
  size,
  boundingNodes,
  onOpenFigure,
}: TreeCanvasProps): ReactElement {
  const nodes = useMemo(() => getNodes(scene.graph.visibleFigureIds), [scene.graph]);
  const moveGesture = useMoveGesture(controller, size, boundingNodes);
  const { gesture: tapGesture, pressedNode } = useTapGesture({
    controller,
    size,
    nodes,
    onOpenFigure,
  });
  const gesture = useMemo(
    () => Gesture.Simultaneous(moveGesture, tapGesture),
    [moveGesture, tapGesture],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="tree-canvas" collapsable={false} style={styles.canvas}>
        <TreeRenderer
          scene={scene}
          viewport={controller.viewport}
          initialViewport={initialViewport}
          pressedNode={pressedNode}
          onOpenFigure={onOpenFigure}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });

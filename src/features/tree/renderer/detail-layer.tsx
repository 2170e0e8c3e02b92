import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFigure } from '@/dataset/dataset';
import type { LayoutNode } from '@/dataset/layout-types';
import { colors, radii, applyOpacity } from '@/theme';

import { getNode } from '../tree-layout';

import { CaptionLayer } from './caption-layer';
import { getNodeEmphasis, getNodeStyle, type TreeScene } from './node-appearance';
import { TreeNode } from './tree-node';

interface DetailLayerProps {
  nodes: LayoutNode[];
  scene: TreeScene;
  onOpenFigure?: (figureId: string) => void;
}

/** The readable tree. The halo is a view of its own, so stepping along a path renders no node. */
export function DetailLayer({ nodes, scene, onOpenFigure }: DetailLayerProps): ReactElement {
  const stepNumbersById = new Map(scene.path?.figureIds.map((id, index) => [id, index + 1]));
  return (
    <>
      {scene.selectedFigureId !== null && (
        <View style={[getNodeStyle(getNode(scene.selectedFigureId)), styles.halo]} />
      )}
      {nodes.map((node) => (
        <TreeNode
          key={node.id}
          node={node}
          emphasis={getNodeEmphasis(node.id, scene)}
          isLocked={scene.isFigureLocked(getFigure(node.id))}
          stepNumber={stepNumbersById.get(node.id)}
          onOpenFigure={onOpenFigure}
        />
      ))}
      <CaptionLayer scene={scene} />
    </>
  );
}

const styles = StyleSheet.create({
  halo: {
    borderRadius: radii.card,
    boxShadow: `0 0 0 4px ${applyOpacity(colors.accent, 0.25)}, 0 0 24px 4px ${applyOpacity(colors.accent, 0.35)}`,
  },
});

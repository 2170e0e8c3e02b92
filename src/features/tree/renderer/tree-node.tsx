import { memo, useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { getFigure } from '@/dataset/dataset';
import type { LayoutNode } from '@/dataset/layout-types';
import type { Figure } from '@/dataset/types';
import { i18n } from '@/i18n';

import { DIMMED_OPACITY, getNodeStyle, getNodeVariant, type NodeEmphasis } from './node-appearance';
import { NodeFrame } from './node-frame';
import { NodeLabel } from './node-label';
import { StepBadge } from './step-badge';

interface TreeNodeProps {
  node: LayoutNode;
  emphasis: NodeEmphasis;
  isLocked: boolean;
  /** The figure's position on the highlighted path, from 1. */
  stepNumber?: number;
  /** Called by assistive technology. The canvas's tap gesture handles touches. */
  onOpenFigure?: (figureId: string) => void;
}

// iOS calls `onAccessibilityTap` instead of this action.
const ACTIVATE_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

function formatNodeLabel({ name, disambiguator }: Figure, isLocked: boolean): string {
  const label = i18n.t('figureName', { name, disambiguator });
  return isLocked ? i18n.t('lockedLabel', { label }) : label;
}

export const TreeNode = memo(function TreeNode({
  node,
  emphasis,
  isLocked,
  stepNumber,
  onOpenFigure,
}: TreeNodeProps): ReactElement {
  const figure = getFigure(node.id);
  const label = useMemo(() => formatNodeLabel(figure, isLocked), [figure, isLocked]);
  const openFigure = (): void => onOpenFigure?.(node.id);

  return (
    <View
      accessible
      focusable={false}
      role="button"
      aria-label={stepNumber === undefined ? label : `${stepNumber}. ${label}`}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={openFigure}
      onAccessibilityTap={openFigure}
      testID={emphasis === 'normal' ? 'tree-node' : `tree-node-${emphasis}`}
      style={[getNodeStyle(node), emphasis === 'dimmed' && styles.dimmed]}
    >
      <NodeFrame variant={getNodeVariant(figure, emphasis, isLocked)} />
      <NodeLabel figure={figure} isLocked={isLocked} />
      {stepNumber !== undefined && <StepBadge stepNumber={stepNumber} />}
    </View>
  );
});

const styles = StyleSheet.create({ dimmed: { opacity: DIMMED_OPACITY } });

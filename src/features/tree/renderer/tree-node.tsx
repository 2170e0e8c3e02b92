import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useLockableLabel } from '@/components/lock-badge';
import { getFigure } from '@/dataset/dataset';
import type { LayoutNode } from '@/dataset/layout-types';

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

export const TreeNode = memo(function TreeNode({
  node,
  emphasis,
  isLocked,
  stepNumber,
  onOpenFigure,
}: TreeNodeProps): ReactElement {
  const { t } = useTranslation(['tree', 'common']);
  const figure = getFigure(node.id);
  const { name, disambiguator } = figure;
  const label = useLockableLabel(t('common:figureName', { name, disambiguator }), isLocked);
  const openFigure = (): void => onOpenFigure?.(node.id);

  return (
    <View
      accessible
      focusable={false}
      role="button"
      aria-label={stepNumber === undefined ? label : t('node.stepLabel', { stepNumber, label })}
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

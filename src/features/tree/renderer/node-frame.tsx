import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radii } from '@/theme';
import { nodeStyles, type NodeVariant } from '@/theme/node-styles';

import { treeLayout } from '../tree-layout';

const { nodeWidth, nodeHeight } = treeLayout;

export const NodeFrame = memo(function NodeFrame({
  variant,
}: {
  variant: NodeVariant;
}): ReactElement {
  const gradientId = useId();
  const { border, borderWidth, borderDashArray, gradient } = nodeStyles[variant];
  const [topColor, bottomColor] = gradient;
  const hasGradient = topColor !== bottomColor;
  return (
    <Svg width={nodeWidth} height={nodeHeight}>
      {hasGradient && (
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
      )}
      <Rect
        x={borderWidth / 2}
        y={borderWidth / 2}
        width={nodeWidth - borderWidth}
        height={nodeHeight - borderWidth}
        rx={radii.card - borderWidth / 2}
        fill={hasGradient ? `url(#${gradientId})` : topColor}
        stroke={border}
        strokeWidth={borderWidth}
        strokeDasharray={borderDashArray}
      />
    </Svg>
  );
});

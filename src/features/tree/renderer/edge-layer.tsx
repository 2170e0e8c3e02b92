import { memo, type ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { LayoutSegment } from '@/dataset/layout-types';
import { relationshipStyles } from '@/theme/relationship-styles';

/** Half of the widest stroke. */
const PADDING = 2;

const EdgeSegment = memo(function EdgeSegment({
  segment,
}: {
  segment: LayoutSegment;
}): ReactElement {
  const [left, top] = segment.start;
  const [width, height] = [segment.end[0] - left, segment.end[1] - top];
  return (
    <Svg
      testID={`tree-edge-${segment.type}`}
      width={width + 2 * PADDING}
      height={height + 2 * PADDING}
      style={{ position: 'absolute', left: left - PADDING, top: top - PADDING }}
    >
      <Line
        x1={PADDING}
        y1={PADDING}
        x2={PADDING + width}
        y2={PADDING + height}
        {...relationshipStyles[segment.type]}
      />
    </Svg>
  );
});

/** Draws each segment in a thin Svg of its own, since an Svg costs a bitmap of its full size. */
export const EdgeLayer = memo(function EdgeLayer({
  segments,
}: {
  segments: LayoutSegment[];
}): ReactElement[] {
  return segments.map((segment) => (
    <EdgeSegment key={`${segment.start}-${segment.end}`} segment={segment} />
  ));
});

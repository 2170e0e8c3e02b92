import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { RelationshipType } from '@/dataset/types';
import { relationshipStyles } from '@/theme/relationship-styles';

/** A short line in the style that the tree uses for `type`. */
export function LineSample({ type }: { type: RelationshipType }): ReactElement {
  return (
    <Svg width={52} height={8} aria-hidden>
      <Line x1={2} y1={4} x2={50} y2={4} {...relationshipStyles[type]} />
    </Svg>
  );
}

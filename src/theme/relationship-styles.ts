import type { RelationshipType } from '@/dataset/types';

import { colors } from './colors';

interface RelationshipStyle {
  stroke: string;
  strokeWidth: number;
  strokeLinecap?: 'round' | 'square';
  strokeDasharray?: number[];
}

/** Svg stroke props. Each type has its own pattern, so color is never the only difference. */
export const relationshipStyles: Record<RelationshipType, RelationshipStyle> = {
  parent_child: { stroke: colors.edge, strokeWidth: 2, strokeLinecap: 'square' },
  spouse: { stroke: colors.accent, strokeWidth: 2, strokeDasharray: [4, 3] },
  sibling: {
    stroke: '#4AA9B3',
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeDasharray: [0.1, 5.9],
  },
  in_law: { stroke: '#C4789B', strokeWidth: 1.5, strokeDasharray: [6, 2, 2, 2] },
  teacher_disciple: { stroke: '#57AD80', strokeWidth: 1.5, strokeDasharray: [12, 3] },
  forerunner: { stroke: '#8F7FCC', strokeWidth: 1.5, strokeDasharray: [8, 3, 1.5, 3, 1.5, 3] },
  companion: { stroke: '#CC8B55', strokeWidth: 3.5, strokeDasharray: [1, 3.5] },
};

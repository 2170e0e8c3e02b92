import { colors, sexColors } from './colors';

interface NodeStyle {
  border: string;
  borderWidth: number;
  borderDashArray?: number[];
  /** Top and bottom fill colors. Both are opaque, so a node covers the lines behind it. */
  gradient: readonly [string, string];
}

export type NodeVariant = 'male' | 'female' | 'locked' | 'highlighted';

export const nodeStyles: Record<NodeVariant, NodeStyle> = {
  male: { ...sexColors.male, borderWidth: 1.25 },
  female: { ...sexColors.female, borderWidth: 1.25 },
  locked: {
    border: '#4C6588',
    borderWidth: 1.25,
    borderDashArray: [4, 3],
    gradient: [colors.surfaceLow, colors.surfaceLow],
  },
  highlighted: { border: colors.accent, borderWidth: 2, gradient: ['#4A4529', '#20272C'] },
};

import { StyleSheet } from 'react-native';

import { colors, radii } from '@/theme';

export const floatingStyles = StyleSheet.create({
  /** Separates a control from the nodes that move under it. */
  control: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceLow,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
});

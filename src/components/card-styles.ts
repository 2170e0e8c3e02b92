import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

export const cardStyles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  /** The column of a row that takes the remaining width. */
  rowText: { flex: 1 },
});

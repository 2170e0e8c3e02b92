import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, layout, spacing } from '@/theme';

/** Holds the actions that stay visible under scrolling content. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.bar, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

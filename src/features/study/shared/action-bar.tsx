import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { colors, layout, spacing } from '@/theme';

type ActionProps = ComponentProps<typeof Button>;

interface ActionBarProps {
  secondary: ActionProps;
  primary: ActionProps;
}

/** Two buttons at the bottom of a screen. They stack when their labels do not fit in one row. */
export function ActionBar({ secondary, primary }: ActionBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Button variant="outline" style={styles.button} {...secondary} />
      <Button style={styles.button} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: layout.screenPadding,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
    backgroundColor: colors.background,
  },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});

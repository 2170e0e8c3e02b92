import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { spacing } from '@/theme';

type ActionProps = ComponentProps<typeof Button>;

interface ActionBarProps {
  secondary: ActionProps;
  primary: ActionProps;
}

/** Two buttons at the bottom of a screen. They stack when their labels do not fit in one row. */
export function ActionBar({ secondary, primary }: ActionBarProps): ReactElement {
  return (
    <BottomBar style={styles.bar}>
      <Button variant="outline" style={styles.button} {...secondary} />
      <Button style={styles.button} {...primary} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});

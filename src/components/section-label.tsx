import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './app-text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="overline" color="accent" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});

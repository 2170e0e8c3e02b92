import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';

import { AppText } from './app-text';

interface TabHeaderProps {
  title: string;
  /** Controls at the right end. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    // At a large text size, the controls move under the title.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: layout.screenPadding,
  },
  title: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './app-text';

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});

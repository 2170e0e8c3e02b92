import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { colors } from '@/theme';

/** Covers its parent. */
export function EmptyFilterResult({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      <EmptyState
        icon="options-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: onReset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ background: { backgroundColor: colors.background } });

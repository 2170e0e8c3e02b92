import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { useTranslationId } from '@/features/sync/use-preferences';
import { layout, spacing } from '@/theme';

import { useLessonPrefetch } from './use-lesson-prefetch';

const STATUSES = {
  downloading: { icon: 'cloud-download-outline', color: 'textSecondary' },
  ready: { icon: 'checkmark-circle', color: 'success' },
  incomplete: { icon: 'cloud-offline-outline', color: 'accent' },
} as const;

/** Caches the passages of `figureIds` and displays whether the lesson works without a network. */
export function OfflineStatus({ figureIds }: { figureIds: string[] }): ReactElement {
  const { t } = useTranslation(['studySets', 'common']);
  const translationId = useTranslationId();
  const prefetchLesson = useLessonPrefetch();
  const {
    data: isReady,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['lesson-prefetch', translationId, figureIds],
    queryFn: () => prefetchLesson(figureIds),
    staleTime: 0,
  });
  const unreadyStatus = isFetching ? 'downloading' : 'incomplete';
  const status = isReady ? 'ready' : unreadyStatus;
  const { icon, color } = STATUSES[status];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {t(`offline.${status}`)}
      </AppText>
      {status === 'incomplete' && <Chip label={t('common:retry')} onPress={() => void refetch()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});

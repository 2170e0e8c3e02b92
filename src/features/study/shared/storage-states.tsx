import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { Notice } from '@/components/notice';
import type { LoadState } from '@/features/sync/study-data';
import { useSyncActions } from '@/features/sync/use-sync-status';

/** Replaces a screen's content until the local records have loaded. */
export function UnloadedState({ loadState }: { loadState: LoadState }): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const { syncNow } = useSyncActions();
  if (loadState !== 'failed') return <LoadingState label={t('loading')} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      action={{ label: t('common:retry'), onPress: () => void syncNow() }}
    />
  );
}

export function UnreadableRecordsNotice({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('study');
  return count === 0 ? null : <Notice severity="error" message={t('unreadable', { count })} />;
}

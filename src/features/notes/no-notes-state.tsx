import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { LockedFeatureState } from '@/features/study/shared/locked-feature-state';
import { useSyncActions, useSyncStatus } from '@/features/sync/use-sync-status';
import { useErrorMessage } from '@/services/api/use-error-message';

/** An empty local list means an empty account only after this device's first complete pull. */
export function NoNotesState(): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useNavigation();
  const hasPremium = useHasPremium();
  const { hasPulled, errorCode } = useSyncStatus();
  const { syncNow } = useSyncActions();
  const getErrorMessage = useErrorMessage();

  if (!hasPremium) return <LockedFeatureState feature="notes" />;
  if (hasPulled) {
    return (
      <EmptyState
        icon="create-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => navigation.navigate('NoteEditor', {}) }}
      />
    );
  }
  if (errorCode === null) return <LoadingState label={t('syncing')} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('notPulled.title')}
      message={t('notPulled.message', { reason: getErrorMessage(errorCode) })}
      action={{ label: t('common:retry'), onPress: () => void syncNow() }}
    />
  );
}

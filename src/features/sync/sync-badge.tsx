import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { Icon, type IconName } from '@/components/icon';
import { useErrorMessage } from '@/services/api/use-error-message';
import { type ColorName, colors, radii, spacing, applyOpacity } from '@/theme';

import type { SyncState } from './study-data';
import { useSyncEngine } from './sync-context';

interface SyncBadgeProps {
  syncState: SyncState;
  /** Adds a retry button to a failed record's badge. */
  onRetry?: () => void;
}

export function SyncBadge({ syncState, onRetry }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const getErrorMessage = useErrorMessage();
  // A retry keeps the "Not synced" label, so that it does not flicker while the device is offline.
  const isFirstAttempt = useStore(
    useSyncEngine().status,
    (status) => status.isSyncing && status.errorCode === null,
  );

  if (syncState.status === 'synced') return null;
  if (syncState.status === 'pending') {
    return isFirstAttempt ? (
      <Pill icon="sync-outline" color="textSecondary" label={t('badge.syncing')} />
    ) : (
      <Pill icon="cloud-offline-outline" color="accent" label={t('badge.notSynced')} />
    );
  }
  return (
    <View style={styles.failure}>
      <Pill icon="alert-circle-outline" color="error" label={t('badge.notSynced')} />
      <AppText variant="caption" color="textSecondary">
        {getErrorMessage(syncState.errorCode)}
      </AppText>
      {onRetry && <Chip icon="refresh-outline" label={t('common:retry')} onPress={onRetry} />}
    </View>
  );
}

interface PillProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

function Pill({ icon, color, label }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { borderColor: applyOpacity(colors[color], 0.45) }]}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});

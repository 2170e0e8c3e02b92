import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { LoadingState } from '@/components/loading-state';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { SignInButton } from '@/features/study/shared/locked-feature-state';
import { useSyncActions, useSyncStatus } from '@/features/sync/use-sync-status';
import { useErrorMessage } from '@/services/api/use-error-message';
import { colors, radii, spacing } from '@/theme';

export function LockedSetsCard(): ReactElement {
  const { t } = useTranslation(['studySets', 'common']);
  const runWithPremium = usePremiumGate();
  return (
    <StateCard
      icon="easel-outline"
      title={t('locked.title')}
      message={t('locked.message')}
      actionLabel={t('common:unlock')}
      onAction={() => runWithPremium({ feature: 'studySets' })}
    >
      <SignInButton />
    </StateCard>
  );
}

/** An empty local list means an empty account only after this device's first complete pull. */
export function NoSetsCard(): ReactElement {
  const { t } = useTranslation(['studySets', 'common']);
  const navigation = useNavigation();
  const { hasPulled, errorCode } = useSyncStatus();
  const { syncNow } = useSyncActions();
  const getErrorMessage = useErrorMessage();

  if (hasPulled) {
    return (
      <StateCard
        icon="albums-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        actionLabel={t('empty.action')}
        onAction={() => navigation.navigate('StudySetEditor', {})}
      />
    );
  }
  if (errorCode === null) return <LoadingState label={t('syncing')} />;
  return (
    <StateCard
      icon="cloud-offline-outline"
      title={t('notPulled')}
      message={getErrorMessage(errorCode)}
      actionLabel={t('common:retry')}
      onAction={() => void syncNow()}
    />
  );
}

interface StateCardProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  children?: ReactNode;
}

/** A compact empty state, which leaves room for the starter lessons under it. */
function StateCard({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  children,
}: StateCardProps): ReactElement {
  return (
    <LinearGradient colors={[colors.surfaceHigh, colors.surfaceLow]} style={styles.card}>
      <IconTile icon={icon} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <Button isCompact label={actionLabel} style={styles.action} onPress={onAction} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  message: { maxWidth: 300, fontSize: 14, lineHeight: 20 },
  action: { marginTop: spacing.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { cardStyles } from '@/components/card-styles';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { dataset } from '@/dataset/dataset';
import { colors, radii, spacing } from '@/theme';

import { useEntitlement, useHasPremium } from './entitlement-context';
import { selectIsConfirming } from './entitlement-store';
import { PurchaseNotice } from './purchase-notice';
import { usePremiumGate } from './use-premium-gate';
import { usePurchaseFlow } from './use-purchase-flow';

/** The account's Scholar status, with the actions to buy and restore. */
export function PlanCard(): ReactElement {
  const { t } = useTranslation(['purchase', 'common']);
  const runWithPremium = usePremiumGate();
  const flow = usePurchaseFlow();
  const hasPremium = useHasPremium();
  const isConfirming = useEntitlement(selectIsConfirming);
  const status = useEntitlement((state) => state.status);

  return (
    <View style={[cardStyles.card, styles.card]}>
      <View style={styles.header}>
        <IconTile icon="ribbon-outline" />
        <AppText variant="heading" role="heading" style={cardStyles.rowText}>
          {t('plan.title')}
        </AppText>
        {hasPremium && (
          <View style={styles.badge}>
            <Icon name="checkmark-circle" size={18} color="success" />
            <AppText variant="captionStrong" color="success">
              {t('plan.activeBadge')}
            </AppText>
          </View>
        )}
      </View>
      {!isConfirming && (
        <AppText color="textSecondary">
          {t(`plan.${status === 'pending' ? 'none' : status}`, {
            figureCount: dataset.figures.length,
          })}
        </AppText>
      )}
      {!hasPremium && (
        <PurchaseNotice
          outcome={flow.outcome?.type === 'alreadyOwned' ? undefined : flow.outcome}
        />
      )}
      {!hasPremium && !isConfirming && (
        <View style={styles.actions}>
          <Button
            label={t('common:unlock')}
            onPress={() => runWithPremium({ feature: 'figures' })}
          />
          <Button
            label={t('restore')}
            variant="text"
            isLoading={flow.isRunning}
            onPress={() => flow.start('restore')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceLow,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { gap: spacing.xs, marginBottom: -spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { LockBadge, useLockableLabel } from '@/components/lock-badge';
import { Touchable } from '@/components/touchable';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { colors, layout, spacing } from '@/theme';

export function CompareGenealogiesButton(): ReactElement {
  const { t } = useTranslation('tree');
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const isLocked = !useHasPremium();
  const label = t('lineage.compare');

  return (
    <Touchable
      aria-label={useLockableLabel(label, isLocked)}
      style={styles.button}
      onPress={() =>
        runWithPremium({ feature: 'genealogy' }, () => navigation.navigate('GenealogyComparison'))
      }
    >
      <Icon name="git-compare-outline" size={16} color="accent" />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      {isLocked && <LockBadge />}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
});

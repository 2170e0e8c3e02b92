import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedState } from '@/components/locked-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';

import { ComparisonList } from './comparison-list';

export function GenealogyComparisonScreen(): ReactElement {
  const { t } = useTranslation('genealogy');
  const hasPremium = useHasPremium();
  const runWithPremium = usePremiumGate();
  const openPaywall = (): void => runWithPremium({ feature: 'genealogy' });
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {hasPremium ? (
        <ComparisonList />
      ) : (
        <LockedState
          title={t('locked.title')}
          message={t('locked.message')}
          onUnlock={openPaywall}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { Notice } from '@/components/notice';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const runWithPremium = usePremiumGate();
  return (
    <Notice icon="lock-closed-outline" title={t('readOnly.title')} message={t('readOnly.message')}>
      <Chip
        variant="selected"
        label={t('common:unlock')}
        onPress={() => runWithPremium({ feature: 'notes' })}
      />
    </Notice>
  );
}

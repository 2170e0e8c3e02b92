import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { LockedState } from '@/components/locked-state';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { TabHeader } from '@/components/tab-header';
import { dataset } from '@/dataset/dataset';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';

import { ErasView } from './eras-view';
import { LifespansView } from './lifespans-view';

const VIEWS = ['eras', 'lifespans'] as const;

export function TimelineScreen(): ReactElement {
  const hasPremium = useHasPremium();
  return (
    <Screen isTab isFullWidth>
      {hasPremium ? <UnlockedTimeline /> : <LockedTimeline />}
    </Screen>
  );
}

function UnlockedTimeline(): ReactElement {
  const { t } = useTranslation('timeline');
  const [view, setView] = useState<(typeof VIEWS)[number]>('eras');
  const [isChronologyOpen, setIsChronologyOpen] = useState(false);
  return (
    <>
      <TabHeader title={t('title')}>
        <Chip
          icon="information-circle-outline"
          label={t('chronologyTitle')}
          onPress={() => setIsChronologyOpen(true)}
        />
      </TabHeader>
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        selectedValue={view}
        onSelect={setView}
      />
      {view === 'eras' ? <ErasView /> : <LifespansView />}
      {isChronologyOpen && (
        <Sheet title={t('chronologyTitle')} onClose={() => setIsChronologyOpen(false)}>
          <AppText color="textSecondary">{dataset.chronologyNote}</AppText>
        </Sheet>
      )}
    </>
  );
}

function LockedTimeline(): ReactElement {
  const { t } = useTranslation('timeline');
  const runWithPremium = usePremiumGate();
  return (
    <>
      <TabHeader title={t('title')} />
      <LockedState
        icon="hourglass-outline"
        title={t('locked.title')}
        message={t('locked.message')}
        onUnlock={() => runWithPremium({ feature: 'timeline' })}
      />
    </>
  );
}

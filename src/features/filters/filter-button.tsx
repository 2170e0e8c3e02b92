import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { colors, radii } from '@/theme';

import { hasActiveFilters, type Filters } from './filter-graph';
import { FiltersSheet } from './filters-sheet';

interface FilterButtonProps {
  filters: Filters;
  onApply: (filters: Filters) => void;
}

/** Opens the filters sheet, through the Paywall without premium. */
export function FilterButton({ filters, onApply }: FilterButtonProps): ReactElement {
  const { t } = useTranslation('filters');
  const hasPremium = useHasPremium();
  const runWithPremium = usePremiumGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A refund resets `isSheetOpen`, so that a later purchase does not reopen the sheet.
  if (isSheetOpen && !hasPremium) setIsSheetOpen(false);
  const isActive = hasActiveFilters(filters);

  const applyAndClose = (draft: Filters): void => {
    setIsSheetOpen(false);
    onApply(draft);
  };

  return (
    <>
      <IconButton
        icon="options-outline"
        label={isActive ? t('activeLabel') : t('title')}
        variant={isActive ? 'primary' : 'plain'}
        isLocked={!hasPremium}
        style={[styles.button, !isActive && styles.inactive]}
        onPress={() => runWithPremium({ feature: 'filters' }, () => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <FiltersSheet
          appliedFilters={filters}
          onApply={applyAndClose}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: radii.card },
  inactive: { backgroundColor: colors.surface },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Figure } from '@/dataset/types';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';

export function useIsFigureLocked(): (figure: Figure) => boolean {
  const hasPremium = useHasPremium();
  return useCallback((figure) => !figure.isFree && !hasPremium, [hasPremium]);
}

/** Returns a function that opens Figure Detail, through the Paywall when the figure is locked. */
export function useOpenFigure(): (figure: Figure) => void {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  return useCallback(
    (figure) => {
      // The second tap of a double tap would push the screen again.
      if (!navigation.isFocused()) return;
      const openDetail = (): void =>
        navigation.dispatch(StackActions.push('FigureDetail', { figureId: figure.id }));
      if (figure.isFree) openDetail();
      else runWithPremium({ feature: 'figures', figureId: figure.id }, openDetail);
    },
    [navigation, runWithPremium],
  );
}

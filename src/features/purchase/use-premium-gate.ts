import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { PaywallParams } from './paywall-params';
import { usePremiumGateContext } from './premium-gate-context';

/**
 * Returns a stable function that runs `action` at once with premium. Without it, the function opens
 * the Paywall, which runs `action` after a purchase, possibly in a session that started meanwhile.
 */
export function usePremiumGate(): (request: PaywallParams, action?: () => void) => void {
  const navigation = useNavigation();
  const gate = usePremiumGateContext();

  return useCallback(
    (request, action) => {
      if (gate.hasPremium()) {
        action?.();
        return;
      }
      gate.deferAction(action);
      navigation.navigate('Paywall', request);
    },
    [gate, navigation],
  );
}

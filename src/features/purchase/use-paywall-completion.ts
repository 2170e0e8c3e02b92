import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast';
import { playSuccessHaptic } from '@/services/haptics';

import { useEntitlement, useHasPremium } from './entitlement-context';
import { selectIsConfirming } from './entitlement-store';
import { usePremiumGateContext } from './premium-gate-context';
import type { PurchaseFlow } from './use-purchase-flow';

interface PaywallCompletion {
  /** True when the account has premium from an earlier purchase, which the Paywall then states. */
  isAlreadyOwned: boolean;
  /** Closes the Paywall and runs the action that opened it. */
  returnToOrigin: () => void;
}

/** Returns to the origin by itself once a purchase or a restore has unlocked premium. */
export function usePaywallCompletion({
  intent,
  isRunning,
  outcome,
}: PurchaseFlow): PaywallCompletion {
  const { t } = useTranslation('purchase');
  const showToast = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const gate = usePremiumGateContext();
  const isUnlocked = useHasPremium() && !isRunning;
  const [wasConfirmingAtMount] = useState(useEntitlement(selectIsConfirming));
  const isUnlockExpected =
    wasConfirmingAtMount || intent === 'restore' || outcome?.type === 'submitted';

  function returnToOrigin(): void {
    const action = gate.takeDeferredAction();
    navigation.goBack();
    action?.();
  }

  const completePurchase = useEffectEvent(() => {
    playSuccessHaptic();
    showToast({ message: t(intent === 'restore' ? 'restored' : 'unlocked') });
    returnToOrigin();
  });

  const isComplete = isUnlocked && isUnlockExpected && isFocused;
  useEffect(() => {
    if (isComplete) completePurchase();
  }, [isComplete]);

  return { isAlreadyOwned: isUnlocked && !isUnlockExpected, returnToOrigin };
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { useSession } from '@/features/account/session-context';
import { useServices } from '@/services/services-context';

import { useEntitlementStore } from './entitlement-context';
import { runPurchase, type PurchaseIntent, type PurchaseOutcome } from './run-purchase';

export interface PurchaseFlow {
  /** The intent of the running or the latest attempt. */
  intent: PurchaseIntent | undefined;
  isRunning: boolean;
  outcome: PurchaseOutcome | undefined;
  /** While signed out, opens the sign-in screen first and continues after the sign-in. */
  start: (intent: PurchaseIntent) => void;
  reset: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const navigation = useNavigation();
  const { billing } = useServices();
  const entitlement = useEntitlementStore();
  const isSignedIn = useSession((state) => state.session !== null);
  const deferredIntentRef = useRef<PurchaseIntent>(undefined);
  // A second tap can arrive before `isPending` disables the buttons.
  const isRunningRef = useRef(false);
  const { mutate, reset, variables, isPending, data } = useMutation({
    // Attempts run one at a time across screens, so a second attempt sees the first one's payment.
    scope: { id: 'purchase' },
    mutationFn: (intent: PurchaseIntent) => runPurchase(intent, entitlement, billing),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  // An outcome describes one account, and must not outlive its session.
  useEffect(() => {
    if (!isSignedIn) reset();
  }, [isSignedIn, reset]);

  useFocusEffect(
    useCallback(() => {
      const deferredIntent = deferredIntentRef.current;
      deferredIntentRef.current = undefined;
      if (deferredIntent !== undefined && isSignedIn) mutate(deferredIntent);
    }, [isSignedIn, mutate]),
  );

  function start(intent: PurchaseIntent): void {
    if (isRunningRef.current) return;
    if (isSignedIn) {
      isRunningRef.current = true;
      mutate(intent);
      return;
    }
    deferredIntentRef.current = intent;
    navigation.navigate('SignIn');
  }

  return { intent: variables, isRunning: isPending, outcome: data, start, reset };
}

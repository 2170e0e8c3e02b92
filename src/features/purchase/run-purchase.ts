import type { ApiErrorCode } from '@/services/api/api-error';
import type { BillingService, Receipt } from '@/services/billing-service';

import { selectHasPremium, selectIsConfirming, type EntitlementStore } from './entitlement-store';

export type PurchaseIntent = 'buy' | 'restore';

/** After `submitted`, the entitlement's state tells whether the receipt was accepted. */
export type PurchaseOutcome =
  | {
      type: 'submitted' | 'alreadyOwned' | 'notCompleted' | 'nothingToRestore' | 'storeUnavailable';
    }
  | { type: 'serverError'; code: ApiErrorCode };

async function requestReceipt(
  intent: PurchaseIntent,
  billing: BillingService,
): Promise<Receipt | null> {
  if (intent === 'restore') return billing.restore();
  const result = await billing.buy();
  return result.outcome === 'purchased' ? result.receipt : null;
}

/** Asks the server first, so that an account that has paid on any device is never charged again. */
export async function runPurchase(
  intent: PurchaseIntent,
  entitlement: EntitlementStore,
  billing: BillingService,
): Promise<PurchaseOutcome> {
  entitlement.clearRejection();
  const errorCode = await entitlement.refresh();
  const state = entitlement.state.getState();
  if (selectHasPremium(state)) return { type: 'alreadyOwned' };
  if (selectIsConfirming(state)) return { type: 'submitted' };
  if (errorCode !== null) return { type: 'serverError', code: errorCode };

  let receipt: Receipt | null;
  try {
    receipt = await requestReceipt(intent, billing);
  } catch {
    return { type: 'storeUnavailable' };
  }
  if (receipt === null) return { type: intent === 'buy' ? 'notCompleted' : 'nothingToRestore' };
  await entitlement.submitReceipt(receipt);
  return { type: 'submitted' };
}

export interface Product {
  /** Formatted by the store in the user's currency, such as "$9.99". */
  displayPrice: string;
}

export interface Receipt {
  billingProvider: string;
  receipt: string;
}

export type PurchaseResult =
  { outcome: 'purchased'; receipt: Receipt } | { outcome: 'canceled' } | { outcome: 'failed' };

/** The App Store or Google Play. Each method rejects when the store is unavailable. */
export interface BillingService {
  getProduct: () => Promise<Product>;
  buy: () => Promise<PurchaseResult>;
  /** Resolves to null when the store account owns no purchase. */
  restore: () => Promise<Receipt | null>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('no store billing adapter is configured'));
}

export const unavailableBillingService: BillingService = {
  getProduct: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};

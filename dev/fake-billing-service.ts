import { createStore } from 'zustand';

import type { BillingService, Product, PurchaseResult, Receipt } from '@/services/billing-service';
import type { KeyValueStorage } from '@/services/key-value-storage';

export type FakeStoreBehavior = 'success' | 'cancel' | 'failure' | 'unavailable';

const OWNED_RECEIPT_KEY = 'dev/billing/receipt';

function toReceipt(receipt: string): Receipt {
  return { billingProvider: 'dev', receipt };
}

/** A store that charges nothing. The dev server's `dev` provider accepts its receipts. */
export class FakeBillingService implements BillingService {
  readonly behavior = createStore<FakeStoreBehavior>(() => 'success');

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  setBehavior(behavior: FakeStoreBehavior): void {
    this.behavior.setState(behavior);
  }

  async getProduct(): Promise<Product> {
    this.requireAvailability();
    return { displayPrice: '$9.99' };
  }

  async buy(): Promise<PurchaseResult> {
    this.requireAvailability();
    if (this.behavior.getState() === 'cancel') return { outcome: 'canceled' };
    if (this.behavior.getState() === 'failure') return { outcome: 'failed' };
    const receipt = `success:${this.createId()}`;
    await this.storage.setItem(OWNED_RECEIPT_KEY, receipt);
    return { outcome: 'purchased', receipt: toReceipt(receipt) };
  }

  async restore(): Promise<Receipt | null> {
    this.requireAvailability();
    const receipt = await this.storage.getItem(OWNED_RECEIPT_KEY);
    return receipt === null ? null : toReceipt(receipt);
  }

  private requireAvailability(): void {
    if (this.behavior.getState() === 'unavailable')
      throw new Error('the fake store is unavailable');
  }
}

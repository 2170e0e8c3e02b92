import type { FakeBillingService } from './fake-billing-service';

export function DevPanel(_props: { billing: FakeBillingService }): null {
  return null;
}

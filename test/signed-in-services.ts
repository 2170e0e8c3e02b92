import { serializeCredentials } from '@/features/account/credentials';
import { writeEntitlement } from '@/features/purchase/entitlement-storage';

import { addFakeAccountRoutes, type FakeAccount } from '../dev/fake-account-routes';

import { createTestServices, type TestServices } from './create-test-services';

export interface AccountTestServices extends TestServices {
  account: FakeAccount;
}

interface AccountOptions {
  hasPremium?: boolean;
  /** Takes precedence over `hasPremium`. */
  entitlementStatus?: FakeAccount['entitlementStatus'];
}

/** Creates the services of a fresh install whose server knows one account. */
export function createSignedOutServices({
  hasPremium = false,
  entitlementStatus = hasPremium ? 'active' : 'none',
}: AccountOptions = {}): AccountTestServices {
  const services = createTestServices();
  const account: FakeAccount = {
    userId: 'user-1',
    email: 'ruth@example.test',
    token: 'token-1',
    entitlementStatus,
    revocationCode: null,
  };
  addFakeAccountRoutes(services.network, account);
  return { ...services, account };
}

/** Creates the services of a device that stores the account's session and entitlement. */
export async function createSignedInServices(
  options?: AccountOptions,
): Promise<AccountTestServices> {
  const services = createSignedOutServices(options);
  const { userId, email, token, entitlementStatus: status } = services.account;
  await services.tokenStorage.write(serializeCredentials({ userId, email, token }));
  await writeEntitlement(services.storage, userId, { status, pendingReceipt: null });
  return services;
}

import { SessionStore } from '@/features/account/session-store';

import { createSignedInServices } from '../../../test/signed-in-services';

import { EntitlementStore } from './entitlement-store';
import { runPurchase } from './run-purchase';

it('charges nothing when the session ends before the account is checked', async () => {
  const services = await createSignedInServices();
  const buy = jest.spyOn(services.billing, 'buy');
  const sessionStore = new SessionStore(services);
  await sessionStore.restoreSession();
  const entitlement = new EntitlementStore(sessionStore.state.getState().session, services.storage);
  entitlement.start();

  const purchase = runPurchase('buy', entitlement, services.billing);
  entitlement.stop();

  expect(await purchase).toEqual({ type: 'serverError', code: 'unauthenticated' });
  expect(buy).not.toHaveBeenCalled();
});

import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from '@/app/app-providers';
import { createQueryClient } from '@/app/query-client';
import { useSession, useSessionStore } from '@/features/account/session-context';

import { createErrorResponse } from '../../../dev/fake-account-routes';
import { advanceTime } from '../../../test/account-actions';
import { createSignedInServices } from '../../../test/signed-in-services';

import { useHasPremium } from './entitlement-context';

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

async function renderPurchasedUser({ isOnline = true } = {}) {
  const services = await createSignedInServices({ hasPremium: true });
  services.network.setOnline(isOnline);
  const queryClient = createQueryClient();
  const renderedValues: boolean[] = [];
  const { result } = renderHook(
    () => {
      renderedValues.push(useHasPremium());
      return { session: useSession((state) => state.session), sessionStore: useSessionStore() };
    },
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <AppProviders services={services} queryClient={queryClient}>
          {children}
        </AppProviders>
      ),
    },
  );
  await advanceTime();
  return { services, renderedValues, ...result.current };
}

it('never renders a purchased user as locked at an offline start', async () => {
  const { renderedValues } = await renderPurchasedUser({ isOnline: false });

  expect(new Set(renderedValues)).toEqual(new Set([true]));
});

it('relocks on foreground after a refund', async () => {
  const { services, renderedValues } = await renderPurchasedUser();
  services.account.entitlementStatus = 'refunded';

  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  await advanceTime();

  expect(renderedValues.at(-1)).toBe(false);
});

it('relocks on reconnect after a refund', async () => {
  const { services, renderedValues } = await renderPurchasedUser({ isOnline: false });
  services.account.entitlementStatus = 'refunded';

  services.network.setOnline(true);
  await advanceTime();

  expect(renderedValues.at(-1)).toBe(false);
});

it('relocks when any request receives entitlement_required', async () => {
  const { services, renderedValues, session } = await renderPurchasedUser();
  services.account.entitlementStatus = 'refunded';
  services.network.addRoute('GET', '/verses', () =>
    createErrorResponse(403, 'entitlement_required'),
  );

  session?.http.get('/verses').catch(() => {});
  await advanceTime();

  expect(renderedValues.at(-1)).toBe(false);
});

it('never gives the next account the entitlement of the previous one', async () => {
  const { renderedValues, sessionStore } = await renderPurchasedUser({ isOnline: false });
  renderedValues.length = 0;

  await act(() =>
    sessionStore.signIn({ userId: 'user-2', email: 'boaz@example.test', token: 'token-2' }),
  );

  expect(new Set(renderedValues)).toEqual(new Set([false]));
});

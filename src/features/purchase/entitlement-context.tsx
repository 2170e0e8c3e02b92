import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/features/account/session-context';
import { useServices } from '@/services/services-context';

import { EntitlementStore, selectHasPremium, type EntitlementState } from './entitlement-store';
import { PremiumGateProvider } from './premium-gate-context';
import { useEntitlementRefresh } from './use-entitlement-refresh';

const EntitlementContext = createContext<EntitlementStore | null>(null);

/**
 * Mounts `children` once the stored session and its cached entitlement have been read, so that a
 * purchased user never sees locks at start. They stay mounted when the session changes.
 */
export function EntitlementProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useServices();
  const session = useSession((state) => state.session);
  const isRestoringSession = useSession((state) => state.isRestoring);
  const store = useMemo(() => new EntitlementStore(session, storage), [session, storage]);
  useEntitlementRefresh(store, session);

  const hasPremium = useStore(store.state, selectHasPremium);
  const isLoaded = useStore(store.state, (state) => state.isLoaded);
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && !isRestoringSession && isLoaded) setHasStarted(true);

  return (
    <EntitlementContext value={store}>
      <PremiumGateProvider hasPremium={hasPremium} userId={session?.userId ?? null}>
        {hasStarted && children}
      </PremiumGateProvider>
    </EntitlementContext>
  );
}

export function useEntitlementStore(): EntitlementStore {
  const store = use(EntitlementContext);
  if (store === null)
    throw new Error('useEntitlementStore requires an EntitlementProvider ancestor');
  return store;
}

export function useEntitlement<Selected>(
  selector: (state: EntitlementState) => Selected,
): Selected {
  return useStore(useEntitlementStore().state, selector);
}

export function useHasPremium(): boolean {
  return useEntitlement(selectHasPremium);
}

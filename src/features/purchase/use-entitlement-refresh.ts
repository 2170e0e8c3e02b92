import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Session } from '@/features/account/session-store';
import { toApiError } from '@/services/api/api-error';
import { useServices } from '@/services/services-context';
import { subscribeToReconnect } from '@/services/subscribe-to-reconnect';

import type { EntitlementStore } from './entitlement-store';

/** Refreshes `store` on start, on foreground, on reconnect and on any `403 entitlement_required`. */
export function useEntitlementRefresh(store: EntitlementStore, session: Session | null): void {
  const { connectivity } = useServices();

  useEffect(() => {
    if (session === null) return;
    store.start();

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void store.refresh();
    });
    const unsubscribeReconnect = subscribeToReconnect(connectivity, () => void store.refresh());
    const { response: interceptors } = session.http.interceptors;
    const interceptorId = interceptors.use(undefined, (error: unknown) => {
      if (toApiError(error).code === 'entitlement_required') void store.refresh();
      throw error;
    });

    return () => {
      interceptors.eject(interceptorId);
      unsubscribeReconnect();
      appStateSubscription.remove();
      store.stop();
    };
  }, [store, session, connectivity]);
}

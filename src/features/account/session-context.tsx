import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import { SessionStore, type SessionState } from './session-store';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('errors');
  const showToast = useToast();
  const services = useServices();
  const [store] = useState(() => new SessionStore(services));
  const revocationCode = useStore(store.state, (state) => state.revocation?.code);

  useEffect(() => {
    void store.restoreSession();
  }, [store]);

  useEffect(() => {
    if (revocationCode === undefined) return;
    showToast({ message: t(revocationCode), isError: revocationCode === 'session_expired' });
  }, [revocationCode, showToast, t]);

  return <SessionContext value={store}>{children}</SessionContext>;
}

/** For the screens that start and end sessions. Other code uses `useSession`. */
export function useSessionStore(): SessionStore {
  const store = use(SessionContext);
  if (store === null) throw new Error('useSessionStore requires a SessionProvider ancestor');
  return store;
}

export function useSession<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useSessionStore().state, selector);
}

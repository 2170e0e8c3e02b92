import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';

import { useSession } from '@/features/account/session-context';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { useServices } from '@/services/services-context';

import { systemClock } from './engine/clock';
import { SyncEngine } from './engine/sync-engine';
import { useSyncTriggers } from './use-sync-triggers';

const SyncContext = createContext<SyncEngine | null>(null);

/** Provides one engine per session, so that no account's data reaches another's screens or requests. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage, createId } = useServices();
  const session = useSession((state) => state.session);
  const hasPremium = useHasPremium();

  const engine = useMemo(
    () => new SyncEngine({ session, storage, createId, clock: systemClock }),
    [session, storage, createId],
  );

  useEffect(() => {
    void engine.start();
    return () => engine.stop();
  }, [engine]);

  useEffect(() => {
    if (hasPremium) engine.retryRefused('entitlement_required');
  }, [engine, hasPremium]);

  useSyncTriggers(engine, session);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

/** For the hooks of this feature. Other features use those hooks. */
export function useSyncEngine(): SyncEngine {
  const engine = use(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider ancestor.');
  return engine;
}

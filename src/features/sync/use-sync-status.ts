import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { SyncStatus } from './engine/sync-engine';
import { useSyncEngine } from './sync-context';

export interface SyncActions {
  /** Resolves when an attempt has ended, whether or not it succeeded. */
  syncNow(): Promise<void>;
  /** Makes one attempt, then counts the notes and study sets that are still unsent. */
  syncAndCountUnsent(): Promise<number>;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncEngine().status);
}

export function useSyncActions(): SyncActions {
  const engine = useSyncEngine();
  return useMemo<SyncActions>(
    () => ({
      syncNow: () => engine.syncNow(),
      async syncAndCountUnsent() {
        await engine.syncNow();
        return engine.countUnsent();
      },
    }),
    [engine],
  );
}

import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Session } from '@/features/account/session-store';
import { useServices } from '@/services/services-context';
import { subscribeToReconnect } from '@/services/subscribe-to-reconnect';

import { systemClock } from './engine/clock';
import { LiveConnection } from './engine/live-connection';
import type { SyncEngine } from './engine/sync-engine';

/** Syncs at once on reconnect, on a change of foreground state and on a live update. */
export function useSyncTriggers(engine: SyncEngine, session: Session | null): void {
  const { connectivity, openSocket } = useServices();

  useEffect(() => {
    if (!session) return;
    const syncNow = (): void => void engine.syncNow();
    const liveConnection = new LiveConnection({
      openSocket,
      getToken: session.getToken,
      clock: systemClock,
      onChange: syncNow,
    });
    liveConnection.open();

    const unsubscribeReconnect = subscribeToReconnect(connectivity, () => {
      syncNow();
      if (AppState.currentState !== 'background') liveConnection.open();
    });

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') liveConnection.open();
      else if (appState === 'background') liveConnection.close();
      else return;
      // On the way to the background, this sends the viewport, whose upload is otherwise delayed.
      syncNow();
    });

    return () => {
      unsubscribeReconnect();
      appStateSubscription.remove();
      liveConnection.close();
    };
  }, [engine, session, connectivity, openSocket]);
}

import type { Connectivity } from './connectivity';

/** Calls `listener` on each change from offline to online. Returns the function that unsubscribes. */
export function subscribeToReconnect(connectivity: Connectivity, listener: () => void): () => void {
  let wasOnline = true;
  return connectivity.subscribe((isOnline) => {
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
}
